import { setMeasurePatterns } from '@/src/chart/edits/grid';
import { createEmptyMeasure } from '@/src/chart/measures';
import type { ChartContent } from '@/src/chart/model';

import { parsePatternMeasures, type Pattern } from './pattern';

type Tempo = Pick<ChartContent, 'timeSig' | 'bpm' | 'swing'>;

/** Returns a chart that holds only `pattern`. With `tempo` it sounds as it would in that chart. */
export function createPreviewChart(
  pattern: Pattern,
  { timeSig, bpm, swing }: Tempo = { timeSig: pattern.timeSig, bpm: 100 },
): ChartContent {
  const { name: title, subdivision } = pattern;
  const measureOrder = pattern.measures.map((_, index) => String(index));
  const emptyChart: ChartContent = {
    title,
    timeSig,
    bpm,
    ...(swing && { swing }),
    defaultSubdivision: subdivision,
    measureOrder,
    measures: Object.fromEntries(
      measureOrder.map((id) => [id, createEmptyMeasure(id, subdivision)]),
    ),
    hairpins: [],
  };
  return setMeasurePatterns(emptyChart, 0, parsePatternMeasures(pattern));
}
