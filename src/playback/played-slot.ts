import { range } from 'es-toolkit';

import { getMeasureAt } from '@/src/chart/measures';
import type { ChartContent, Measure, Piece, TimeSig } from '@/src/chart/model';
import { getBeatTicks, getMeasureGrid, type SlotGrid } from '@/src/chart/slot-grid';
import { getMeasureTimeSig } from '@/src/chart/time-signatures';
import { spellMeasure } from '@/src/engraving/rhythm';

import { getHairpinFactor } from './hairpin-factor';
import type { RepeatPasses } from './measure-order';
import { listNoteHits, VELOCITIES, type Hit } from './note-hits';
import { applySwing, getSecondsPerTick, getSlotSwing } from './timing';

export interface Click {
  timeSeconds: number;
  isAccented: boolean;
}

interface PlaybackPosition {
  /** Written ticks from the start of the measure. */
  tick: number;
  timeSeconds: number;
  /** Completed loop passes. */
  passIndex: number;
  /** Completed measures, without the count-in. */
  playedMeasureCount: number;
  repeatPasses: RepeatPasses;
}

export interface SlotStart extends PlaybackPosition {
  lastHitSeconds: Readonly<Partial<Record<Piece, number>>>;
}

/** One slot of the grid, with or without notes, or one beat of the count-in. */
export interface PlayedSlot extends PlaybackPosition {
  measureIndex: number;
  slot: number;
  timeSig: TimeSig;
  bpm: number;
  /** As written. */
  durationTicks: number;
  /** After swing. */
  durationSeconds: number;
  /** Grace hits precede the slot, and the second hit of a diddle can follow it. */
  hits: Hit[];
  /** The metronome's beats within the slot. */
  clicks: Click[];
  /** Counted from 1, and present only during the count-in. */
  countInBeat?: number;
}

/**
 * Builds the slot that contains `start.tick`. After an edit has changed the grid, that tick can lie
 * inside a slot; the result is then the silent remainder of it, which keeps the beat steady.
 */
export function buildSlot(
  content: ChartContent,
  measureIndex: number,
  { tick, timeSeconds, passIndex, playedMeasureCount, repeatPasses, lastHitSeconds }: SlotStart,
  bpm: number,
): PlayedSlot {
  const measure = getMeasureAt(content, measureIndex);
  const grid = getMeasureGrid(content, measure);
  const slot = grid.slots.findLastIndex((candidate) => candidate.tick <= tick);
  const gridSlot = grid.slots[slot];
  const endTick = gridSlot.tick + gridSlot.durationTicks;

  const swing = getSlotSwing(content.swing, grid.timeSig, gridSlot);
  const secondsPerTick = getSecondsPerTick(content.timeSig, bpm);
  const getSecondsUntil = (laterTick: number): number =>
    (applySwing(laterTick, swing) - applySwing(tick, swing)) * secondsPerTick;

  const notes = gridSlot.tick === tick ? measure.notes.filter((note) => note.slot === slot) : [];
  const hits = notes.flatMap(({ piece, articulation }) =>
    listNoteHits(piece, articulation, {
      timeSeconds,
      gapSeconds: timeSeconds - (lastHitSeconds[piece] ?? -Infinity),
      hairpinFactor: getHairpinFactor(content, measure.id, slot),
      getValueSeconds: () => getSecondsUntil(getWrittenEndTick(measure, grid, tick)),
    }),
  );

  const beatTicks = getBeatTicks(grid.timeSig);
  const clicks = range(Math.ceil(tick / beatTicks) * beatTicks, endTick, beatTicks).map(
    (beatTick) => ({
      timeSeconds: timeSeconds + getSecondsUntil(beatTick),
      isAccented: beatTick === 0,
    }),
  );

  return {
    measureIndex,
    slot,
    tick,
    timeSeconds,
    passIndex,
    playedMeasureCount,
    repeatPasses,
    timeSig: grid.timeSig,
    bpm,
    durationTicks: endTick - tick,
    durationSeconds: getSecondsUntil(endTick),
    hits,
    clicks,
  };
}

/** Builds one beat of a count-in bar in the time signature of the measure at `measureIndex`. */
export function buildCountInSlot(
  content: ChartContent,
  measureIndex: number,
  { tick, timeSeconds, repeatPasses }: SlotStart,
  bpm: number,
): PlayedSlot {
  const timeSig = getMeasureTimeSig(content, getMeasureAt(content, measureIndex));
  const durationTicks = getBeatTicks(timeSig);
  const velocity = VELOCITIES.normal;
  return {
    measureIndex,
    slot: 0,
    tick,
    timeSeconds,
    passIndex: 0,
    playedMeasureCount: 0,
    repeatPasses,
    timeSig,
    bpm,
    durationTicks,
    durationSeconds: durationTicks * getSecondsPerTick(content.timeSig, bpm),
    hits: [{ timeSeconds, piece: 'hhClosed', articulation: 'normal', velocity, isGrace: false }],
    clicks: [{ timeSeconds, isAccented: tick === 0 }],
    countInBeat: Math.floor(tick / durationTicks) + 1,
  };
}

/** Returns where the written value of the note at `tick` ends. */
function getWrittenEndTick(measure: Measure, grid: SlotGrid, tick: number): number {
  return spellMeasure(measure, grid).find((event) => event.tick > tick)?.tick ?? grid.durationTicks;
}
