import { attempt } from 'es-toolkit';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Drum from 'lucide-react-native/icons/drum';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { MAX_TITLE_LENGTH } from '@/src/chart/model';
import { titleSchema } from '@/src/components/chart-settings/title-schema';
import {
  Card,
  PromptDialog,
  Row,
  Sheet,
  SheetAction,
  SheetBody,
  SheetHeader,
  useConfirm,
  useToast,
} from '@/src/components/controls';
import { useRepository } from '@/src/context/library-context';
import { useSync, useSyncService } from '@/src/context/sync-context';
import { getSyncBadge, type ChartSummary } from '@/src/storage/chart-summary';

interface ChartActionsProps {
  /** The sheet is open while this is set. */
  summary: ChartSummary | null;
  onOpen: (chartId: string) => void;
  onClose: () => void;
}

function describeDeletion({ ownerId }: ChartSummary, userId: string | undefined): string {
  if (ownerId === null) return 'This can’t be undone.';
  if (ownerId === userId)
    return 'It is also deleted from your backup and your other devices. This can’t be undone.';
  return 'Only the copy on this device is deleted. Any backup of it stays.';
}

/** The long-press actions of a chart. */
export function ChartActions({ summary, onOpen, onClose }: ChartActionsProps): ReactElement {
  const repository = useRepository();
  const syncService = useSyncService();
  const userId = useSync((state) => state.account?.userId);
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const [renamedSummary, setRenamedSummary] = useState<ChartSummary | null>(null);
  const syncState = summary && getSyncBadge(summary, userId);

  function closeAndRun(action: (chart: ChartSummary) => unknown): () => void {
    return () => {
      onClose();
      if (summary) action(summary);
    };
  }

  function backUpChart({ id }: ChartSummary): void {
    const [error] = attempt(() => syncService.backUpChart(id));
    if (error) showToast('The chart could not be backed up. Free some space and try again.');
  }

  async function deleteChart(chart: ChartSummary): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${chart.title}”?`,
      message: describeDeletion(chart, userId),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) repository.deleteChart(chart.id);
  }

  return (
    <>
      <Sheet isOpen={summary !== null} onClose={onClose}>
        <SheetHeader
          title={summary?.title ?? ''}
          leading={<SheetAction label="Cancel" onPress={onClose} />}
        />
        <SheetBody>
          <Card>
            {syncState === 'conflict' && (
              <Row
                icon={Drum}
                label="Open my version"
                onPress={closeAndRun(({ id }) => onOpen(id))}
              />
            )}
            {syncState === 'local' && userId !== undefined && (
              <Row icon={CloudUpload} label="Back up" onPress={closeAndRun(backUpChart)} />
            )}
            <Row
              icon={CopyPlus}
              label="Duplicate"
              onPress={closeAndRun(({ id }) => repository.duplicateChart(id))}
            />
            <Row icon={Pencil} label="Rename" onPress={closeAndRun(setRenamedSummary)} />
            <Row icon={Trash} label="Delete" isDestructive onPress={closeAndRun(deleteChart)} />
          </Card>
        </SheetBody>
      </Sheet>
      {renamedSummary && (
        <PromptDialog
          title="Rename chart"
          label="Title"
          confirmLabel="Rename"
          initialText={renamedSummary.title}
          schema={titleSchema}
          lengthLimit={MAX_TITLE_LENGTH}
          onSubmit={(title) => repository.renameChart(renamedSummary.id, title)}
          onClose={() => setRenamedSummary(null)}
        />
      )}
    </>
  );
}
