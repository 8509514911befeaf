import { useState, type ReactElement, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import type { ZodType } from 'zod';

import { Dialog, DialogActions } from './Dialog';
import { TextField } from './TextField';

interface PromptDialogProps<Value> {
  title: string;
  label: string;
  confirmLabel: string;
  initialText: string;
  /** Parses the text. Its first issue is shown under the field. */
  schema: ZodType<Value, string>;
  inputMode?: TextInputProps['inputMode'];
  lengthLimit?: number;
  /** Renders a control under the field that can replace the text. */
  renderAccessory?: (setText: (text: string) => void) => ReactNode;
  onSubmit: (value: Value) => void;
  onClose: () => void;
}

/** A dialog that asks for one value. */
export function PromptDialog<Value>(props: PromptDialogProps<Value>): ReactElement {
  return (
    <Dialog title={props.title} onClose={props.onClose}>
      <PromptForm {...props} />
    </Dialog>
  );
}

// The text is state inside the dialog's portal, which passes new props on one render late.
function PromptForm<Value>({
  label,
  confirmLabel,
  initialText,
  schema,
  inputMode,
  lengthLimit,
  renderAccessory,
  onSubmit,
  onClose,
}: PromptDialogProps<Value>): ReactElement {
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = schema.safeParse(text);

  function submitText(): void {
    setIsSubmitted(true);
    if (!result.success) return;
    onSubmit(result.data);
    onClose();
  }

  return (
    <>
      <TextField
        label={label}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        errorMessage={isSubmitted ? result.error?.issues[0].message : undefined}
        inputMode={inputMode}
        lengthLimit={lengthLimit}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
      {renderAccessory?.(setText)}
      <DialogActions confirmLabel={confirmLabel} onConfirm={submitText} onCancel={onClose} />
    </>
  );
}
