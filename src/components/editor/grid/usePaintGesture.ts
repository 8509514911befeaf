import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { useGrid, useGridStore } from '../state/grid-context';
import { usePadEdit } from '../state/usePadEdit';
import type { ColumnLayout } from './grid-layout';
import { createStrokeTracker, type Point } from './paint-stroke';

/** Less than the distance at which a scroll view takes over a touch. */
const MIN_DRAG_DISTANCE = 6;

/** With a tool other than Tap, a drag applies the tool to each pad it crosses, as one undo step. */
export function usePaintGesture(layout: ColumnLayout, rowHeight: number): PanGesture {
  const gridStore = useGridStore();
  const tool = useGrid((state) => state.tool);
  const rows = useGrid((state) => state.rows);
  const editPad = usePadEdit();
  const [stroke] = useState(createStrokeTracker);
  const geometry = { layout, rows, rowHeight };

  function paintTo(point: Point): void {
    // The finger is still down when a long press opens the pad menu.
    if (gridStore.getState().menu) return;
    const { cells, mergeKey } = stroke.moveTo(geometry, point);
    for (const cell of cells) editPad(cell, tool, mergeKey);
  }

  return Gesture.Pan()
    .runOnJS(true)
    .withTestId('paint')
    .enabled(tool !== 'tap')
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin((point) => stroke.startAt(geometry, point))
    .onStart(paintTo)
    .onUpdate(paintTo);
}
