import { attempt } from 'es-toolkit';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Footer,
  Sheet,
  SheetAction,
  SheetBody,
  SheetHeader,
  useToast,
} from '@/src/components/controls';
import { useSyncService } from '@/src/context/sync-context';
import { useConflict } from '@/src/hooks/useConflict';
import type { Conflict, ConflictChoice } from '@/src/sync/conflicts';
import { spacing } from '@/src/theme';

import { DeletionConflict } from './conflict/DeletionConflict';
import { EditConflict } from './conflict/EditConflict';
import { STORAGE_FAILURE_MESSAGE } from './messages';

interface ConflictSheetProps {
  chartId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function ConflictSheet({ chartId, isOpen, onClose }: ConflictSheetProps): ReactElement {
  const conflict = useConflict(chartId);
  const syncService = useSyncService();
  const showToast = useToast();
  const hasConflict = conflict !== undefined;

  // A conflict ends with the user's choice, or when a sync makes both versions equal.
  useEffect(() => {
    if (isOpen && !hasConflict) onClose();
  }, [isOpen, hasConflict, onClose]);

  function resolveConflict(choice: ConflictChoice): void {
    const [error] = attempt(() => syncService.resolveConflict(chartId, choice));
    if (error) showToast(STORAGE_FAILURE_MESSAGE);
  }

  return (
    <Sheet isOpen={isOpen && hasConflict} onClose={onClose}>
      {conflict && (
        <ConflictPanel conflict={conflict} onChoose={resolveConflict} onClose={onClose} />
      )}
    </Sheet>
  );
}

interface ConflictPanelProps {
  conflict: Conflict;
  onChoose: (choice: ConflictChoice) => void;
  onClose: () => void;
}

/** The footer holds the choice that discards nothing. */
function ConflictPanel({ conflict, onChoose, onClose }: ConflictPanelProps): ReactElement {
  const { mine, theirs } = conflict;
  return (
    <>
      <SheetHeader
        title={mine.content.title}
        leading={<SheetAction label="Later" onPress={onClose} />}
      />
      <SheetBody>
        <View style={styles.versions}>
          {theirs.content ? (
            <EditConflict
              versions={{ mine, theirs: { ...theirs, content: theirs.content } }}
              onChoose={onChoose}
            />
          ) : (
            <DeletionConflict conflict={conflict} onDelete={() => onChoose('theirs')} />
          )}
        </View>
      </SheetBody>
      <Footer>
        {theirs.content ? (
          <Button label="Keep both" onPress={() => onChoose('both')} />
        ) : (
          <Button label="Keep mine" onPress={() => onChoose('mine')} />
        )}
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  versions: { gap: spacing.md },
});
