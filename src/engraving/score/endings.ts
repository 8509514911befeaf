import { range } from 'es-toolkit';

import type { MeasureRange } from '@/src/chart/measure-range';
import type { Measure } from '@/src/chart/model';

export interface EndingBracket extends MeasureRange {
  /** The passes of the repeat that play this ending, counted from 1. */
  passes: number[];
  label: string;
  /** True when the bracket ends with a hook. */
  isClosed: boolean;
}

/** Includes endings that have no effect on playback, so that an unfinished repeat is visible. */
export function listEndingBrackets(measures: readonly Measure[]): EndingBracket[] {
  const brackets: EndingBracket[] = [];
  for (let index = 0; index < measures.length; index++) {
    if (measures[index].ending === undefined) continue;
    const startIndex = index;
    while (continuesBracket(measures[index], measures[index + 1])) index++;
    const last = measures[index];
    const passes = listPasses(last, measures[startIndex - 1]);
    const label = passes.length > 1 ? `1.–${passes.length}.` : `${passes[0]}.`;
    brackets.push({ startIndex, endIndex: index, passes, label, isClosed: last.repeatEnd });
  }
  return brackets;
}

function continuesBracket(measure: Measure, next: Measure | undefined): boolean {
  if (!next || next.ending !== measure.ending || measure.repeatEnd) return false;
  return next.ending === 2 || !next.repeatStart;
}

function listPasses(lastMeasure: Measure, precedingMeasure: Measure | undefined): number[] {
  if (lastMeasure.ending === 1)
    return lastMeasure.repeatEnd ? range(1, lastMeasure.repeatCount) : [1];
  const followsFirstEnding = precedingMeasure?.ending === 1 && precedingMeasure.repeatEnd;
  return [followsFirstEnding ? precedingMeasure.repeatCount : 2];
}
