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
