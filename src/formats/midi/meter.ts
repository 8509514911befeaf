import { MAX_MEASURE_COUNT, type TimeSig } from '@/src/chart/model';
import { getMeasureTicks } from '@/src/chart/slot-grid';
import { uniq } from 'es-toolkit';
import {
  formatMeter,
  getMeterTicks,
  isTimeSig,
  listCoveringTimeSigs,
  type Meter,
} from '../import-meter';
import type { TimedEvent } from './events';

export interface MeasureFrame {
  timeSig: TimeSig;
  /** Position in the file. The frame is shorter than its time signature when it was padded. */
  startTick: number;
  endTick: number;
  /** Tells the user how the file's measure was rewritten, if it was. */
  warning?: string;
}

const INITIAL_METER = { tick: 0, beatCount: 4, beatUnit: 4 };

/**
 * Divides the file's timeline into measures with time signatures that a chart supports. It lists
 * one measure more than a chart holds, so that a caller can detect a file that is too long.
 */
export function listMeasureFrames(
  timeSignatures: readonly TimedEvent<'timeSignature'>[],
): MeasureFrame[] {
  const fileMeters = timeSignatures
    .map(({ tick, event }) => ({ tick, beatCount: event.numerator, beatUnit: event.denominator }))
    .filter((meter) => getMeterTicks(meter) >= 1);
  const meters = [INITIAL_METER, ...fileMeters];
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

function splitMeasure(meter: Meter, startTick: number, endTick: number): MeasureFrame[] {
  const name = formatMeter(meter);
  if (isTimeSig(name) && getMeasureTicks(name) === endTick - startTick) {
    return [{ timeSig: name, startTick, endTick }];
  }

  const timeSigs = listCoveringTimeSigs(endTick - startTick);
  const subject = isTimeSig(name) ? `An incomplete ${name} measure` : `The time signature ${name}`;
  const warning = `${subject} was written as ${uniq(timeSigs).join(' and ')}.`;
  let frameEndTick = startTick;
  return timeSigs.map((timeSig) => {
    const frameStartTick = frameEndTick;
    frameEndTick = Math.min(frameStartTick + getMeasureTicks(timeSig), endTick);
    return { timeSig, startTick: frameStartTick, endTick: frameEndTick, warning };
  });
}
