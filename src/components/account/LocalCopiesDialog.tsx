import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/src/chart/text';
import { Button, Dialog } from '@/src/components/controls';
import { useLibrary } from '@/src/context/library-context';
import { useSyncService } from '@/src/context/sync-context';
import { spacing } from '@/src/theme';

interface LocalCopiesDialogProps {
  deletedUserId: string;
}

export function LocalCopiesDialog({ deletedUserId }: LocalCopiesDialogProps): ReactElement {
  const syncService = useSyncService();
  const copyCount = useLibrary(
    ({ summaries }) =>
      summaries.filter(({ ownerId, version }) => ownerId === deletedUserId && version > 0).length,
  );
  const keepCopies = (): void => syncService.answerLocalCopies(true);

  if (copyCount === 0) {
    return (
      <Dialog title="Account deleted" message="Your backup is erased." onClose={keepCopies}>
        <Button label="Done" onPress={keepCopies} />
      </Dialog>
    );
  }
  return (
    <Dialog
      title="Account deleted"
      message={`Your backup is erased. This device still has ${formatCount(copyCount, 'chart')} from it.`}
      onClose={keepCopies}
    >
      <View style={styles.actions}>
        <Button
          label="Remove local copies"
          variant="destructive"
          onPress={() => syncService.answerLocalCopies(false)}
        />
        <Button label="Keep local copies" onPress={keepCopies} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
