import { isEqual, sortBy } from 'es-toolkit';
import { Immer } from 'immer';

import { createRange, type MeasureRange } from '../measure-range';
import { listRangeMeasures, sortNotes } from '../measures';
import type { ChartContent, Measure, Note, TimeSig } from '../model';

/** Returns new content that shares every unchanged measure, or its argument if nothing changed. */
export type Edit = (content: ChartContent) => ChartContent;

/** Fields to replace. An undefined value removes an optional field. */
export type MeasureChanges = Partial<Omit<Measure, 'id'>>;

// Auto-freezing would visit every note of the chart during the first edit.
export const { produce } = new Immer({ autoFreeze: false });

export function updateMeasure(
  content: ChartContent,
  measureIndex: number,
  getChanges: (measure: Measure) => MeasureChanges,
): ChartContent {
  return updateMeasures(content, createRange(measureIndex), getChanges);
}

/** `getChanges` receives each measure with its offset from the start of `range`. */
export function updateMeasures(
  content: ChartContent,
  range: MeasureRange,
  getChanges: (measure: Measure, offset: number) => MeasureChanges,
): ChartContent {
  return produce(content, (draft) => {
    listRangeMeasures(content, range).forEach((measure, offset) => {
      const changes = getChanges(measure, offset);
      const updated = normalizeMeasure({ ...measure, ...changes }, content.timeSig);
      const original = normalizeMeasure(measure, content.timeSig);
      if (areNotesEqual(updated.notes, original.notes)) {
        // Sharing unchanged notes keeps the undo step of a chart-wide edit small.
        updated.notes = measure.notes;
        if (isEqual(updated, { ...original, notes: measure.notes })) return;
      }
      draft.measures[measure.id] = updated;
    });
  });
}

/** Several times faster than `isEqual`, which would dominate an edit of many measures. */
function areNotesEqual(notes: readonly Note[], otherNotes: readonly Note[]): boolean {
  return (
    notes.length === otherNotes.length &&
    notes.every(({ piece, slot, articulation }, index) => {
      const other = otherNotes[index];
      return piece === other.piece && slot === other.slot && articulation === other.articulation;
    })
  );
}

/** Returns the canonical form: lists are sorted, and empty or redundant fields are absent. */
function normalizeMeasure(measure: Measure, chartTimeSig: TimeSig): Measure {
  const { timeSig, tuplets = [], stickings = [], section, cue, ending, ...required } = measure;
  return {
    ...required,
    notes: sortNotes(measure.notes),
    ...(timeSig && timeSig !== chartTimeSig && { timeSig }),
    ...(tuplets.length > 0 && { tuplets: sortBy(tuplets, ['beatIndex']) }),
    ...(stickings.length > 0 && { stickings: sortBy(stickings, ['slot']) }),
    ...(section && { section }),
    ...(cue && { cue }),
    ...(ending && { ending }),
  };
}
