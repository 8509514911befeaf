import { MAX_MEASURE_COUNT } from '@/src/chart/model';
import { getMeterTicks, splitMeasure, type MeasureFrame } from '../import-meter';
import type { TimedEvent } from './events';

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
