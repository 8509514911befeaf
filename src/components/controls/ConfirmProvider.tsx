import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';

import { useRequiredContext } from '@/src/hooks/useRequiredContext';

import { Dialog, DialogActions } from './Dialog';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmContext = createContext<RequestConfirmation | null>(null);

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
    return new Promise((resolve) => setPending({ ...confirmation, resolve }));
  }

  function settleConfirmation(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {pending && (
        <Dialog
          title={pending.title}
          message={pending.message}
          onClose={() => settleConfirmation(false)}
        >
          <DialogActions
            confirmLabel={pending.confirmLabel}
            cancelLabel={pending.cancelLabel}
            isDestructive={pending.isDestructive}
            onConfirm={() => settleConfirmation(true)}
            onCancel={() => settleConfirmation(false)}
          />
        </Dialog>
      )}
    </ConfirmContext>
  );
}

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): RequestConfirmation {
  return useRequiredContext(ConfirmContext, 'ConfirmProvider');
}
