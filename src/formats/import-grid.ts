import type { Subdivision, TimeSig, Tuplet } from '@/src/chart/model';
import { getBeatTicks, TICKS_PER_QUARTER, TICKS_PER_WHOLE } from '@/src/chart/slot-grid';
import { SUBDIVISIONS } from '@/src/chart/subdivisions';
import { TIME_SIGS } from '@/src/chart/time-signatures';
import { range, sumBy } from 'es-toolkit';

const FINEST_SUBDIVISION = 32;
const THIRTY_SECOND_TICKS = TICKS_PER_WHOLE / FINEST_SUBDIVISION;
const EIGHTH_TRIPLET_TICKS = TICKS_PER_QUARTER / 3;
const SIXTEENTH_TRIPLET_TICKS = TICKS_PER_QUARTER / 6;

interface FittedGrid {
  subdivision: Subdivision;
  tuplets: Tuplet[];
}

/**
 * Returns the coarsest grid that has a slot at each of `ticks`, or else the closest grid.
 * `isTripletFeel` decides the beats that have no onset after their first tick.
 */
export function fitGrid(
  timeSig: TimeSig,
  ticks: readonly number[],
  isTripletFeel: boolean,
): FittedGrid {
  const { beatCount, beatUnit } = TIME_SIGS[timeSig];
  const beatTicks = getBeatTicks(timeSig);
  const tuplets: Tuplet[] = [];
  const straightTicks: number[] = [];

  for (const beatIndex of range(beatCount)) {
    const onsets = ticks.filter((tick) => Math.floor(tick / beatTicks) === beatIndex);
    const slotCount = beatUnit === 4 ? findTupletSlotCount(onsets, isTripletFeel) : undefined;
    if (slotCount) tuplets.push({ beatIndex, slotCount });
    else straightTicks.push(...onsets);
  }

  const subdivision = SUBDIVISIONS.find(
    (candidate) =>
      candidate >= beatUnit && sumRoundingError(straightTicks, TICKS_PER_WHOLE / candidate) === 0,
  );
  return { subdivision: subdivision ?? FINEST_SUBDIVISION, tuplets };
}

/** Returns undefined when a straight grid suits the beat's `onsets` at least as well. */
function findTupletSlotCount(
  onsets: readonly number[],
  isTripletFeel: boolean,
): Tuplet['slotCount'] | undefined {
  const straightError = sumRoundingError(onsets, THIRTY_SECOND_TICKS);
  if (sumRoundingError(onsets, EIGHTH_TRIPLET_TICKS) === 0) {
    return isTripletFeel || straightError > 0 ? 3 : undefined;
  }
  return sumRoundingError(onsets, SIXTEENTH_TRIPLET_TICKS) < straightError ? 6 : undefined;
}

function sumRoundingError(ticks: readonly number[], stepTicks: number): number {
  return sumBy(ticks, (tick) => Math.abs(tick - Math.round(tick / stepTicks) * stepTicks));
}
