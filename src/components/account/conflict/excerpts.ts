import { clamp } from 'es-toolkit';

import { createRangeOfLength, isInRange, type MeasureRange } from '@/src/chart/measure-range';

import { getDisplayIndex, SIDES, type MeasureDifference, type Side } from './chart-diff';

const EXCERPT_LENGTH = 2;

/** The measures that the two versions show at the same time. */
type Excerpt = Record<Side, MeasureRange>;

/** Returns excerpts that cover every difference, or the first measures when there is none. */
export function listExcerpts(
  differences: MeasureDifference[],
  measureCounts: Record<Side, number>,
): Excerpt[] {
  const excerpts: Excerpt[] = [];
  for (const difference of differences.length > 0 ? differences : [{ mine: 0, theirs: 0 }]) {
    const lastExcerpt = excerpts.at(-1);
    if (lastExcerpt && isCovered(difference, lastExcerpt)) continue;
    const offset = getDisplayIndex(difference) % EXCERPT_LENGTH;
    excerpts.push({
      mine: getExcerptRange(difference.mine - offset, measureCounts.mine),
      theirs: getExcerptRange(difference.theirs - offset, measureCounts.theirs),
    });
  }
  return excerpts;
}

/** Starts as near to `startIndex` as a chart of `measureCount` measures allows. */
export function getExcerptRange(startIndex: number, measureCount: number): MeasureRange {
  const length = Math.min(EXCERPT_LENGTH, measureCount);
  return createRangeOfLength(clamp(startIndex, 0, measureCount - length), length);
}

function isCovered(difference: MeasureDifference, excerpt: Excerpt): boolean {
  return SIDES.every(
    (side) => side === difference.missingFrom || isInRange(excerpt[side], difference[side]),
  );
}
