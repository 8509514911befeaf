import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { ReorderableListProps } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

/** In list heights: the visible rows and one height on either side. */
const MIN_WINDOW_SIZE = 3;

interface DragTracking {
  listProps: Pick<
    ReorderableListProps<unknown>,
    'panGesture' | 'windowSize' | 'onDragStart' | 'onIndexChange' | 'onDragEnd'
  >;
  /** A drag that starts after its touch has ended would never end, and would lock the list. */
  canStartDrag: () => boolean;
}

/** Follows the touch and the drag of a `ReorderableList` that shows `visibleRowCount` rows. */
export function useDragTracking(visibleRowCount: number): DragTracking {
  const hasTouchEnded = useSharedValue(false);
  const startIndex = useSharedValue(0);
  const [windowSize, setWindowSize] = useState(MIN_WINDOW_SIZE);

  const [panGesture] = useState(() =>
    Gesture.Pan()
      .onTouchesDown(() => {
        'worklet';
        hasTouchEnded.set(false);
      })
      .onTouchesUp(() => {
        'worklet';
        hasTouchEnded.set(true);
      })
      .onTouchesCancelled(() => {
        'worklet';
        hasTouchEnded.set(true);
      }),
  );

  return {
    canStartDrag: () => !hasTouchEnded.get(),
    listProps: {
      panGesture,
      windowSize,
      onDragStart: ({ index }) => {
        'worklet';
        startIndex.set(index);
      },
      onIndexChange: ({ index }) => {
        'worklet';
        // The dragged row is drawn by its original cell, which FlatList unmounts outside the window.
        const listHeightCount = Math.floor(Math.abs(index - startIndex.get()) / visibleRowCount);
        scheduleOnRN(setWindowSize, MIN_WINDOW_SIZE + 2 * listHeightCount);
      },
      onDragEnd: () => {
        'worklet';
        scheduleOnRN(setWindowSize, MIN_WINDOW_SIZE);
      },
    },
  };
}
