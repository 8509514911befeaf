import type { MeasureRange } from '@/src/chart/measure-range';
import type { Measure } from '@/src/chart/model';

export interface EndingBracket extends MeasureRange {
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
    const label =
      last.ending === 1 ? formatFirstLabel(last) : formatSecondLabel(measures[startIndex - 1]);
    brackets.push({ startIndex, endIndex: index, label, isClosed: last.repeatEnd });
  }
  return brackets;
}

function continuesBracket(measure: Measure, next: Measure | undefined): boolean {
  if (!next || next.ending !== measure.ending || measure.repeatEnd) return false;
  return next.ending === 2 || !next.repeatStart;
}

function formatFirstLabel({ repeatEnd, repeatCount }: Measure): string {
  return repeatEnd && repeatCount > 2 ? `1.–${repeatCount - 1}.` : '1.';
}

function formatSecondLabel(previous: Measure | undefined): string {
  return previous?.ending === 1 && previous.repeatEnd ? `${previous.repeatCount}.` : '2.';
}
