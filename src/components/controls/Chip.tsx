import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { playSelectionHaptic } from '@/src/services/haptics';
import { colors, opacities, radii, sizes, spacing } from '@/src/theme';

import { AppText } from './AppText';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omit for a chip that is a plain button. */
  isSelected?: boolean;
  /** `checkbox` when several chips of a group can be selected together. */
  selectionRole?: 'radio' | 'checkbox';
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  selectionRole = 'radio',
  isDisabled = false,
  accessibilityLabel,
}: ChipProps): ReactElement {
  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.chip,
        isSelected && styles.selected,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <AppText variant="chip" color={isSelected ? 'onAccent' : 'text'}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.accent },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
