import type { TimeSig } from '@/src/chart/model';
import { getMeasureTicks, TICKS_PER_EIGHTH, TICKS_PER_WHOLE } from '@/src/chart/slot-grid';
import { TIME_SIGS } from '@/src/chart/time-signatures';
import { countBy, sumBy } from 'es-toolkit';
import type { TimedRhythm } from './import-measure';
import type { WarningCollector } from './import-warnings';

/** A time signature as another format states it. A chart supports only some of them. */
export interface Meter {
  beatCount: number;
  beatUnit: number;
}

export type MeteredRhythm = TimedRhythm & { timeSig: TimeSig };

/** A time range of the source that becomes one measure of the chart. */
export interface MeasureFrame {
  timeSig: TimeSig;
  startTick: number;
  /** The range is shorter than `timeSig` when the measure ends with an added rest. */
  endTick: number;
  /** Tells the user how the source's measure was rewritten, if it was. */
  warning?: string;
}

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

export function formatMeter({ beatCount, beatUnit }: Meter): string {
  return `${beatCount}/${beatUnit}`;
}

export function getMeterTicks({ beatCount, beatUnit }: Meter): number {
  return Math.round((beatCount * TICKS_PER_WHOLE) / beatUnit);
}

/**
 * Divides one measure of `meter` into measures that a chart supports: 9/4 gives 4/4 and 5/4.
 * `endTick` may cut the measure short.
 */
export function splitMeasure(meter: Meter, startTick: number, endTick: number): MeasureFrame[] {
  const name = formatMeter(meter);
  const durationTicks = endTick - startTick;
  if (isTimeSig(name) && getMeasureTicks(name) === durationTicks) {
    return [{ timeSig: name, startTick, endTick }];
  }

  const timeSigs = listCoveringTimeSigs(durationTicks);
  const subject = isTimeSig(name) ? `An incomplete ${name} measure` : `The time signature ${name}`;
  const padding =
    sumBy(timeSigs, getMeasureTicks) > durationTicks ? ', with a rest added at the end' : '';
  const warning = `${subject} was written as ${describeTimeSigs(timeSigs)}${padding}.`;
  let frameEndTick = startTick;
  return timeSigs.map((timeSig) => {
    const frameStartTick = frameEndTick;
    frameEndTick = Math.min(frameStartTick + getMeasureTicks(timeSig), endTick);
    return { timeSig, startTick: frameStartTick, endTick: frameEndTick, warning };
  });
}

/** Distributes `rhythm`, one measure of `meter`, over the measures that `splitMeasure` gives. */
export function splitRhythm(
  meter: Meter,
  rhythm: TimedRhythm,
  warnings: WarningCollector,
): MeteredRhythm[] {
  return splitMeasure(meter, 0, getMeterTicks(meter)).map(
    ({ timeSig, startTick, endTick, warning }) => {
      if (warning) warnings.addMessage(warning);
      return {
        ...rhythm,
        timeSig,
        notes: sliceEvents(rhythm.notes, startTick, endTick),
        stickings: sliceEvents(rhythm.stickings ?? [], startTick, endTick),
      };
    },
  );
}

/** Returns the most frequent of the non-empty `values`. The earliest wins a tie. */
export function findMostFrequent<Value extends PropertyKey>(values: readonly Value[]): Value {
  const counts = countBy(values, (value) => value);
  return values.reduce((best, value) => (counts[value] > counts[best] ? value : best));
}

function isTimeSig(name: string): name is TimeSig {
  return Object.hasOwn(TIME_SIGS, name);
}

/** Returns consecutive time signatures that last `durationTicks`, rounded up to what exists. */
function listCoveringTimeSigs(durationTicks: number): TimeSig[] {
  const timeSigs: TimeSig[] = [];
  let remainingTicks = durationTicks;
  while (remainingTicks > 0) {
    const timeSig = TIME_SIG_BY_EIGHTH_COUNT[Math.ceil(remainingTicks / TICKS_PER_EIGHTH)] ?? '4/4';
    timeSigs.push(timeSig);
    remainingTicks -= getMeasureTicks(timeSig);
  }
  return timeSigs;
}

/** Returns text such as "2 measures of 4/4 and 3/4". */
function describeTimeSigs(timeSigs: readonly TimeSig[]): string {
  return Object.entries(countBy(timeSigs, (timeSig) => timeSig))
    .map(([timeSig, count]) => (count === 1 ? timeSig : `${count} measures of ${timeSig}`))
    .join(' and ');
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
