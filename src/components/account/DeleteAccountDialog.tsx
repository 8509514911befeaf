import { noop } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import { Banner, Dialog, DialogActions, TextField } from '@/src/components/controls';
import { useSyncService } from '@/src/context/sync-context';

import { describeDeletionFailure } from './messages';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';

const CONFIRMATION_TEXT = 'DELETE';

interface DeleteAccountDialogProps {
  onClose: () => void;
}

export function DeleteAccountDialog({ onClose }: DeleteAccountDialogProps): ReactElement {
  const deletion = useAsyncAction(useSyncService().deleteAccount, describeDeletionFailure);
  return (
    <Dialog
      title="Delete your account?"
      message="This erases your account and every chart in your backup for good. You can keep the copies on this device."
      onClose={deletion.isRunning ? noop : onClose}
    >
      <ConfirmationForm deletion={deletion} onClose={onClose} />
    </Dialog>
  );
}

interface ConfirmationFormProps extends DeleteAccountDialogProps {
  deletion: AsyncAction;
}

function ConfirmationForm({ deletion, onClose }: ConfirmationFormProps): ReactElement {
  const [text, setText] = useState('');
  return (
    <>
      <TextField
        label={`Type “${CONFIRMATION_TEXT}” to confirm`}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      {deletion.errorMessage !== null && <Banner tone="error" message={deletion.errorMessage} />}
      <DialogActions
        confirmLabel="Delete"
        isDestructive
        isConfirmDisabled={text.trim() !== CONFIRMATION_TEXT}
        isBusy={deletion.isRunning}
        onConfirm={deletion.run}
        onCancel={onClose}
      />
    </>
  );
}
