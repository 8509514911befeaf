import { partition } from 'es-toolkit';

import { filterItemsInBand, getUnionBounds } from '../bounds';
import { createGlyph, type DisplayItem } from '../display-list';
import { GLYPHS } from '../generated/glyphs';
import { getStepY } from '../staff-positions';

const DOT_GAP = 0.35;
/** A dot any closer under the tip of a flag merges with it. */
const FLAG_CLEARANCE = 0.15;

/** Draws one dot for each of `steps`, in one column right of `obstacles`. */
export function drawDots(
  steps: readonly number[],
  obstacles: readonly DisplayItem[],
): DisplayItem[] {
  const dotYs = assignDotSteps(steps).map(getStepY);
  const columnTop = Math.min(...dotYs) + GLYPHS.augmentationDot.top - FLAG_CLEARANCE;
  const obstructingItems = filterItemsInBand(obstacles, columnTop, Infinity).filter(
    (item) => item.role !== 'ledgerLine',
  );
  const x = getUnionBounds(obstructingItems).right + DOT_GAP;
  return dotYs.map((y) => createGlyph('dot', 'augmentationDot', x, y));
}

/** A head in a space keeps that space. A head on a line takes the nearest free one, above first. */
function assignDotSteps(steps: readonly number[]): number[] {
  const [lineSteps, dotSteps] = partition(steps, (step) => step % 2 === 0);
  for (const step of lineSteps) {
    let offset = 1;
    while (dotSteps.includes(step + offset)) offset = offset > 0 ? -offset : 2 - offset;
    dotSteps.push(step + offset);
  }
  return dotSteps;
}
