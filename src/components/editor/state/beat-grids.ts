import { uniq } from 'es-toolkit';

import type { Tuplet } from '@/src/chart/model';
import { TICKS_PER_QUARTER, type SlotGrid } from '@/src/chart/slot-grid';

export interface BeatGrid {
  name: string;
  /** Undefined for a beat in the measure's subdivision. */
  slotCount: Tuplet['slotCount'] | undefined;
}

export const BEAT_GRIDS: readonly BeatGrid[] = [
  { name: 'straight', slotCount: undefined },
  { name: 'triplets', slotCount: 3 },
  { name: 'sextuplets', slotCount: 6 },
];

/** Returns the grid of one beat, or the grid that all beats share. Undefined when they differ. */
export function findBeatGrid({ slots }: SlotGrid, beat: number | 'all'): BeatGrid | undefined {
  const slotCounts = uniq(
    slots
      .filter(({ beatIndex }) => beat === 'all' || beatIndex === beat)
      .map(({ isTriplet, durationTicks }) =>
        isTriplet ? TICKS_PER_QUARTER / durationTicks : undefined,
      ),
  );
  if (slotCounts.length !== 1) return undefined;
  return BEAT_GRIDS.find(({ slotCount }) => slotCount === slotCounts[0]);
}
