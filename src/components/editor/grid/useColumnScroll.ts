import { useEffect } from 'react';
import type Animated from 'react-native-reanimated';
import {
  clamp,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  type AnimatedRef,
  type DerivedValue,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { useGrid, useShownMeasureIndex } from '../state/grid-context';
import type { ColumnLayout } from './grid-layout';

type ScrollSource = 'counts' | 'pads';

interface LinkedScrollProps {
  ref: AnimatedRef<Animated.ScrollView>;
  onScroll: ScrollHandlerProcessed;
  onTouchStart: () => void;
}

interface ColumnScroll {
  offset: SharedValue<number>;
  countsProps: LinkedScrollProps;
  padsProps: LinkedScrollProps;
}

/** Scrolls the counts and the pads sideways together, and keeps a followed playhead in view. */
export function useColumnScroll(
  { columns, padWidth, contentWidth, viewportWidth }: ColumnLayout,
  playingSlot: DerivedValue<number | null>,
): ColumnScroll {
  const isFollowingPlayback = useGrid((state) => state.followedMeasureIndex !== null);
  const measureIndex = useShownMeasureIndex();
  const countsRef = useAnimatedRef<Animated.ScrollView>();
  const padsRef = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);
  // Only the view that was touched last drives the other. An echo would cancel its momentum.
  const source = useSharedValue<ScrollSource>('pads');
  const columnOffsets = columns.map((column) => column.x);
  const maxOffset = Math.max(0, contentWidth - viewportWidth);

  const handleCountsScroll = useAnimatedScrollHandler(({ contentOffset: { x } }) => {
    if (source.get() === 'counts') scrollTo(padsRef, x, 0, false);
  });

  const handlePadsScroll = useAnimatedScrollHandler(({ contentOffset: { x } }) => {
    offset.set(x);
    if (source.get() === 'pads') scrollTo(countsRef, x, 0, false);
  });

  useAnimatedReaction(
    () => (isFollowingPlayback ? columnOffsets[playingSlot.get() ?? -1] : undefined),
    (x) => {
      if (x === undefined) return;
      const isVisible = x + 1 >= offset.get() && x + padWidth <= offset.get() + viewportWidth + 1;
      if (isVisible) return;
      source.set('pads');
      scrollTo(padsRef, clamp(x, 0, maxOffset), 0, false);
    },
  );

  // iOS keeps a scroll offset that lies beyond content that has become narrower.
  useEffect(() => {
    scheduleOnUI(() => {
      if (offset.get() <= maxOffset) return;
      source.set('pads');
      scrollTo(padsRef, maxOffset, 0, false);
    });
  }, [maxOffset, offset, padsRef, source]);

  // Each measure is shown from its first beat.
  useEffect(() => {
    scheduleOnUI(() => {
      if (offset.get() === 0) return;
      source.set('pads');
      scrollTo(padsRef, 0, 0, false);
    });
  }, [measureIndex, offset, padsRef, source]);

  return {
    offset,
    countsProps: {
      ref: countsRef,
      onScroll: handleCountsScroll,
      onTouchStart: () => source.set('counts'),
    },
    padsProps: { ref: padsRef, onScroll: handlePadsScroll, onTouchStart: () => source.set('pads') },
  };
}
