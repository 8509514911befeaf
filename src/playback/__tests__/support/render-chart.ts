import { round } from 'es-toolkit';

import type { ChartContent } from '@/src/chart/model';
import { createOfflineAudio, decodeSample, SAMPLE_RATE } from '@/test/offline-audio';

import { createPlayer } from '../../player';
import { START_DELAY_SECONDS, type LiveOptions } from '../../scheduler';

// In every function, time 0 is the first count-in click or the first slot.

interface RenderOptions extends Partial<LiveOptions> {
  startMeasureIndex?: number;
  countInBars?: number;
  stopSeconds?: number;
  /** Blocks the thread for this long before every timer. */
  stallMs?: number;
}

type ExpectedHit = readonly [sampleName: string, gain: number, timeSeconds: number];

const MIN_ONSET_LEVEL = 0.01;
/** An onset exceeds the level of the sounds before it by this factor. */
const ONSET_RATIO = 2;
const ATTACK_FRAME_COUNT = 0.02 * SAMPLE_RATE;
const ENVELOPE_DELAY_FRAME_COUNT = Math.round(0.002 * SAMPLE_RATE);
const ENVELOPE_DECAY_PER_FRAME = Math.exp(-1 / (0.03 * SAMPLE_RATE));

/** Plays `content` through the real player, scheduler and sampler. */
export async function renderChart(
  content: ChartContent,
  durationSeconds: number,
  {
    startMeasureIndex = 0,
    countInBars = 0,
    stopSeconds = durationSeconds,
    stallMs = 0,
    ...options
  }: RenderOptions = {},
) {
  jest.useFakeTimers();
  const audio = createOfflineAudio(START_DELAY_SECONDS + durationSeconds);
  const player = createPlayer(audio);
  await player.play('chart', {
    startMeasureIndex,
    countInBars,
    getContent: () => content,
    getOptions: () => ({ loop: false, ...options }),
  });
  while (audio.getContext().currentTime < START_DELAY_SECONDS + stopSeconds) {
    jest.setSystemTime(Date.now() + stallMs);
    jest.advanceTimersToNextTimer();
  }
  player.stop();
  jest.useRealTimers();
  return { frames: await audio.renderFrames(), maxLiveSourceCount: audio.getMaxLiveSourceCount() };
}

export function sliceFrames(frames: Float32Array, startSeconds: number, endSeconds = Infinity) {
  const getFrameIndex = (seconds: number) =>
    Math.round((START_DELAY_SECONDS + seconds) * SAMPLE_RATE);
  return frames.subarray(getFrameIndex(startSeconds), getFrameIndex(endSeconds));
}

export function getPeak(frames: Float32Array): number {
  return frames.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
}

/** Expects exactly these onsets in the audio, each within 1 ms. */
export function expectOnsets(frames: Float32Array, expectedTimesMs: readonly number[]): void {
  const matchedTimesMs = detectOnsetsMs(frames).map(
    (timeMs) => expectedTimesMs.find((expectedMs) => Math.abs(timeMs - expectedMs) < 1) ?? timeMs,
  );
  expect(matchedTimesMs).toEqual(expectedTimesMs);
}

/** Expects silence to remain after subtracting each sample at its gain and time. */
export async function expectMix(frames: Float32Array, expectedHits: readonly ExpectedHit[]) {
  const residual = frames.slice();
  for (const [sampleName, gain, timeSeconds] of expectedHits) {
    const target = sliceFrames(residual, timeSeconds);
    const sample = await decodeSample(sampleName);
    sample.getChannelData(0).forEach((value, index) => (target[index] -= gain * value));
  }
  expect(round(getPeak(residual), 3)).toBe(0);
}

function detectOnsetsMs(frames: Float32Array): number[] {
  const envelope = new Float32Array(frames.length);
  const onsetIndexes: number[] = [];
  frames.forEach((value, index) => {
    const level = Math.abs(value);
    envelope[index] = Math.max(level, (envelope[index - 1] ?? 0) * ENVELOPE_DECAY_PER_FRAME);
    const earlierLevel = envelope[index - ENVELOPE_DELAY_FRAME_COUNT] ?? 0;
    if (level < Math.max(MIN_ONSET_LEVEL, ONSET_RATIO * earlierLevel)) return;
    if (index - (onsetIndexes.at(-1) ?? -Infinity) > ATTACK_FRAME_COUNT) onsetIndexes.push(index);
  });
  return onsetIndexes.map((index) => (index / SAMPLE_RATE - START_DELAY_SECONDS) * 1000);
}
