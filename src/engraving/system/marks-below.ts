import type { HairpinSpan } from '@/src/chart/hairpin-spans';

import { HEAD_CENTER_X } from '../chord/noteheads';
import type { DisplayItem } from '../display-list';
import { ENGRAVING_DEFAULTS } from '../generated/glyphs';
import type { LabelRole } from '../measure/column-labels';
import { createText, getTextAscent, getTextDescent } from '../text';
import { drawHairpins, HAIRPIN_HEIGHT } from './hairpins';
import type { Block, PositionedMeasure } from './types';

const LABEL_ROLES: readonly LabelRole[] = ['sticking', 'count'];
const STAFF_GAP = 1;
const ROW_GAP = 0.4;
/** One space below the staff, a long hairpin would read as a sixth line. */
const HAIRPIN_PADDING = 0.6;

/** Draws a row each of stickings, counts and hairpins, and omits the rows that are empty. */
export function drawMarksBelow(
  measures: readonly PositionedMeasure[],
  hairpins: readonly HairpinSpan[],
): Omit<Block, 'top'> {
  const items: DisplayItem[] = [];
  const notesBottom = Math.max(...measures.map(({ frame }) => frame.layout.bottom));
  let bottom = notesBottom + ENGRAVING_DEFAULTS.staffLineThickness / 2;
  const getRowTop = (): number => bottom + (items.length === 0 ? STAFF_GAP : ROW_GAP);

  const labelledMeasures = measures.filter(({ frame }) => frame.layout.hasLabels);
  for (const role of LABEL_ROLES) {
    const baseline = getRowTop() + getTextAscent(role);
    const labels = labelledMeasures.flatMap((measure) => drawLabels(measure, role, baseline));
    if (labels.length > 0) bottom = baseline + getTextDescent(role);
    items.push(...labels);
  }

  if (hairpins.length > 0) {
    const top = getRowTop() + HAIRPIN_PADDING;
    items.push(...drawHairpins(hairpins, measures, top));
    bottom = top + HAIRPIN_HEIGHT;
  }
  return { items, bottom };
}

function drawLabels(
  { frame, columnXs }: PositionedMeasure,
  role: LabelRole,
  baseline: number,
): DisplayItem[] {
  return frame.layout.columns.flatMap((column, index) => {
    const text = column[role];
    return text ? createText(role, text, columnXs[index] + HEAD_CENTER_X, baseline, 'middle') : [];
  });
}
