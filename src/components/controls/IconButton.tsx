import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { colors, sizes, type ColorName } from '@/src/theme';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  onPressOut?: () => void;
  color?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
  /** Makes the button a switch. */
  isOn?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  onLongPress,
  onPressOut,
  color = 'accent',
  iconSize = sizes.icon,
  isDisabled = false,
  isOn,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      onPressOut={onPressOut}
      style={({ pressed }) => [styles.button, isOn && styles.on, pressed && styles.pressed]}
    >
      <Icon
        size={iconSize}
        color={colors[isDisabled ? 'textDisabled' : color]}
        strokeWidth={1.75}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.touchTarget / 2,
  },
  on: { backgroundColor: colors.accentTint },
  pressed: { backgroundColor: colors.pressedOverlay },
});
