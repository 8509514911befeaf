import type { Measure } from '@/src/chart/model';
import type { SlotGrid } from '@/src/chart/slot-grid';

import { spellMeasure } from '../rhythm';
import { STAFF_HEIGHT } from '../staff-positions';
import { extendStemsToBeams } from './beams';
import { addCounts, addStickings } from './column-labels';
import {
  BARLINE_PADDING,
  createEmptyColumn,
  createEventColumns,
  listMinGaps,
  type Column,
} from './columns';
import { SIGN_WIDTHS, type MeasureSign } from './measure-signs';

/** What a measure holds, independent of its position and width. */
export interface MeasureLayout {
  readonly columns: readonly Readonly<Column>[];
  /** A sign that is centred between the barlines in place of notes. */
  readonly sign: MeasureSign | undefined;
  /** Distance from the opening barline to the first column. */
  readonly leadingGap: number;
  readonly minGaps: readonly number[];
  readonly hasLabels: boolean;
  /** The lowest point of the staff and the notes. */
  readonly bottom: number;
}

type MeasureNotes = Pick<Measure, 'notes' | 'stickings'>;

interface CacheEntry {
  grid: SlotGrid;
  showCounts: boolean;
  layout: MeasureLayout;
}

const layoutCache = new WeakMap<MeasureNotes, CacheEntry>();

/** Cached by the identity of `measure`, so an edit lays out only the measures that it changed. */
export function getMeasureLayout(
  measure: MeasureNotes,
  grid: SlotGrid,
  showCounts: boolean,
): MeasureLayout {
  const entry = layoutCache.get(measure);
  if (entry?.grid === grid && entry.showCounts === showCounts) return entry.layout;

  const isEmpty = measure.notes.length === 0;
  const columns = isEmpty
    ? [createSignColumn('wholeRest')]
    : createEventColumns(spellMeasure(measure, grid));
  extendStemsToBeams(columns);
  if (measure.stickings) addStickings(columns, measure.stickings, grid);
  if (showCounts) addCounts(columns, grid);
  const layout = buildLayout(columns, isEmpty ? 'wholeRest' : undefined);
  layoutCache.set(measure, { grid, showCounts, layout });
  return layout;
}

export function getSignLayout(sign: MeasureSign): MeasureLayout {
  return buildLayout([createSignColumn(sign)], sign);
}

function createSignColumn(sign: MeasureSign): Column {
  return createEmptyColumn(0, SIGN_WIDTHS[sign], 0);
}

function buildLayout(columns: Column[], sign: MeasureSign | undefined): MeasureLayout {
  let bottom = STAFF_HEIGHT;
  let hasLabels = false;
  for (let index = 0; index < columns.length; index++) {
    const { shape, sticking, count } = columns[index];
    if (shape && shape.bounds.bottom > bottom) bottom = shape.bounds.bottom;
    if (sticking ?? count) hasLabels = true;
  }
  return {
    columns,
    sign,
    leadingGap: BARLINE_PADDING - columns[0].extent.left,
    minGaps: listMinGaps(columns),
    hasLabels,
    bottom,
  };
}
