import type { MeasureFrame } from '../import-meter';
import type { WarningCollector } from '../import-warnings';
import type { TimedEvent } from './events';
import { decodeMidiText } from './midi-bytes';

/** Returns a name or '' for each of `frames`. A marker names the measure at its nearest barline. */
export function listSectionNames(
  markers: readonly TimedEvent<'marker'>[],
  frames: readonly MeasureFrame[],
  warnings: WarningCollector,
): string[] {
  const names = frames.map(() => '');
  let measureIndex = 0;
  for (const { tick, event } of markers) {
    while (measureIndex < frames.length && tick > getCenterTick(frames[measureIndex])) {
      measureIndex += 1;
    }
    if (names[measureIndex] !== '') {
      warnings.addCount('section name', 'left out for lack of a measure to start');
      continue;
    }
    if (tick !== frames[measureIndex].startTick) {
      warnings.addCount('section name', 'moved to the nearest barline');
    }
    names[measureIndex] = decodeMidiText(event.text);
  }
  return names;
}

function getCenterTick({ startTick, endTick }: MeasureFrame): number {
  return (startTick + endTick) / 2;
}
