import type { ReactElement } from 'react';

import { formatCount } from '@/src/chart/text';
import { Banner, Dialog, DialogActions } from '@/src/components/controls';
import { useSyncService } from '@/src/context/sync-context';

import { STORAGE_FAILURE_MESSAGE } from './messages';
import { useAsyncAction } from './useAsyncAction';

interface UploadOfferDialogProps {
  chartCount: number;
  onClose: () => void;
}

export function UploadOfferDialog({ chartCount, onClose }: UploadOfferDialogProps): ReactElement {
  const syncService = useSyncService();

  async function answerOffer(isAccepted: boolean): Promise<void> {
    await syncService.answerUploadOffer(isAccepted);
    onClose();
  }

  const acceptance = useAsyncAction(
    () => answerOffer(true),
    () => STORAGE_FAILURE_MESSAGE,
  );

  return (
    <Dialog
      title={`Back up ${formatCount(chartCount, 'chart')}?`}
      message="This adds what is already on this device to your backup. Charts you create from now on are backed up either way."
      onClose={() => answerOffer(false)}
    >
      {acceptance.errorMessage !== null && (
        <Banner tone="error" message={acceptance.errorMessage} />
      )}
      <DialogActions
        confirmLabel="Back up"
        cancelLabel="Not now"
        isBusy={acceptance.isRunning}
        onConfirm={acceptance.run}
        onCancel={() => answerOffer(false)}
      />
    </Dialog>
  );
}
