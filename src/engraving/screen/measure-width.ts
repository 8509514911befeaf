/** Estimates widths from one pass over the notes, which is far cheaper than laying them out. */
import type { Articulation, Note } from '@/src/chart/model';
import { getSlotGrid, TICKS_PER_EIGHTH } from '@/src/chart/slot-grid';

import { SIGN_WIDTHS } from '../measure/measure-signs';
import type { StaffMeasure } from '../score/staff-measures';

/** A head and the smallest gap after it. */
const ONSET_WIDTH = 1.43;
/** Leaves an eighth-note groove room to read, however few onsets a measure has. */
const MIN_WIDTH_PER_TICK = 1.9 / TICKS_PER_EIGHTH;
/** The barline and the gaps beside it. */
const BARLINE_WIDTH = 2;
const SIGN_STRETCH = 0.7;
/** While editing, a system is drawn down to about this scale before one of its measures moves on. */
const MIN_EDITING_SCALE = 0.78;

const ORNAMENT_WIDTHS: Readonly<Record<Articulation, number>> = {
  normal: 0,
  accent: 0,
  ghost: 1.1,
  flam: 2.1,
  rim: 0,
  accentedFlam: 2.1,
  drag: 2.6,
  diddle: 0.5,
  buzz: 0.5,
  bell: 0,
};

/** With `isEditing`, the width holds a note on every slot, so that it rarely changes on a tap. */
export function estimateMeasureWidth(
  { measure, timeSig, sign }: StaffMeasure,
  isEditing: boolean,
): number {
  if (sign) return SIGN_WIDTHS[sign] * SIGN_STRETCH + BARLINE_WIDTH;

  const { slots, durationTicks } = getSlotGrid(timeSig, measure.subdivision, measure.tuplets);
  const minWidth = durationTicks * MIN_WIDTH_PER_TICK;
  const notesWidth = estimateNotesWidth(measure.notes, slots.length);
  const contentWidth = isEditing
    ? Math.max(minWidth, slots.length * ONSET_WIDTH, notesWidth * MIN_EDITING_SCALE)
    : Math.max(minWidth, notesWidth);
  return BARLINE_WIDTH + contentWidth;
}

function estimateNotesWidth(notes: readonly Note[], slotCount: number): number {
  const hasOnset = new Array<boolean>(slotCount);
  let onsetCount = 0;
  let ornamentsWidth = 0;
  for (let index = 0; index < notes.length; index++) {
    const { slot, articulation } = notes[index];
    if (articulation !== 'normal') ornamentsWidth += ORNAMENT_WIDTHS[articulation];
    if (hasOnset[slot]) continue;
    hasOnset[slot] = true;
    onsetCount += 1;
  }
  return onsetCount * ONSET_WIDTH + ornamentsWidth;
}
