import { MAX_MEASURE_COUNT, type TimeSig } from '@/src/chart/model';
import { getMeasureTicks, TICKS_PER_EIGHTH, TICKS_PER_WHOLE } from '@/src/chart/slot-grid';
import { TIME_SIGS } from '@/src/chart/time-signatures';
import type { TimedEvent } from './events';

export interface MeasureFrame {
  timeSig: TimeSig;
  /** Position in the file. The frame is shorter than its time signature when it was padded. */
  startTick: number;
  endTick: number;
  /** Tells the user how the file's measure was rewritten, if it was. */
  warning?: string;
}

interface Meter {
  tick: number;
  event: { numerator: number; denominator: number };
}

const INITIAL_METER: Meter = { tick: 0, event: { numerator: 4, denominator: 4 } };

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

/**
 * Divides the file's timeline into measures with time signatures that a chart supports. It lists
 * one measure more than a chart holds, so that a caller can detect a file that is too long.
 */
export function listMeasureFrames(
  timeSignatures: readonly TimedEvent<'timeSignature'>[],
): MeasureFrame[] {
  const meters = [INITIAL_METER, ...timeSignatures.filter((meter) => getMeterTicks(meter) >= 1)];
  const frames: MeasureFrame[] = [];
  meters.forEach((meter, index) => {
    const meterEndTick = meters.at(index + 1)?.tick ?? Infinity;
    let startTick = meter.tick;
    while (startTick < meterEndTick && frames.length <= MAX_MEASURE_COUNT) {
      const endTick = Math.min(startTick + getMeterTicks(meter), meterEndTick);
      frames.push(...splitMeasure(meter, startTick, endTick));
      startTick = endTick;
    }
  });
  return frames;
}

function getMeterTicks({ event }: Meter): number {
  return Math.round((event.numerator * TICKS_PER_WHOLE) / event.denominator);
}

function isTimeSig(name: string): name is TimeSig {
  return name in TIME_SIGS;
}

function splitMeasure({ event }: Meter, startTick: number, endTick: number): MeasureFrame[] {
  const name = `${event.numerator}/${event.denominator}`;
  if (isTimeSig(name) && getMeasureTicks(name) === endTick - startTick) {
    return [{ timeSig: name, startTick, endTick }];
  }

  const frames: MeasureFrame[] = [];
  let tick = startTick;
  while (tick < endTick) {
    const eighthCount = Math.ceil((endTick - tick) / TICKS_PER_EIGHTH);
    const timeSig = TIME_SIG_BY_EIGHTH_COUNT[eighthCount] ?? '4/4';
    const frameEndTick = Math.min(tick + getMeasureTicks(timeSig), endTick);
    frames.push({ timeSig, startTick: tick, endTick: frameEndTick });
    tick = frameEndTick;
  }

  const subject = isTimeSig(name) ? `An incomplete ${name} measure` : `The time signature ${name}`;
  const timeSigs = new Set(frames.map(({ timeSig }) => timeSig));
  const warning = `${subject} was written as ${[...timeSigs].join(' and ')}.`;
  return frames.map((frame) => ({ ...frame, warning }));
}
