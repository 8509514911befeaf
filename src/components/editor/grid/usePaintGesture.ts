import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import type { MergeKey } from '@/src/chart/history';

import { useGrid } from '../state/grid-context';
import { usePadEdit } from '../state/usePadEdit';
import { listCellsBetween, type ColumnLayout, type Point } from './grid-layout';

/** Less than the distance at which a scroll view takes over a touch. */
const MIN_DRAG_DISTANCE = 6;

/** With a tool other than Tap, a drag applies the tool to each pad it crosses, as one undo step. */
export function usePaintGesture(layout: ColumnLayout, rowHeight: number): PanGesture {
  const tool = useGrid((state) => state.tool);
  const rows = useGrid((state) => state.rows);
  const editPad = usePadEdit();
  const [drag] = useState(createDragTracker);

  function paintTo(point: Point): void {
    const { segment, mergeKey } = drag.moveTo(point);
    for (const cell of listCellsBetween(layout, { rows, rowHeight }, segment)) {
      editPad(cell, tool, mergeKey);
    }
  }

  return Gesture.Pan()
    .runOnJS(true)
    .enabled(tool !== 'tap')
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(drag.startAt)
    .onStart(paintTo)
    .onUpdate(paintTo);
}

interface DragTracker {
  startAt: (point: Point) => void;
  /** Returns the line from the previous point, and a key that is the same throughout one drag. */
  moveTo: (point: Point) => { segment: [Point, Point]; mergeKey: MergeKey };
}

function createDragTracker(): DragTracker {
  let mergeKey = Symbol();
  let lastPoint: Point = { x: 0, y: 0 };
  return {
    startAt(point) {
      mergeKey = Symbol();
      lastPoint = point;
    },
    moveTo(point) {
      const segment: [Point, Point] = [lastPoint, point];
      lastPoint = point;
      return { segment, mergeKey };
    },
  };
}
