import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { countCodePoints } from '@/src/chart/text';
import { colors, radii, spacing } from '@/src/theme';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Section } from './Section';

interface TextFieldProps extends AppTextInputProps {
  label: string;
  value: string;
  errorMessage?: string;
  /** Shows a counter of code points. Longer text is reported by the form, never cut. */
  lengthLimit?: number;
}

export function TextField({
  label,
  errorMessage,
  lengthLimit,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(inputProps.value.trim());

  return (
    <Section label={label} style={inputProps.multiline && styles.growing}>
      <View
        style={[
          styles.field,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
      >
        <AppTextInput
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {lengthLimit !== undefined && (
          <AppText variant="metadata" color={length > lengthLimit ? 'error' : 'textSecondary'}>
            {length}/{lengthLimit}
          </AppText>
        )}
      </View>
      {errorMessage !== undefined && (
        <AppText role="alert" variant="description" color="error">
          {errorMessage}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
  growing: { flexGrow: 1 },
  // The explicit height keeps the field from being sized by its text.
  multiline: { height: 84, flexGrow: 1, alignItems: 'stretch' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
});
