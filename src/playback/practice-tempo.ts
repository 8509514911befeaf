import { MAX_BPM } from '@/src/chart/model';

export interface SpeedTrainer {
  stepBpm: number;
  /** Loop passes between two steps. */
  passCount: number;
  targetBpm: number;
}

export interface PracticeTempo {
  /** Defaults to 100. */
  speedPercent?: number;
  trainer?: SpeedTrainer;
}

/** Returns the tempo after `completedPassCount` passes. The trainer never lowers the tempo. */
export function getPracticeBpm(
  chartBpm: number,
  { speedPercent = 100, trainer }: PracticeTempo,
  completedPassCount = 0,
): number {
  const startBpm = (chartBpm * speedPercent) / 100;
  if (!trainer || trainer.targetBpm <= startBpm) return startBpm;
  const stepCount = Math.floor(completedPassCount / trainer.passCount);
  return Math.min(startBpm + stepCount * trainer.stepBpm, trainer.targetBpm);
}

const DEFAULT_INCREASE_BPM = 20;

/** Aims for the chart's tempo when practice starts below it, and otherwise for a little more. */
export function createDefaultTrainer(chartBpm: number, startBpm: number): SpeedTrainer {
  const targetBpm =
    startBpm < chartBpm ? chartBpm : Math.min(startBpm + DEFAULT_INCREASE_BPM, MAX_BPM);
  return { stepBpm: 5, passCount: 2, targetBpm };
}
