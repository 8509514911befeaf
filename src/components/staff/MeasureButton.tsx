import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, type LayoutRectangle } from 'react-native';

import { colors, radii } from '@/src/theme';

import type { PageTurnProps } from './usePageTurn';

interface MeasureButtonProps extends LayoutRectangle {
  measureIndex: number;
  isSelected: boolean;
  onSelect?: (measureIndex: number) => void;
  onLongPress?: (measureIndex: number) => void;
  /** Overrides `onSelect`. */
  pageTurnProps?: PageTurnProps;
}

/** The touch area and accessibility node of a measure; shapes on a Skia canvas have neither. */
export const MeasureButton = memo(function MeasureButton({
  x,
  y,
  width,
  height,
  measureIndex,
  isSelected,
  onSelect,
  onLongPress,
  pageTurnProps,
}: MeasureButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`Measure ${measureIndex + 1}`}
      aria-selected={isSelected}
      onPress={() => onSelect?.(measureIndex)}
      onLongPress={onLongPress && (() => onLongPress(measureIndex))}
      {...pageTurnProps}
      style={({ pressed }) => [
        styles.button,
        { left: x, top: y, width, height },
        pressed && !pageTurnProps && styles.pressed,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  button: { position: 'absolute', borderRadius: radii.segment },
  pressed: { backgroundColor: colors.pressedOverlay },
});
