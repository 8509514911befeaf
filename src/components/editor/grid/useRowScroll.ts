import { useEffect, useRef, type RefObject } from 'react';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedScrollHandler,
  useSharedValue,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';

import { useGrid } from '../state/grid-context';

interface RowScroll {
  offset: SharedValue<number>;
  scrollViewProps: {
    ref: RefObject<Animated.ScrollView | null>;
    onScroll: ScrollHandlerProcessed;
    onContentSizeChange: () => void;
  };
}

/** When the rows overflow, shows the end of the grid that has the row that was added last. */
export function useRowScroll(maxOffset: number): RowScroll {
  const ref = useRef<Animated.ScrollView>(null);
  const offset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => offset.set(event.contentOffset.y));
  const isFirstRowNewest = useGrid((state) => state.newestRow === state.rows[0]);
  const y = isFirstRowNewest ? 0 : maxOffset;

  useEffect(() => {
    ref.current?.scrollTo({ y, animated: false });
  }, [y]);

  return {
    offset,
    scrollViewProps: {
      ref,
      onScroll: handleScroll,
      // A native scroll view clamps an offset that arrives before its content has grown.
      onContentSizeChange: () => ref.current?.scrollTo({ y, animated: false }),
    },
  };
}
