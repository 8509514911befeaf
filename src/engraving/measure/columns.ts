import { TICKS_PER_QUARTER } from '@/src/chart/slot-grid';

import type { EventShape } from '../chord/event-shape';
import { HEAD_CENTER_X } from '../chord/noteheads';
import type { SpelledEvent } from '../rhythm';

/** Everything that is written at one tick of a measure. */
export interface Column {
  tick: number;
  /** Undefined, like `shape`, in a column that holds no chord or rest. */
  event: SpelledEvent | undefined;
  shape: EventShape | undefined;
  /** The end of the stem, which reaches the primary beam. 0 without a stem. */
  stemTop: number;
  sticking: string | undefined;
  count: string | undefined;
  /** Horizontal extent, relative to the column's x. */
  left: number;
  right: number;
  /** Distance to the next column or the barline, before the system is stretched. */
  naturalGap: number;
}

export const BARLINE_PADDING = 1;

const COLUMN_PADDING = 0.25;
const SIXTEENTH_GAP = 2;
const TICKS_PER_SIXTEENTH = TICKS_PER_QUARTER / 4;
/** Below this fraction of their natural size, gaps no longer show which notes are longer. */
const MIN_STRETCH = 0.6;

export function getNaturalGap(durationTicks: number): number {
  return SIXTEENTH_GAP * Math.sqrt(durationTicks / TICKS_PER_SIXTEENTH);
}

export function createColumn(
  tick: number,
  naturalGap: number,
  event?: SpelledEvent,
  shape?: EventShape,
): Column {
  return {
    tick,
    event,
    shape,
    stemTop: shape?.stem?.top ?? 0,
    sticking: undefined,
    count: undefined,
    left: shape ? shape.bounds.left : HEAD_CENTER_X,
    right: shape ? shape.bounds.right : HEAD_CENTER_X,
    naturalGap,
  };
}

/** Returns the smallest distance from each column to the next one or to the barline. */
export function listMinGaps(columns: readonly Column[]): number[] {
  return columns.map(({ right, naturalGap }, index) => {
    const padding =
      index + 1 < columns.length ? COLUMN_PADDING - columns[index + 1].left : BARLINE_PADDING;
    return Math.max(right + padding, naturalGap * MIN_STRETCH);
  });
}
