import { attempt } from 'es-toolkit';
import { useEffect, type ReactElement } from 'react';

import { Sheet, SheetAction, SheetHeader, useToast } from '@/src/components/controls';
import { useSyncService } from '@/src/context/sync-context';
import { useConflict } from '@/src/hooks/useConflict';
import { markAsCopy } from '@/src/storage/chart-repository';
import type { Conflict, ConflictChoice } from '@/src/sync/conflicts';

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
  const hasConflict = conflict !== undefined;

  // A conflict ends with the user's choice, or when a sync makes both versions equal.
  useEffect(() => {
    if (isOpen && !hasConflict) onClose();
  }, [isOpen, hasConflict, onClose]);

  return (
    <Sheet isOpen={isOpen && hasConflict} onClose={onClose}>
      {conflict && <ConflictPanel chartId={chartId} conflict={conflict} onClose={onClose} />}
    </Sheet>
  );
}

interface ConflictPanelProps extends Omit<ConflictSheetProps, 'isOpen'> {
  conflict: Conflict;
}

function ConflictPanel({ chartId, conflict, onClose }: ConflictPanelProps): ReactElement {
  const syncService = useSyncService();
  const showToast = useToast();
  const { mine, theirs } = conflict;

  function resolveConflict(choice: ConflictChoice): void {
    const [error] = attempt(() => syncService.resolveConflict(chartId, choice));
    if (error) showToast(STORAGE_FAILURE_MESSAGE);
    else if (choice === 'both')
      showToast(`Your version is now “${markAsCopy(mine.content).title}”.`);
  }

  return (
    <>
      <SheetHeader
        title={mine.content.title}
        leading={<SheetAction label="Later" onPress={onClose} />}
      />
      {theirs.content ? (
        <EditConflict
          versions={{ mine, theirs: { ...theirs, content: theirs.content } }}
          onChoose={resolveConflict}
        />
      ) : (
        <DeletionConflict conflict={conflict} onChoose={resolveConflict} />
      )}
    </>
  );
}
