import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { colors } from '@/src/theme';

const THICKNESS = 3;

interface ScrollIndicatorProps {
  axis: 'horizontal' | 'vertical';
  offset: SharedValue<number>;
  viewportLength: number;
  contentLength: number;
}

/** Lies along the top or right edge of its parent. Unlike the system's indicator it never fades. */
export function ScrollIndicator({
  axis,
  offset,
  viewportLength,
  contentLength,
}: ScrollIndicatorProps): ReactElement {
  const visibleFraction = viewportLength / contentLength;
  const thumbLength = viewportLength * visibleFraction;
  const thumbSize = axis === 'horizontal' ? { width: thumbLength } : { height: thumbLength };
  const thumbStyle = useAnimatedStyle(() => {
    const distance = offset.get() * visibleFraction;
    return {
      transform: [axis === 'horizontal' ? { translateX: distance } : { translateY: distance }],
    };
  });

  return (
    <View style={[styles.track, styles[axis]]}>
      <Animated.View style={[styles.thumb, thumbSize, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    top: 0,
    right: 0,
    borderRadius: THICKNESS,
    backgroundColor: colors.control,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  horizontal: { left: 0, height: THICKNESS, flexDirection: 'row' },
  vertical: { bottom: 0, width: THICKNESS },
  thumb: { borderRadius: THICKNESS, backgroundColor: colors.accent },
});
