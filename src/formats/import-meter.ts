import type { TimeSig } from '@/src/chart/model';
import { getMeasureTicks, TICKS_PER_EIGHTH, TICKS_PER_WHOLE } from '@/src/chart/slot-grid';
import { TIME_SIGS } from '@/src/chart/time-signatures';
import { countBy, uniq } from 'es-toolkit';
import type { TimedRhythm } from './import-measure';
import type { WarningCollector } from './import-warnings';

/** A time signature as another format states it. A chart supports only some of them. */
export interface Meter {
  beatCount: number;
  beatUnit: number;
}

export type MeteredRhythm = TimedRhythm & { timeSig: TimeSig };

/** The time signature for a length in eighth notes. Longer measures are split after each 4/4. */
const TIME_SIG_BY_EIGHTH_COUNT: Readonly<Partial<Record<number, TimeSig>>> = {
  1: '1/4',
  2: '1/4',
  3: '3/8',
  4: '2/4',
  5: '5/8',
  6: '3/4',
  7: '7/8',
  8: '4/4',
  9: '9/8',
  10: '5/4',
  12: '6/4',
};

export function isTimeSig(name: string): name is TimeSig {
  return Object.hasOwn(TIME_SIGS, name);
}

export function formatMeter({ beatCount, beatUnit }: Meter): string {
  return `${beatCount}/${beatUnit}`;
}

export function getMeterTicks({ beatCount, beatUnit }: Meter): number {
  return Math.round((beatCount * TICKS_PER_WHOLE) / beatUnit);
}

/** Returns consecutive time signatures that last `durationTicks`, rounded up to what exists. */
export function listCoveringTimeSigs(durationTicks: number): TimeSig[] {
  const timeSigs: TimeSig[] = [];
  let remainingTicks = durationTicks;
  while (remainingTicks > 0) {
    const timeSig = TIME_SIG_BY_EIGHTH_COUNT[Math.ceil(remainingTicks / TICKS_PER_EIGHTH)] ?? '4/4';
    timeSigs.push(timeSig);
    remainingTicks -= getMeasureTicks(timeSig);
  }
  return timeSigs;
}

/** Writes one measure of `meter` as measures that a chart supports: 9/4 gives 4/4 and 5/4. */
export function splitRhythm(
  meter: Meter,
  rhythm: TimedRhythm,
  warnings: WarningCollector,
): MeteredRhythm[] {
  const name = formatMeter(meter);
  if (isTimeSig(name)) return [{ ...rhythm, timeSig: name }];

  const timeSigs = listCoveringTimeSigs(getMeterTicks(meter));
  let endTick = 0;
  const rhythms = timeSigs.map((timeSig) => {
    const startTick = endTick;
    endTick += getMeasureTicks(timeSig);
    return {
      ...rhythm,
      timeSig,
      notes: sliceEvents(rhythm.notes, startTick, endTick),
      stickings: sliceEvents(rhythm.stickings ?? [], startTick, endTick),
    };
  });
  const padding = endTick > getMeterTicks(meter) ? ', with a rest added at the end' : '';
  warnings.addMessage(
    `The time signature ${name} was written as ${uniq(timeSigs).join(' and ')}${padding}.`,
  );
  return rhythms;
}

/** Returns the most frequent of the non-empty `values`. The earliest wins a tie. */
export function findMostFrequent<Value extends PropertyKey>(values: readonly Value[]): Value {
  const counts = countBy(values, (value) => value);
  return values.reduce((best, value) => (counts[value] > counts[best] ? value : best));
}

function sliceEvents<Event extends { tick: number }>(
  events: readonly Event[],
  startTick: number,
  endTick: number,
): Event[] {
  return events
    .filter(({ tick }) => tick >= startTick && tick < endTick)
    .map((event) => ({ ...event, tick: event.tick - startTick }));
}
