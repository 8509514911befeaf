import { createEmptyMeasure } from './measures';
import type { ChartContent, CreateId } from './model';
import { parseChartContent } from './schema';
import { fitSubdivision } from './subdivisions';

const INITIAL_MEASURE_COUNT = 2;

export type ChartSettings = Pick<
  ChartContent,
  'title' | 'timeSig' | 'bpm' | 'defaultSubdivision' | 'swing'
>;

/** Creates a chart of two empty measures. Throws a `ChartContentError` on invalid `settings`. */
export function createChartContent(settings: ChartSettings, createId: CreateId): ChartContent {
  const { title, timeSig, bpm, swing } = settings;
  const defaultSubdivision = fitSubdivision(timeSig, settings.defaultSubdivision);
  const measureOrder = Array.from({ length: INITIAL_MEASURE_COUNT }, () => createId());
  return parseChartContent({
    title: title.trim(),
    timeSig,
    bpm,
    defaultSubdivision,
    measureOrder,
    measures: Object.fromEntries(
      measureOrder.map((id) => [id, createEmptyMeasure(id, defaultSubdivision)]),
    ),
    hairpins: [],
    ...(swing && { swing }),
  });
}
