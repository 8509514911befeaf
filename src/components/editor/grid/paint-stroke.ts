import { range } from 'es-toolkit';

import type { MergeKey } from '@/src/chart/history';

import type { Cell, GridRow } from '../state/grid-rows';
import type { ColumnLayout } from './grid-layout';

/** A stroke stays in its row until the finger is this many row heights from the row's centre. */
const ROW_CHANGE_DISTANCE = 0.9;

export interface Point {
  x: number;
  y: number;
}

interface GridGeometry {
  layout: ColumnLayout;
  rows: readonly GridRow[];
  rowHeight: number;
}

/** Either index can be outside the grid. */
interface GridPosition {
  slot: number;
  rowIndex: number;
}

interface StrokeTracker {
  startAt: (geometry: GridGeometry, point: Point) => void;
  /** Returns the cells from the previous point to `point`, and a key that is constant per stroke. */
  moveTo: (geometry: GridGeometry, point: Point) => { cells: Cell[]; mergeKey: MergeKey };
}

export function createStrokeTracker(): StrokeTracker {
  let mergeKey = Symbol();
  let position: GridPosition = { slot: 0, rowIndex: 0 };
  return {
    startAt(geometry, point) {
      mergeKey = Symbol();
      position = getPosition(geometry, point);
    },
    moveTo(geometry, point) {
      const start = position;
      position = getPosition(geometry, point);
      const rowDistance = Math.abs(point.y / geometry.rowHeight - (start.rowIndex + 0.5));
      if (rowDistance < ROW_CHANGE_DISTANCE) position.rowIndex = start.rowIndex;
      return { cells: listCellsBetween(geometry, start, position), mergeKey };
    },
  };
}

function getPosition({ layout, rowHeight }: GridGeometry, { x, y }: Point): GridPosition {
  const { columns, padWidth } = layout;
  return {
    slot: x < 0 ? -1 : columns.filter((column) => column.x + padWidth <= x).length,
    rowIndex: Math.floor(y / rowHeight),
  };
}

/** Interpolates, so that a fast drag skips no cell. */
function listCellsBetween(
  { layout, rows }: GridGeometry,
  start: GridPosition,
  end: GridPosition,
): Cell[] {
  const slotDistance = end.slot - start.slot;
  const rowDistance = end.rowIndex - start.rowIndex;
  const stepCount = Math.max(Math.abs(slotDistance), Math.abs(rowDistance));

  return range(stepCount + 1).flatMap((step) => {
    const fraction = step / Math.max(stepCount, 1);
    const slot = start.slot + Math.round(slotDistance * fraction);
    const rowIndex = start.rowIndex + Math.round(rowDistance * fraction);
    return slot in layout.columns && rowIndex in rows ? [{ row: rows[rowIndex], slot }] : [];
  });
}
