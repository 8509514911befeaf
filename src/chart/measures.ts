import { PIECE_ORDER } from './kit';
import {
  MIN_REPEAT_COUNT,
  type ChartContent,
  type Measure,
  type Note,
  type Subdivision,
} from './model';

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

export function listMeasures(content: ChartContent): Measure[] {
  return content.measureOrder.map((measureId) => content.measures[measureId]);
}

/** Returns a copy in canonical order: by slot, then from the top of the staff down. */
export function sortNotes(notes: readonly Note[]): Note[] {
  return [...notes].sort(
    (a, b) => a.slot - b.slot || PIECE_ORDER.indexOf(a.piece) - PIECE_ORDER.indexOf(b.piece),
  );
}
