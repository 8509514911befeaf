/** Finds the one feel that explains a whole performance: pulse, swing, offset and tightness. */
import type { Swing } from '@/src/chart/model';
import { TICKS_PER_WHOLE } from '@/src/chart/slot-grid';
import { clamp, median, sumBy } from 'es-toolkit';
import {
  createQuantizer,
  isOnGrid,
  SHUFFLE_TICK,
  type Beat,
  type Feel,
  type QuantizedBeat,
} from './quantize';

type Pulse = Pick<Feel, 'isTriplet' | 'isFine' | 'swing' | 'shuffleDelayTicks'>;

const PLAIN_PULSES: readonly Pulse[] = [{ isTriplet: false }, { isTriplet: true }];
const SWUNG_PULSES: readonly Pulse[] = [
  { isTriplet: false, swing: { subdivision: 16, percent: 25 } },
  { isTriplet: false, swing: { subdivision: 8, percent: 15 } },
  { isTriplet: true, shuffleDelayTicks: 0 },
];

/** Less swing is heard as straight. Eighths that reach their maximum are written as a shuffle. */
const MIN_SWING_PERCENT = 10;
const MAX_SWING_PERCENTS = { 8: 25, 16: 36 };
const SWING_COST = 8;
/** A shuffle is written as triplets also when it is played lighter or harder than 2:1. */
const MAX_SHUFFLE_DELAY_TICKS = 30;
const UNEVEN_SHUFFLE_COST = 3;
const FINE_FEEL_COST = 15;
/** A fine grid is close to any stroke, so it is evidence only when the playing is this exact. */
const MAX_FINE_SPREAD_TICKS = 14;

/** Just under a thirty-second, so that an offset never explains a written rhythm. */
const MAX_OFFSET_TICKS = 55;
/** Each pulse is fitted from these offsets, because the fit finds only the nearest optimum. */
const INITIAL_OFFSETS_TICKS = [0, -35, 35];
const FIT_ITERATION_COUNT = 3;
/** The fit reads a sample of evenly spaced beats, so its time is bounded. */
const MAX_SAMPLE_BEAT_COUNT = 127;
const MAX_SAMPLE_STROKES_PER_BEAT = 24;

/** Typical values for a drummer who plays to a click. They dominate in a short performance. */
const TYPICAL_OFFSET_SECONDS = 0.02;
const TYPICAL_SPREAD_SECONDS = 0.015;
const TYPICAL_SPREAD_WEIGHT = 4;
/** The scale of the timing error distribution, divided by its median absolute value. */
const SPREAD_PER_MEDIAN_ERROR = 1.35;

/** A file with this share of strokes exactly on a grid was programmed, and is read literally. */
const MIN_PROGRAMMED_RATIO = 0.9;
const PROGRAMMED_SPREAD_TICKS = 0.001;

export function isProgrammed(beats: readonly Beat[]): boolean {
  const gridMatches = beats.flatMap((beat) =>
    beat.strokes.filter((stroke) => !stroke.parent).map((stroke) => isOnGrid(stroke, beat)),
  );
  return sumBy(gridMatches, Number) >= MIN_PROGRAMMED_RATIO * gridMatches.length;
}

export function findProgrammedFeel(beats: readonly Beat[]): Feel {
  const sample = sampleBeats(beats);
  return findCheapestFeel(
    PLAIN_PULSES.map((pulse) => ({
      ...pulse,
      offsetTicks: 0,
      spreadTicks: PROGRAMMED_SPREAD_TICKS,
    })),
    (feel) => sumBeatCosts(sample, feel),
  );
}

export function findPlayedFeel(beats: readonly Beat[], ticksPerSecond: number): Feel {
  const sample = sampleBeats(beats);
  const spreadTicks = TYPICAL_SPREAD_SECONDS * ticksPerSecond;
  const typicalOffsetTicks = TYPICAL_OFFSET_SECONDS * ticksPerSecond;
  const fitPulse = (pulse: Pulse, offsetTicks: number): Feel =>
    fitFeel(sample, { ...pulse, offsetTicks, spreadTicks });
  const usualFeels = [...PLAIN_PULSES, ...SWUNG_PULSES].flatMap((pulse) =>
    INITIAL_OFFSETS_TICKS.map((offsetTicks) => fitPulse(pulse, offsetTicks)),
  );
  const fineFeels = PLAIN_PULSES.map((pulse) => fitPulse({ ...pulse, isFine: true }, 0));
  return findCheapestFeel(
    [...usualFeels, ...fineFeels],
    (feel) =>
      sumBeatCosts(sample, feel) +
      (feel.offsetTicks / typicalOffsetTicks) ** 2 / 2 +
      getPulseCost(feel),
  );
}

function getPulseCost({ isFine, swing, shuffleDelayTicks, spreadTicks }: Feel): number {
  if (isFine) return spreadTicks <= MAX_FINE_SPREAD_TICKS ? FINE_FEEL_COST : Infinity;
  if (!swing) return shuffleDelayTicks === undefined ? 0 : UNEVEN_SHUFFLE_COST;
  const isShuffle = swing.subdivision === 8 && swing.percent === MAX_SWING_PERCENTS[8];
  return isShuffle ? Infinity : SWING_COST;
}

function sampleBeats(beats: readonly Beat[]): Beat[] {
  const length = Math.min(beats.length, MAX_SAMPLE_BEAT_COUNT);
  return Array.from({ length }, (_, index) => {
    const beat = beats[Math.floor((index * beats.length) / length)];
    return { ...beat, strokes: beat.strokes.slice(0, MAX_SAMPLE_STROKES_PER_BEAT) };
  });
}

function sumBeatCosts(beats: readonly Beat[], feel: Feel): number {
  return sumBy(beats.map(createQuantizer(feel)), ({ cost }) => cost);
}

/** The first of `feels` wins a tie. */
function findCheapestFeel(feels: readonly Feel[], getCost: (feel: Feel) => number): Feel {
  const costs = feels.map(getCost);
  return feels[costs.indexOf(Math.min(...costs))];
}

/** Alternates between quantizing with the current estimates and estimating from the errors. */
function fitFeel(beats: readonly Beat[], initialFeel: Feel): Feel {
  let feel = initialFeel;
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration++) {
    feel = refineFeel(beats, feel, initialFeel.spreadTicks);
  }
  return feel;
}

function refineFeel(beats: readonly Beat[], feel: Feel, typicalSpreadTicks: number): Feel {
  const { plainErrors, swungErrors } = listErrors(beats.map(createQuantizer(feel)), feel);
  const plainBias = getMedianOrZero(plainErrors);
  const swungBias = getMedianOrZero(swungErrors);
  const delayTicks = swungBias - plainBias;
  const absoluteErrors = [
    ...plainErrors.map((error) => Math.abs(error - plainBias)),
    ...swungErrors.map((error) => Math.abs(error - swungBias)),
  ];
  const measuredSpreadTicks = getMedianOrZero(absoluteErrors) * SPREAD_PER_MEDIAN_ERROR;

  return {
    ...feel,
    swing: feel.swing && adjustSwing(feel.swing, delayTicks),
    shuffleDelayTicks:
      feel.shuffleDelayTicks === undefined
        ? undefined
        : limitMagnitude(feel.shuffleDelayTicks + delayTicks, MAX_SHUFFLE_DELAY_TICKS),
    offsetTicks: limitMagnitude(feel.offsetTicks + plainBias, MAX_OFFSET_TICKS),
    spreadTicks:
      (measuredSpreadTicks * absoluteErrors.length + typicalSpreadTicks * TYPICAL_SPREAD_WEIGHT) /
      (absoluteErrors.length + TYPICAL_SPREAD_WEIGHT),
  };
}

/** Separates the timing errors of the second notes of swung or shuffled pairs from all others. */
function listErrors(
  quantizedBeats: readonly QuantizedBeat[],
  { swing, shuffleDelayTicks }: Pulse,
): { plainErrors: number[]; swungErrors: number[] } {
  const plainErrors: number[] = [];
  const swungErrors: number[] = [];
  for (const { isTriplet, strokes } of quantizedBeats) {
    for (const { beatTick, errorTicks } of strokes) {
      const isSwung = isTriplet
        ? shuffleDelayTicks !== undefined && beatTick === SHUFFLE_TICK
        : swing && (beatTick / getNoteTicks(swing)) % 2 === 1;
      (isSwung ? swungErrors : plainErrors).push(errorTicks);
    }
  }
  return { plainErrors, swungErrors };
}

function adjustSwing(swing: Swing, delayTicks: number): Swing {
  const { subdivision } = swing;
  const percent = Math.round(swing.percent + (100 * delayTicks) / getNoteTicks(swing));
  return {
    subdivision,
    percent: clamp(percent, MIN_SWING_PERCENT, MAX_SWING_PERCENTS[subdivision]),
  };
}

function getNoteTicks(swing: Swing): number {
  return TICKS_PER_WHOLE / swing.subdivision;
}

function getMedianOrZero(values: readonly number[]): number {
  return values.length > 0 ? median(values) : 0;
}

function limitMagnitude(value: number, maxMagnitude: number): number {
  return clamp(value, -maxMagnitude, maxMagnitude);
}
