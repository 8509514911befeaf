import { useState, type ReactElement, type ReactNode } from 'react';

import { useConfirm } from './ConfirmProvider';
import { Sheet } from './Sheet';
import { SheetAction, SheetHeader } from './SheetHeader';

interface FormSheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  renderForm: (onDirtyChange: (isDirty: boolean) => void) => ReactNode;
}

/** A sheet that asks before it discards the changes in its form. */
export function FormSheet({ title, isOpen, onClose, renderForm }: FormSheetProps): ReactElement {
  const [isDirty, setIsDirty] = useState(false);
  const requestConfirmation = useConfirm();

  async function cancelForm(): Promise<void> {
    const canClose =
      !isDirty ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={cancelForm} canSwipeToClose={!isDirty}>
      <SheetHeader title={title} leading={<SheetAction label="Cancel" onPress={cancelForm} />} />
      {renderForm(setIsDirty)}
    </Sheet>
  );
}
