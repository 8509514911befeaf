import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type LayoutRectangle,
} from 'react-native';

import { colors, radii } from '@/src/theme';

interface MeasureButtonProps extends LayoutRectangle {
  measureIndex: number;
  isSelected: boolean;
  onSelect?: (measureIndex: number) => void;
  /** Takes the place of `onSelect`. */
  onPageTap?: (event: GestureResponderEvent) => void;
  onLongPress?: (measureIndex: number) => void;
}

/** The touch area and accessibility node of a measure; shapes on a Skia canvas have neither. */
export function MeasureButton({
  x,
  y,
  width,
  height,
  measureIndex,
  isSelected,
  onSelect,
  onPageTap,
  onLongPress,
}: MeasureButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`Measure ${measureIndex + 1}`}
      aria-selected={isSelected}
      onPress={onPageTap ?? (() => onSelect?.(measureIndex))}
      onLongPress={onLongPress && (() => onLongPress(measureIndex))}
      style={({ pressed }) => [
        styles.button,
        { left: x, top: y, width, height },
        pressed && !onPageTap && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', borderRadius: radii.segment },
  pressed: { backgroundColor: colors.pressedOverlay },
});
