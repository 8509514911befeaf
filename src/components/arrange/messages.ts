import { isInEnding } from '@/src/chart/endings';
import { getSpanRange, type HairpinSpan } from '@/src/chart/hairpin-spans';
import { formatRange, type MeasureRange } from '@/src/chart/measure-range';
import { getMeasureAt } from '@/src/chart/measures';
import { MAX_MEASURE_COUNT, type ChartContent, type HairpinType } from '@/src/chart/model';
import { listRepeats } from '@/src/chart/repeats';

export const MEASURE_LIMIT_MESSAGE = `A chart holds at most ${MAX_MEASURE_COUNT} measures.`;

export const HAIRPIN_NAMES: Readonly<Record<HairpinType, string>> = {
  cresc: 'crescendo',
  dim: 'diminuendo',
};

const UNMATCHED_START_HINT = 'Now turn on “Ends here” in the last measure to repeat.';

const ENDING_HINTS = {
  1: 'A first ending takes effect when a repeat ends on its last measure.',
  2: 'A second ending takes effect directly after a first ending and its repeat.',
};

/** Returns "the crescendo in measures 2–3" or "2 hairpins". `spans` must not be empty. */
export function describeHairpins(spans: readonly HairpinSpan[]): string {
  if (spans.length > 1) return `${spans.length} hairpins`;
  const [span] = spans;
  const measures = formatRange(getSpanRange(span)).toLowerCase();
  return `the ${HAIRPIN_NAMES[span.hairpin.type]} in ${measures}`;
}

/** Explains why the ending or the repeat start of `range` has no effect, if that is the case. */
export function findRepeatHint(content: ChartContent, range: MeasureRange): string | undefined {
  const repeats = listRepeats(content);
  const { ending } = getMeasureAt(content, range.endIndex);
  if (ending && !isInEnding(repeats, range.endIndex)) return ENDING_HINTS[ending];
  const { repeatStart } = getMeasureAt(content, range.startIndex);
  const isMatched = repeats.some(({ startIndex }) => startIndex === range.startIndex);
  return repeatStart && !isMatched ? UNMATCHED_START_HINT : undefined;
}
