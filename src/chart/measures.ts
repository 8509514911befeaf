import { PIECE_INDEXES } from './kit';
import type { MeasureRange } from './measure-range';
import {
  MAX_MEASURE_COUNT,
  MIN_REPEAT_COUNT,
  type ChartContent,
  type Measure,
  type Note,
  type Piece,
  type Subdivision,
} from './model';

const measureIndexCache = new WeakMap<readonly string[], ReadonlyMap<string, number>>();

export function createEmptyMeasure(id: string, subdivision: Subdivision): Measure {
  return {
    id,
    subdivision,
    notes: [],
    repeatStart: false,
    repeatEnd: false,
    repeatCount: MIN_REPEAT_COUNT,
  };
}

export function getMeasureAt(content: ChartContent, measureIndex: number): Measure {
  return content.measures[content.measureOrder[measureIndex]];
}

/** Maps measure ids to indexes. Edits that leave `measureOrder` unchanged share one map. */
export function getMeasureIndexes({ measureOrder }: ChartContent): ReadonlyMap<string, number> {
  let indexById = measureIndexCache.get(measureOrder);
  if (!indexById) {
    indexById = new Map(measureOrder.map((measureId, index) => [measureId, index]));
    measureIndexCache.set(measureOrder, indexById);
  }
  return indexById;
}

export function listMeasures(content: ChartContent): Measure[] {
  return content.measureOrder.map((measureId) => content.measures[measureId]);
}

export function listRangeMeasures(content: ChartContent, range: MeasureRange): Measure[] {
  return content.measureOrder
    .slice(range.startIndex, range.endIndex + 1)
    .map((measureId) => content.measures[measureId]);
}

export function canAddMeasures(content: ChartContent, count: number): boolean {
  return content.measureOrder.length + count <= MAX_MEASURE_COUNT;
}

export function findNote(measure: Measure, piece: Piece, slot: number): Note | undefined {
  return measure.notes.find((note) => note.piece === piece && note.slot === slot);
}

/** Returns a copy in canonical order: by slot, then from the top of the staff down. */
export function sortNotes(notes: readonly Note[]): Note[] {
  return [...notes].sort(
    (a, b) => a.slot - b.slot || PIECE_INDEXES[a.piece] - PIECE_INDEXES[b.piece],
  );
}
