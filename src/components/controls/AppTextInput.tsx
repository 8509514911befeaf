import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useServices } from '@/src/context/services-context';
import { colors, maxFontScales, sizes, spacing, typography } from '@/src/theme';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Keeps the surrounding sheet above the keyboard. */
  isInSheet?: boolean;
}

/** A borderless input that fills its row. */
export function AppTextInput({
  isInSheet = false,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { SheetTextInput } = useServices();
  const Input = isInSheet ? SheetTextInput : TextInput;
  return (
    <Input
      keyboardAppearance="dark"
      disableFullscreenUI
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accentPressed}
      maxFontSizeMultiplier={maxFontScales.text}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
