import { useRef, useState, type RefObject } from 'react';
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

/** The set of drawn systems is updated each time the scroll offset crosses a multiple of this. */
const SCROLL_STEP = 50;
/** Points drawn beyond each edge of the viewport, because React follows a scroll with a delay. */
const OVERSCAN = 100;

export interface StaffScroll {
  scrollViewProps: {
    ref: RefObject<Animated.ScrollView | null>;
    onScroll: ScrollHandlerProcessed;
    onContentSizeChange: () => void;
  };
  scrollY: SharedValue<number>;
  /** The vertical range to draw, in points. */
  drawnTop: number;
  drawnBottom: number;
  /** In staff spaces, like the argument of `scrollToOffset`. */
  getViewport: () => { y: number; height: number };
  scrollToOffset: (offset: number) => void;
}

export function useStaffScroll(staffSpace: number, viewportHeight: number): StaffScroll {
  const scrollRef = useRef<Animated.ScrollView>(null);
  const requestedYRef = useRef(0);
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

  function scrollToY(y: number): void {
    requestedYRef.current = y;
    const distance = Math.abs(y - scrollY.get());
    if (distance < 1) return;
    // A long animated jump would engrave every system on the way.
    const isNear = distance <= 2 * viewportHeight;
    scrollRef.current?.scrollTo({ y, animated: isNear && !isMotionReduced });
  }

  return {
    scrollViewProps: {
      ref: scrollRef,
      onScroll: handleScroll,
      // A native scroll view clamps an offset that arrives before its content has grown.
      onContentSizeChange: () => scrollToY(requestedYRef.current),
    },
    scrollY,
    drawnTop: steppedScrollY - OVERSCAN,
    drawnBottom: steppedScrollY + SCROLL_STEP + viewportHeight + OVERSCAN,
    getViewport: () => ({ y: scrollY.get() / staffSpace, height: viewportHeight / staffSpace }),
    scrollToOffset: (offset) => scrollToY(offset * staffSpace),
  };
}
