import { TICKS_PER_QUARTER } from '@/src/chart/slot-grid';

import { getEventShape, type EventShape } from '../chord/event-shape';
import { HEAD_CENTER_X } from '../chord/noteheads';
import type { SpelledEvent } from '../rhythm';

/** Everything that is written at one tick of a measure. */
export interface Column extends Pick<SpelledEvent, 'tick' | 'beams' | 'tuplet'> {
  /** Undefined in a column that holds no chord or rest. */
  shape: EventShape | undefined;
  /** The top of the primary beam over the column, otherwise of its stem, otherwise 0. */
  stemTop: number;
  sticking: string | undefined;
  count: string | undefined;
  /** Of the shape and the labels, relative to the column's x. */
  extent: { readonly left: number; readonly right: number };
  /** Distance to the next column or the barline, before the system is stretched. */
  naturalGap: number;
}

export const BARLINE_PADDING = 1;

const COLUMN_PADDING = 0.25;
const SIXTEENTH_GAP = 2;
const TICKS_PER_SIXTEENTH = TICKS_PER_QUARTER / 4;
/** Below this fraction of their natural size, gaps no longer show which notes are longer. */
const MIN_STRETCH = 0.6;

export function createEventColumns(events: readonly SpelledEvent[]): Column[] {
  const columns: Column[] = [];
  for (let index = 0; index < events.length; index++)
    columns.push(createEventColumn(events[index]));
  return columns;
}

function createEventColumn(event: SpelledEvent): Column {
  const shape = getEventShape(event);
  return {
    tick: event.tick,
    beams: event.beams,
    tuplet: event.tuplet,
    shape,
    stemTop: shape.stem ? shape.stem.top : 0,
    sticking: undefined,
    count: undefined,
    extent: shape.bounds,
    naturalGap: SIXTEENTH_GAP * Math.sqrt(event.durationTicks / TICKS_PER_SIXTEENTH),
  };
}

export function createEmptyColumn(tick: number, naturalGap: number, left = HEAD_CENTER_X): Column {
  return {
    tick,
    beams: [],
    tuplet: undefined,
    shape: undefined,
    stemTop: 0,
    sticking: undefined,
    count: undefined,
    extent: { left, right: HEAD_CENTER_X },
    naturalGap,
  };
}

/** Returns the smallest distance from each column to the next one or to the barline. */
export function listMinGaps(columns: readonly Column[]): number[] {
  const minGaps: number[] = [];
  for (let index = 0; index < columns.length; index++) {
    const { extent, naturalGap } = columns[index];
    const padding =
      index + 1 < columns.length
        ? COLUMN_PADDING - columns[index + 1].extent.left
        : BARLINE_PADDING;
    minGaps.push(Math.max(extent.right + padding, naturalGap * MIN_STRETCH));
  }
  return minGaps;
}
