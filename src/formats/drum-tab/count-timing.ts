import { TICKS_PER_QUARTER } from '@/src/chart/slot-grid';
import { range, sum } from 'es-toolkit';
import { getMeterTicks, type Meter } from '../import-meter';
import { listCountGroups } from './count-line';

const AND_SYLLABLE = /[+&]/;

/** Places the columns of one measure in time. */
export interface MeasureTiming {
  meter: Meter;
  columnTicks: number[];
  isTripletFeel: boolean;
}

/** Returns the timing of each measure that `countText` counts in a bar of `barWidth` columns. */
export function readCountTimings(
  countText: string,
  barWidth: number,
  statedMeter: Meter,
): MeasureTiming[] {
  return listCountGroups(countText).map(({ startColumn, beats }, index, groups) => {
    const width = (groups.at(index + 1)?.startColumn ?? barWidth) - startColumn;
    return readGroupTiming(beats, width, statedMeter);
  });
}

export function spreadTicks(startTick: number, durationTicks: number, count: number): number[] {
  return range(count).map((index) => startTick + Math.round((index * durationTicks) / count));
}

function readGroupTiming(
  beats: readonly string[],
  width: number,
  statedMeter: Meter,
): MeasureTiming {
  const fullBeats = beats.slice(0, -1);
  const previousBeat = fullBeats.at(-1) ?? '';
  const lastBeat = beats[beats.length - 1].trimEnd();
  const remainingWidth = width - sum(fullBeats.map((beat) => beat.length));

  // "1e+a2e+a3e+a4e" is 7/8.
  if (remainingWidth * 2 === previousBeat.length && !AND_SYLLABLE.test(lastBeat)) {
    const columnTicks = listColumnTicks([...fullBeats, previousBeat], TICKS_PER_QUARTER);
    const meter = { beatCount: beats.length * 2 - 1, beatUnit: 8 };
    return { meter, columnTicks: columnTicks.slice(0, width), isTripletFeel: false };
  }

  const paddedBeats = [...fullBeats, padLastBeat(lastBeat, previousBeat)];
  const meter = inferMeter(paddedBeats, statedMeter);
  return {
    meter,
    columnTicks: listColumnTicks(paddedBeats, getMeterTicks(meter) / beats.length),
    isTripletFeel: paddedBeats.every((beat) => beat.length % 3 === 0),
  };
}

/** A count line loses the spaces after its last syllable. */
function padLastBeat(lastBeat: string, previousBeat: string): string {
  const syllables = lastBeat.replace(/\d/g, '');
  if (syllables === '' || syllables === previousBeat.trimEnd().replace(/\d/g, '')) {
    return lastBeat.padEnd(previousBeat.length);
  }
  return lastBeat.length > 2 && AND_SYLLABLE.test(lastBeat.slice(-1)) ? `${lastBeat} ` : lastBeat;
}

function inferMeter(beats: readonly string[], statedMeter: Meter): Meter {
  const beatCount = beats.length;
  const beatWidth = beats[0].length;
  // Threes count the dotted quarters of a compound meter: "1&a2&a" is one measure of 6/8.
  const countsDottedQuarters = statedMeter.beatUnit === 8 && beatWidth % 3 === 0;
  if (statedMeter.beatCount === beatCount * (countsDottedQuarters ? 3 : 1)) return statedMeter;

  const countsEighths = beatCount > 5 ? beatWidth <= 2 : beatCount === 5 && beatWidth === 1;
  return { beatCount, beatUnit: countsEighths ? 8 : 4 };
}

function listColumnTicks(beats: readonly string[], beatTicks: number): number[] {
  return beats.flatMap((beat, beatIndex) => {
    const startTick = beatIndex * beatTicks;
    const andColumn = beat.search(AND_SYLLABLE);
    // "4tl+a" is a sixteenth triplet and two sixteenths.
    const hasUnequalHalves = andColumn >= 2 && beat.length > 3 && beat.length % 2 === 1;
    if (!hasUnequalHalves) return spreadTicks(startTick, beatTicks, beat.length);

    const halfTicks = beatTicks / 2;
    return [
      ...spreadTicks(startTick, halfTicks, andColumn),
      ...spreadTicks(startTick + halfTicks, halfTicks, beat.length - andColumn),
    ];
  });
}
