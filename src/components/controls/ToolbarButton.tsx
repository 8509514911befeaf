import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/src/theme';

import { AppText } from './AppText';

const LIGHT_SIZE = 7;

interface ToolbarButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  /** Makes the button a switch with a status light. */
  isOn?: boolean;
  /** Shows a lit status light on a button that is not a switch. */
  isActive?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  accessibilityHint?: string;
}

export function ToolbarButton({
  icon: Icon,
  label,
  onPress,
  onLongPress,
  isOn,
  isActive = false,
  isDisabled = false,
  accessibilityLabel,
  accessibilityHint,
}: ToolbarButtonProps): ReactElement {
  const isSwitch = isOn !== undefined;
  const isLit = isOn || isActive;
  const enabledIconColor = isLit ? colors.accent : colors.text;
  return (
    <Pressable
      role={isSwitch ? 'switch' : 'button'}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isOn}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <View style={[styles.light, isSwitch && styles.lightOff, isLit && styles.lightOn]} />
      <Icon
        size={sizes.icon}
        color={isDisabled ? colors.textDisabled : enabledIconColor}
        strokeWidth={1.75}
      />
      <AppText
        variant="smallLabel"
        color={isDisabled ? 'textDisabled' : 'textSecondary'}
        allowFontScaling={false}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.chip,
  },
  pressed: { backgroundColor: colors.pressedOverlay },
  light: { width: LIGHT_SIZE, height: LIGHT_SIZE, borderRadius: LIGHT_SIZE / 2 },
  lightOff: { backgroundColor: colors.lightOff },
  lightOn: { backgroundColor: colors.success, boxShadow: `0 0 6px ${colors.success}` },
});
