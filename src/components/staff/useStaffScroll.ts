import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { MeasureRange } from '@/src/chart/measure-range';
import type { ChartContent } from '@/src/chart/model';
import { listRepeats } from '@/src/chart/repeats';
import type { ScreenLayout } from '@/src/engraving/screen-layout';

import {
  getFollowOffset,
  getPageTurnOffset,
  getRevealOffset,
  type PageDirection,
} from './scroll-offsets';

/** The set of drawn systems is updated each time the scroll offset crosses a multiple of this. */
export const SCROLL_STEP = 100;

interface StaffScrollOptions {
  content: ChartContent;
  layout: ScreenLayout;
  staffSpace: number;
  viewportHeight: number;
  selection?: MeasureRange;
  playingMeasureIndex?: number;
  /** A reader keeps the scroll offset when playback stops, instead of returning to the selection. */
  isReading: boolean;
}

interface StaffScroll {
  scrollRef: RefObject<Animated.ScrollView | null>;
  handleScroll: ScrollHandlerProcessed;
  scrollY: SharedValue<number>;
  /** `scrollY`, rounded down to a multiple of `SCROLL_STEP`. */
  steppedScrollY: number;
  turnPage: (direction: PageDirection) => void;
}

/** Tracks the scroll offset, and keeps the selected or playing measure in view. */
export function useStaffScroll({
  content,
  layout,
  staffSpace,
  viewportHeight,
  selection,
  playingMeasureIndex,
  isReading,
}: StaffScrollOptions): StaffScroll {
  const scrollRef = useRef<Animated.ScrollView>(null);
  const scrollY = useSharedValue(0);
  const [steppedScrollY, setSteppedScrollY] = useState(0);
  const isMotionReduced = useReducedMotion();

  const handleScroll = useAnimatedScrollHandler((event) => {
    scrollY.set(event.contentOffset.y);
  });

  useAnimatedReaction(
    () => Math.floor(scrollY.get() / SCROLL_STEP) * SCROLL_STEP,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setSteppedScrollY, current);
    },
  );

  function getViewport(): { y: number; height: number } {
    return { y: scrollY.get() / staffSpace, height: viewportHeight / staffSpace };
  }

  function scrollToOffset(offset: number): void {
    const viewport = getViewport();
    if (offset === viewport.y) return;
    // A long animated jump would engrave every system on the way.
    const isNear = Math.abs(offset - viewport.y) <= 2 * viewport.height;
    scrollRef.current?.scrollTo({ y: offset * staffSpace, animated: isNear && !isMotionReduced });
  }

  const revealMeasure = useEffectEvent((measureIndex: number | undefined): void => {
    if (measureIndex === undefined) return;
    const system = layout.systems.at(layout.findSystemIndex(measureIndex));
    if (system) scrollToOffset(getRevealOffset(system, getViewport()));
  });

  const followPlayback = useEffectEvent((measureIndex: number | undefined): void => {
    // After a live edit, the playhead can briefly be past the last measure.
    if (measureIndex === undefined || measureIndex >= content.measureOrder.length) return;
    scrollToOffset(
      getFollowOffset(layout, listRepeats(content), measureIndex, getViewport().height),
    );
  });

  const shouldShowSelection = playingMeasureIndex === undefined && !isReading;
  const startIndex = selection?.startIndex;
  const endIndex = selection?.endIndex;

  // One effect for each end, so that extending a range reveals the end that moved.
  useEffect(() => revealMeasure(startIndex), [startIndex]);
  useEffect(() => revealMeasure(endIndex), [endIndex]);
  useEffect(() => followPlayback(playingMeasureIndex), [playingMeasureIndex]);

  const revealSelection = useEffectEvent(() => revealMeasure(endIndex));
  useEffect(() => {
    if (shouldShowSelection) revealSelection();
  }, [shouldShowSelection, layout, viewportHeight]);

  function turnPage(direction: PageDirection): void {
    scrollToOffset(getPageTurnOffset(layout.systems, getViewport(), direction));
  }

  return { scrollRef, handleScroll, scrollY, steppedScrollY, turnPage };
}
