/** Estimates widths from one pass over the notes, which is far cheaper than laying them out. */
import type { Articulation, Measure } from '@/src/chart/model';
import { getMeasureGrid, TICKS_PER_EIGHTH, type SlotGrid } from '@/src/chart/slot-grid';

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
  ghost: 0.9,
  flam: 1.8,
  rim: 0,
  accentedFlam: 1.8,
  drag: 2.3,
  diddle: 0.5,
  buzz: 0.5,
  bell: 0,
};

interface WidthEstimate {
  timeSig: string;
  reading: number;
  editing: number;
}

const estimateCache = new WeakMap<Measure, WidthEstimate>();

/** With `isEditing`, the width holds a note on every slot, so that it rarely changes on a tap. */
export function estimateMeasureWidth(staffMeasure: StaffMeasure, isEditing: boolean): number {
  const { measure, timeSig, sign } = staffMeasure;
  if (sign) return SIGN_WIDTHS[sign] * SIGN_STRETCH + BARLINE_WIDTH;

  let estimate = estimateCache.get(measure);
  if (estimate?.timeSig !== timeSig) {
    estimate = buildEstimate(measure, getMeasureGrid(staffMeasure, measure));
    estimateCache.set(measure, estimate);
  }
  return isEditing ? estimate.editing : estimate.reading;
}

function buildEstimate(
  { notes }: Measure,
  { timeSig, slots, durationTicks }: SlotGrid,
): WidthEstimate {
  const hasOnset = new Array<boolean>(slots.length);
  let notesWidth = 0;
  for (let index = 0; index < notes.length; index++) {
    const { slot, articulation } = notes[index];
    if (articulation !== 'normal') notesWidth += ORNAMENT_WIDTHS[articulation];
    if (!hasOnset[slot]) notesWidth += ONSET_WIDTH;
    hasOnset[slot] = true;
  }
  const minWidth = durationTicks * MIN_WIDTH_PER_TICK;
  const gridWidth = slots.length * ONSET_WIDTH;
  return {
    timeSig,
    reading: BARLINE_WIDTH + Math.max(minWidth, notesWidth),
    editing: BARLINE_WIDTH + Math.max(minWidth, gridWidth, notesWidth * MIN_EDITING_SCALE),
  };
}
