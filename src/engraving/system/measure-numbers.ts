import type { DisplayItem } from '../display-list';
import type { StaffMeasure } from '../score/staff-measures';
import { createText, estimateTextWidth } from '../text';
import type { PositionedMeasure } from './types';

const BASELINE_Y = -0.8;
/** How far left of its barline a number can start and still clear the last stem. */
const MAX_OVERHANG = 0.95;
const REPEAT_COUNT_GAP = 0.3;
const NOTE_GAP = 0.35;

/** Numbers `measures`, which start a system, on one baseline. */
export function drawMeasureNumbers(measures: readonly PositionedMeasure[]): DisplayItem[] {
  return measures.map(({ frame: { staffMeasure }, left }, index) => {
    const x =
      index === 0
        ? 0
        : left + getNumberOffset(staffMeasure, measures[index - 1].frame.staffMeasure);
    return createText('measureNumber', formatNumber(staffMeasure), x, BASELINE_Y);
  });
}

/** Returns the distance from the left edge of a measure that its number keeps free of notes. */
export function getNumberClearance(staffMeasure: StaffMeasure, previous: StaffMeasure): number {
  return getNumberOffset(staffMeasure, previous) + getNumberWidth(staffMeasure) + NOTE_GAP;
}

/** A number is centred on a single barline, and follows a repeat barline. */
function getNumberOffset(staffMeasure: StaffMeasure, previous: StaffMeasure): number {
  if (previous.lastMeasure.repeatEnd) return REPEAT_COUNT_GAP;
  if (staffMeasure.measure.repeatStart) return 0;
  return -Math.min(getNumberWidth(staffMeasure) / 2, MAX_OVERHANG);
}

function getNumberWidth(staffMeasure: StaffMeasure): number {
  return estimateTextWidth('measureNumber', formatNumber(staffMeasure));
}

function formatNumber({ measureIndex }: StaffMeasure): string {
  return String(measureIndex + 1);
}
