import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement, ReactNode } from 'react';
import { z } from 'zod';

import { Button, PromptDialog } from '@/src/components/controls';

interface MarkTextDialogProps {
  title: string;
  label: string;
  text: string | undefined;
  maxLength: number;
  /** Empty text removes the mark. */
  onSubmit: (text: string) => void;
  onClose: () => void;
}

export function MarkTextDialog({
  text = '',
  maxLength,
  ...dialogProps
}: MarkTextDialogProps): ReactElement {
  const { title, onSubmit, onClose } = dialogProps;

  function removeMark(): void {
    onSubmit('');
    onClose();
  }

  function renderRemoveButton(): ReactNode {
    if (text === '') return null;
    const label = `Remove ${title.toLowerCase()}`;
    return (
      <Button label={label} icon={Trash2} variant="destructive" isCompact onPress={removeMark} />
    );
  }

  return (
    <PromptDialog
      {...dialogProps}
      confirmLabel="Save"
      initialText={text}
      lengthLimit={maxLength}
      schema={z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`)}
      renderAccessory={renderRemoveButton}
    />
  );
}
