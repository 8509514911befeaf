import type { HairpinSpan } from '@/src/chart/hairpin-spans';
import { createRange, formatRange } from '@/src/chart/measure-range';
import { MAX_MEASURE_COUNT, type HairpinType } from '@/src/chart/model';

export const MEASURE_LIMIT_MESSAGE = `A chart holds at most ${MAX_MEASURE_COUNT} measures.`;
export const LAST_MEASURE_MESSAGE = 'A chart needs at least one measure.';

export const HAIRPIN_NAMES: Readonly<Record<HairpinType, string>> = {
  cresc: 'crescendo',
  dim: 'diminuendo',
};

export function describeRemovedHairpins(spans: readonly HairpinSpan[]): string {
  if (spans.length > 1) return `Removed ${spans.length} hairpins.`;
  const [{ hairpin, start, end }] = spans;
  const measures = formatRange(createRange(start.measureIndex, end.measureIndex)).toLowerCase();
  return `Removed the ${HAIRPIN_NAMES[hairpin.type]} in ${measures}.`;
}
