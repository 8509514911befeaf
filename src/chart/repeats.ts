import { sum } from 'es-toolkit';

import { getRangeLength, type MeasureRange } from './measure-range';
import { listMeasures } from './measures';
import type { ChartContent, Measure } from './model';
import { listSections } from './sections';

export interface Repeat extends MeasureRange {
  /** Total number of passes. */
  count: number;
  /** Played on every pass but the last. It ends at `endIndex` and contains no other repeat. */
  firstEnding?: MeasureRange;
  /** Starts at `endIndex + 1`. Present only together with `firstEnding`. */
  secondEnding?: MeasureRange;
}

/**
 * Pairs repeat barlines like brackets and returns the repeats ordered by `endIndex`. An unmatched
 * end repeats from measure 0 and an unmatched start is ignored, so repeats nest but never cross.
 */
export function listRepeats(content: ChartContent): Repeat[] {
  const measures = listMeasures(content);
  const openStartIndexes: number[] = [];
  const repeats: Repeat[] = [];
  measures.forEach((measure, measureIndex) => {
    if (measure.repeatStart) openStartIndexes.push(measureIndex);
    if (!measure.repeatEnd) return;
    const range = { startIndex: openStartIndexes.pop() ?? 0, endIndex: measureIndex };
    const firstEnding = findFirstEnding(measures, range);
    const secondEnding = firstEnding && findSecondEnding(measures, measureIndex + 1);
    repeats.push({ ...range, count: measure.repeatCount, firstEnding, secondEnding });
  });
  return repeats;
}

/**
 * Counts the measures heard in one run through `range` (default: the whole chart), with the repeats
 * that lie wholly inside it. Nested counts multiply, so the result can be as large as Infinity.
 */
export function countPlayedMeasures(
  content: ChartContent,
  range: MeasureRange = { startIndex: 0, endIndex: content.measureOrder.length - 1 },
  repeats: readonly Repeat[] = listRepeats(content),
): number {
  // Played length of each outermost repeat so far, less its written length.
  const extraCounts: { startIndex: number; extraCount: number }[] = [];
  for (const repeat of repeats) {
    if (repeat.startIndex < range.startIndex || repeat.endIndex > range.endIndex) continue;
    const outerCount = extraCounts.findLastIndex((item) => item.startIndex < repeat.startIndex) + 1;
    const innerExtraCount = sum(extraCounts.splice(outerCount).map((item) => item.extraCount));
    const writtenCount = getRangeLength(repeat);
    const skippedCount = repeat.firstEnding ? getRangeLength(repeat.firstEnding) : 0;
    const playedCount = (writtenCount + innerExtraCount) * repeat.count - skippedCount;
    extraCounts.push({ startIndex: repeat.startIndex, extraCount: playedCount - writtenCount });
  }
  return getRangeLength(range) + sum(extraCounts.map((item) => item.extraCount));
}

export interface PlayedSection extends MeasureRange {
  name: string;
  playedMeasureCount: number;
}

/** Lists the named sections. Measures before the first name belong to none. */
export function listPlayedSections(content: ChartContent): PlayedSection[] {
  const repeats = listRepeats(content);
  return listSections(content).flatMap(({ name, range }) =>
    name === undefined
      ? []
      : { name, ...range, playedMeasureCount: countPlayedMeasures(content, range, repeats) },
  );
}

const MAX_DISPLAYED_COUNT = 9999;

/** Formats a result of `countPlayedMeasures`: "16", or "9999+" for anything larger. */
export function formatPlayedMeasureCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

function findFirstEnding(
  measures: readonly Measure[],
  repeat: MeasureRange,
): MeasureRange | undefined {
  const { endIndex } = repeat;
  if (measures[endIndex].ending !== 1) return undefined;
  let startIndex = endIndex;
  while (startIndex > repeat.startIndex) {
    const previous = measures[startIndex - 1];
    if (previous.ending !== 1 || previous.repeatEnd) break;
    startIndex -= 1;
  }
  return { startIndex, endIndex };
}

function findSecondEnding(
  measures: readonly Measure[],
  startIndex: number,
): MeasureRange | undefined {
  if (measures[startIndex]?.ending !== 2) return undefined;
  let endIndex = startIndex;
  while (!measures[endIndex].repeatEnd && measures[endIndex + 1]?.ending === 2) endIndex += 1;
  return { startIndex, endIndex };
}
