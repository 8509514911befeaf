import type { ReactElement } from 'react';
import { z } from 'zod';

import { PromptDialog } from '@/src/components/controls';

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
  return (
    <PromptDialog
      {...dialogProps}
      confirmLabel="Save"
      initialText={text}
      lengthLimit={maxLength}
      schema={z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`)}
    />
  );
}
