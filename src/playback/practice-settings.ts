import { z } from 'zod';

import { PIECE_ORDER } from '@/src/chart/kit';
import { createRange, type MeasureRange } from '@/src/chart/measure-range';
import { MAX_BPM, MIN_BPM, type ChartContent } from '@/src/chart/model';

import type { LiveOptions } from './scheduler';

export const PRACTICE_LIMITS = {
  speedPercent: { min: 25, max: 150 },
  stepBpm: { min: 1, max: 20 },
  passCount: { min: 1, max: 16 },
  targetBpm: { min: MIN_BPM, max: MAX_BPM },
  gapMeasureCount: { min: 1, max: 16 },
} as const;

function createLimitedSchema(name: keyof typeof PRACTICE_LIMITS): z.ZodInt {
  return z.int().min(PRACTICE_LIMITS[name].min).max(PRACTICE_LIMITS[name].max);
}

export const practiceSettingsSchema = z.object({
  /** Applies to its own chart only, and follows its measures through edits. */
  loopAnchors: z
    .object({ chartId: z.string(), startMeasureId: z.string(), endMeasureId: z.string() })
    .nullable()
    .catch(null),
  speedPercent: createLimitedSchema('speedPercent').catch(100),
  trainer: z
    .object({
      stepBpm: createLimitedSchema('stepBpm'),
      passCount: createLimitedSchema('passCount'),
      targetBpm: createLimitedSchema('targetBpm'),
    })
    .nullable()
    .catch(null),
  hasMetronome: z.boolean().catch(false),
  mutedPieces: z.array(z.enum(PIECE_ORDER)).catch([]),
  gap: z
    .object({
      playMeasureCount: createLimitedSchema('gapMeasureCount'),
      restMeasureCount: createLimitedSchema('gapMeasureCount'),
    })
    .nullable()
    .catch(null),
});

export type PracticeSettings = z.infer<typeof practiceSettingsSchema>;
type LoopAnchors = PracticeSettings['loopAnchors'];

export const DEFAULT_PRACTICE_SETTINGS: PracticeSettings = practiceSettingsSchema.parse({});

interface OpenChart {
  chartId: string;
  content: ChartContent;
}

export function createLoopAnchors(
  { chartId, content }: OpenChart,
  range: MeasureRange,
): LoopAnchors {
  return {
    chartId,
    startMeasureId: content.measureOrder[range.startIndex],
    endMeasureId: content.measureOrder[range.endIndex],
  };
}

/** Returns undefined for the anchors of another chart, and once either measure is deleted. */
export function resolveLoopRange(
  { chartId, content }: OpenChart,
  anchors: LoopAnchors,
): MeasureRange | undefined {
  if (anchors?.chartId !== chartId) return undefined;
  const range = createRange(
    content.measureOrder.indexOf(anchors.startMeasureId),
    content.measureOrder.indexOf(anchors.endMeasureId),
  );
  return range.startIndex === -1 ? undefined : range;
}

export function getPracticeOptions(
  chart: OpenChart,
  { loopAnchors, trainer, gap, ...settings }: PracticeSettings,
): Omit<LiveOptions, 'loop' | 'soundMode'> {
  return {
    ...settings,
    loopRange: resolveLoopRange(chart, loopAnchors),
    trainer: trainer ?? undefined,
    gap: gap ?? undefined,
  };
}
