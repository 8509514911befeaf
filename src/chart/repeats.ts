import { sum } from 'es-toolkit';

import { listMeasures } from './measures';
import type { ChartContent, Measure } from './model';

/** Measure indexes; both ends are inclusive. */
export interface MeasureSpan {
  startIndex: number;
  endIndex: number;
}

export interface Repeat extends MeasureSpan {
  /** Total number of passes. */
  count: number;
  /** Played on every pass but the last. It ends at `endIndex` and contains no other repeat. */
  firstEnding?: MeasureSpan;
  /** Starts at `endIndex + 1`. Present only together with `firstEnding`. */
  secondEnding?: MeasureSpan;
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
    const span = { startIndex: openStartIndexes.pop() ?? 0, endIndex: measureIndex };
    const firstEnding = findFirstEnding(measures, span);
    const secondEnding = firstEnding && findSecondEnding(measures, measureIndex + 1);
    repeats.push({ ...span, count: measure.repeatCount, firstEnding, secondEnding });
  });
  return repeats;
}

/**
 * Counts the measures heard in one run through `span` (default: the whole chart), with the repeats
 * that lie wholly inside it. Nested counts multiply, so the result can be as large as Infinity.
 */
export function countPlayedMeasures(
  content: ChartContent,
  span: MeasureSpan = { startIndex: 0, endIndex: content.measureOrder.length - 1 },
  repeats: readonly Repeat[] = listRepeats(content),
): number {
  // Played length of each outermost repeat so far, less its written length.
  const extraCounts: { startIndex: number; extraCount: number }[] = [];
  for (const repeat of repeats) {
    if (repeat.startIndex < span.startIndex || repeat.endIndex > span.endIndex) continue;
    const outerCount = extraCounts.findLastIndex((item) => item.startIndex < repeat.startIndex) + 1;
    const innerExtraCount = sum(extraCounts.splice(outerCount).map((item) => item.extraCount));
    const writtenCount = getSpanLength(repeat);
    const skippedCount = repeat.firstEnding ? getSpanLength(repeat.firstEnding) : 0;
    const playedCount = (writtenCount + innerExtraCount) * repeat.count - skippedCount;
    extraCounts.push({ startIndex: repeat.startIndex, extraCount: playedCount - writtenCount });
  }
  return getSpanLength(span) + sum(extraCounts.map((item) => item.extraCount));
}

export interface PlayedSection extends MeasureSpan {
  name: string;
  playedMeasureCount: number;
}

/** Lists the named sections. Measures before the first name belong to none. */
export function listPlayedSections(content: ChartContent): PlayedSection[] {
  const repeats = listRepeats(content);
  const starts: { name: string; startIndex: number }[] = [];
  listMeasures(content).forEach(({ section }, startIndex) => {
    if (section !== undefined) starts.push({ name: section, startIndex });
  });
  return starts.map(({ name, startIndex }, sectionIndex) => {
    const nextStartIndex = starts[sectionIndex + 1]?.startIndex ?? content.measureOrder.length;
    const span = { startIndex, endIndex: nextStartIndex - 1 };
    return { name, ...span, playedMeasureCount: countPlayedMeasures(content, span, repeats) };
  });
}

const MAX_DISPLAYED_COUNT = 9999;

/** Formats a result of `countPlayedMeasures`: "16", or "9999+" for anything larger. */
export function formatPlayedMeasureCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

function getSpanLength({ startIndex, endIndex }: MeasureSpan): number {
  return endIndex - startIndex + 1;
}

function findFirstEnding(
  measures: readonly Measure[],
  repeat: MeasureSpan,
): MeasureSpan | undefined {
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
): MeasureSpan | undefined {
  if (measures[startIndex]?.ending !== 2) return undefined;
  let endIndex = startIndex;
  while (!measures[endIndex].repeatEnd && measures[endIndex + 1]?.ending === 2) endIndex += 1;
  return { startIndex, endIndex };
}
