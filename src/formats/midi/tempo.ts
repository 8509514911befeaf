import { maxBy, uniqBy } from 'es-toolkit';
import type { MidiSetTempoEvent } from 'midi-file';
import type { WarningCollector } from '../import-warnings';

export const MICROSECONDS_PER_SECOND = 1_000_000;
const MICROSECONDS_PER_MINUTE = 60 * MICROSECONDS_PER_SECOND;
/** 120 quarter notes per minute, which applies until a file's first tempo event. */
export const DEFAULT_MICROSECONDS_PER_QUARTER = 500_000;

interface TempoChange {
  tick: number;
  event: Pick<MidiSetTempoEvent, 'microsecondsPerBeat'>;
}

const INITIAL_TEMPO: TempoChange = {
  tick: 0,
  event: { microsecondsPerBeat: DEFAULT_MICROSECONDS_PER_QUARTER },
};

/**
 * Returns the tempo, in microseconds per quarter note, that covers the most ticks from `firstTick`
 * to `lastTick` inclusive. Warns when others apply too, since a chart has one tempo.
 */
export function findMainTempo(
  tempos: readonly TempoChange[],
  firstTick: number,
  lastTick: number,
  warnings: WarningCollector,
): number {
  const changes = [INITIAL_TEMPO, ...tempos.filter(({ event }) => event.microsecondsPerBeat > 0)];
  const tickCounts = new Map<number, number>();
  changes.forEach(({ tick, event: { microsecondsPerBeat: tempo } }, index) => {
    const endTick = Math.min(changes.at(index + 1)?.tick ?? Infinity, lastTick + 1);
    const tickCount = endTick - Math.max(tick, firstTick);
    if (tickCount > 0) tickCounts.set(tempo, (tickCounts.get(tempo) ?? 0) + tickCount);
  });

  const usedTempos = [...tickCounts.keys()];
  if (uniqBy(usedTempos, (tempo) => Math.round(MICROSECONDS_PER_MINUTE / tempo)).length > 1) {
    warnings.addMessage(
      'The tempo changes in this file. The chart has the one that lasts longest.',
    );
  }
  return (
    maxBy(usedTempos, (tempo) => tickCounts.get(tempo) ?? 0) ?? DEFAULT_MICROSECONDS_PER_QUARTER
  );
}
