import { omit } from 'es-toolkit';

import { isInRange, type MeasureRange } from '@/src/chart/measure-range';
import type { ChartContent } from '@/src/chart/model';
import { listRepeats, type Repeat } from '@/src/chart/repeats';

import { cacheByContent } from './content-cache';

/** Completed passes of each repeat in progress, by the id of its last measure. */
export type RepeatPasses = Readonly<Partial<Record<string, number>>>;

/** One shared object, so that restarting a loop is no change of state. */
export const NO_REPEAT_PASSES: RepeatPasses = {};

export interface OrderPosition {
  measureIndex: number;
  repeatPasses: RepeatPasses;
}

export const getRepeats = cacheByContent(listRepeats);

export function countCompletedPasses(
  content: ChartContent,
  repeat: Repeat,
  repeatPasses: RepeatPasses,
): number {
  return repeatPasses[content.measureOrder[repeat.endIndex]] ?? 0;
}

/**
 * Returns the measure that is played after `position`, or undefined after the end of `range`.
 * A repeat that reaches outside `range` is played straight through.
 */
export function findNextMeasure(
  content: ChartContent,
  position: OrderPosition,
  range: MeasureRange,
): OrderPosition | undefined {
  const repeats = getRepeats(content).filter((repeat) => isRepeatInside(repeat, range));
  let { repeatPasses } = position;
  let measureIndex = position.measureIndex + 1;

  const getEndId = (repeat: Repeat): string => content.measureOrder[repeat.endIndex];
  const getPassNumber = (repeat: Repeat): number =>
    countCompletedPasses(content, repeat, repeatPasses) + 1;

  const endedRepeat = repeats.find((repeat) => repeat.endIndex === position.measureIndex);
  if (endedRepeat && getPassNumber(endedRepeat) < endedRepeat.count) {
    measureIndex = endedRepeat.startIndex;
    repeatPasses = { ...repeatPasses, [getEndId(endedRepeat)]: getPassNumber(endedRepeat) };
  } else if (endedRepeat) {
    repeatPasses = omit(repeatPasses, [getEndId(endedRepeat)]);
  }

  // Skipping one first ending can land on that of an enclosing repeat, which is later in the list.
  for (const repeat of repeats) {
    if (repeat.firstEnding?.startIndex === measureIndex && getPassNumber(repeat) >= repeat.count) {
      measureIndex = repeat.endIndex + 1;
      repeatPasses = omit(repeatPasses, [getEndId(repeat)]);
    }
  }

  return isInRange(range, measureIndex) ? { measureIndex, repeatPasses } : undefined;
}

function isRepeatInside(repeat: Repeat, range: MeasureRange): boolean {
  const lastIndex = repeat.secondEnding?.startIndex ?? repeat.endIndex;
  return range.startIndex <= repeat.startIndex && lastIndex <= range.endIndex;
}
