import type { ChartContent, HairpinType } from '@/src/chart/model';
import { getMeasureGrid, getMeasureTicks } from '@/src/chart/slot-grid';
import { getMeasureTimeSig } from '@/src/chart/time-signatures';

import { cacheByContent } from './content-cache';

const FACTOR_RANGES: Readonly<Record<HairpinType, readonly [start: number, end: number]>> = {
  cresc: [0.7, 1.3],
  dim: [1.3, 0.7],
};

/** Written ticks from the start of the chart, by measure id. */
const getMeasureStartTicks = cacheByContent((content) => {
  const startTicks: Record<string, number> = {};
  let tick = 0;
  for (const measureId of content.measureOrder) {
    startTicks[measureId] = tick;
    tick += getMeasureTicks(getMeasureTimeSig(content, content.measures[measureId]));
  }
  return startTicks;
});

const getHairpinSpans = cacheByContent((content) =>
  content.hairpins.map((hairpin) => ({
    type: hairpin.type,
    startTick: getChartTick(content, hairpin.startMeasureId, hairpin.startSlot),
    endTick: getChartTick(content, hairpin.endMeasureId, hairpin.endSlot),
  })),
);

/** Returns the velocity factor of a slot: linear in written time under a hairpin, otherwise 1. */
export function getHairpinFactor(content: ChartContent, measureId: string, slot: number): number {
  if (content.hairpins.length === 0) return 1;
  const tick = getChartTick(content, measureId, slot);
  const span = getHairpinSpans(content).find(
    ({ startTick, endTick }) => startTick <= tick && tick <= endTick,
  );
  if (!span) return 1;
  const [startFactor, endFactor] = FACTOR_RANGES[span.type];
  const progress = (tick - span.startTick) / (span.endTick - span.startTick);
  return startFactor + (endFactor - startFactor) * progress;
}

function getChartTick(content: ChartContent, measureId: string, slot: number): number {
  const grid = getMeasureGrid(content, content.measures[measureId]);
  return getMeasureStartTicks(content)[measureId] + grid.slots[slot].tick;
}
