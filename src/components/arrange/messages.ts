import { isInEnding } from '@/src/chart/endings';
import { getSpanRange, type HairpinSpan } from '@/src/chart/hairpin-spans';
import { formatRange } from '@/src/chart/measure-range';
import { getMeasureAt } from '@/src/chart/measures';
import { MAX_MEASURE_COUNT, type ChartContent, type HairpinType } from '@/src/chart/model';
import { listRepeats } from '@/src/chart/repeats';

export const MEASURE_LIMIT_MESSAGE = `A chart holds at most ${MAX_MEASURE_COUNT} measures.`;

export const HAIRPIN_NAMES: Readonly<Record<HairpinType, string>> = {
  cresc: 'crescendo',
  dim: 'diminuendo',
};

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

/** Explains an ending that has no effect. Returns undefined for any other measure. */
export function findEndingHint(content: ChartContent, measureIndex: number): string | undefined {
  const { ending } = getMeasureAt(content, measureIndex);
  if (!ending || isInEnding(listRepeats(content), measureIndex)) return undefined;
  return ENDING_HINTS[ending];
}
