import { z } from 'zod';

import { clampBpm } from '@/src/chart/edits/settings';
import { MAX_BPM, MIN_BPM } from '@/src/chart/model';

const POINTS_PER_BPM = 4;
/** The drag distance, in points, at which the tempo has changed twice as much as a linear drag. */
const DRAG_DOUBLING_DISTANCE = 100;
const MAX_TAP_COUNT = 8;
/** A longer pause than the slowest tempo's beat starts a new series of taps. */
const TAP_TIMEOUT_MS = 2200;
const MS_PER_MINUTE = 60_000;

const BPM_MESSAGE = `Enter a whole number from ${MIN_BPM} to ${MAX_BPM}.`;

/** Parses a typed tempo. */
export const bpmTextSchema = z
  .string()
  .trim()
  .regex(/^\d+$/, BPM_MESSAGE)
  .transform(Number)
  .refine((bpm) => bpm >= MIN_BPM && bpm <= MAX_BPM, BPM_MESSAGE);

interface TempoDrag {
  startAt: (bpm: number) => void;
  /** `distance` is signed. Returns undefined while the tempo stays the same. */
  moveTo: (distance: number) => { bpm: number; dragKey: symbol } | undefined;
}

export function createTempoDrag(): TempoDrag {
  let startBpm = MIN_BPM;
  let step = { bpm: startBpm, dragKey: Symbol() };
  return {
    startAt(bpm) {
      startBpm = bpm;
      step = { bpm, dragKey: Symbol() };
    },
    moveTo(distance) {
      const bpm = getDraggedBpm(startBpm, distance);
      if (bpm === step.bpm) return undefined;
      step = { ...step, bpm };
      return step;
    },
  };
}

/** A short drag sets single steps, and a long one reaches either limit. */
export function getDraggedBpm(startBpm: number, distance: number): number {
  const acceleration = 1 + Math.abs(distance) / DRAG_DOUBLING_DISTANCE;
  return clampBpm(startBpm + (distance / POINTS_PER_BPM) * acceleration);
}

/** Returns the current series of tap timestamps after a tap at `timestampMs`. */
export function appendTap(timestampsMs: readonly number[], timestampMs: number): number[] {
  const isNewSeries = timestampMs - (timestampsMs.at(-1) ?? -Infinity) > TAP_TIMEOUT_MS;
  return isNewSeries ? [timestampMs] : [...timestampsMs, timestampMs].slice(-MAX_TAP_COUNT);
}

/** Returns the mean tempo of a series of taps, or undefined for a single tap. */
export function getTappedBpm(timestampsMs: readonly number[]): number | undefined {
  const intervalCount = timestampsMs.length - 1;
  if (intervalCount < 1) return undefined;
  return clampBpm(
    (MS_PER_MINUTE * intervalCount) / (timestampsMs[intervalCount] - timestampsMs[0]),
  );
}
