import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { ColumnLayout } from './grid-layout';

interface PlayingSlotMarkerProps {
  layout: ColumnLayout;
  playingSlot: DerivedValue<number | null>;
  /** Hides the marker on the slots for which this returns false. */
  isShownOnSlot?: (slot: number) => boolean;
  style: StyleProp<ViewStyle>;
}

/** A view as wide as a pad that follows the sounding slot on the UI thread. */
export function PlayingSlotMarker({
  layout,
  playingSlot,
  isShownOnSlot,
  style,
}: PlayingSlotMarkerProps): ReactElement {
  const offsets = layout.columns.map(({ slot, x }) => (isShownOnSlot?.(slot) === false ? null : x));
  const animatedStyle = useAnimatedStyle(() => {
    const offset = offsets[playingSlot.get() ?? -1] ?? null;
    return { opacity: offset === null ? 0 : 1, transform: [{ translateX: offset ?? 0 }] };
  });
  return (
    <Animated.View style={[styles.marker, { width: layout.padWidth }, style, animatedStyle]} />
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', top: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
