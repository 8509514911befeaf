import { getCountSyllable } from '@/src/chart/counts';
import type { SlotGrid } from '@/src/chart/slot-grid';

/**
 * Returns the count of a slot, unique within its measure: "2", "2 e", "2 trip". A slot whose
 * syllable is missing or occurs earlier in the beat is named after the slot before it:
 * "2 e + 1/32", "2 let ta".
 */
export function getSlotName(grid: SlotGrid, slot: number): string {
  const { tick, beatIndex } = grid.slots[slot];
  const beatNumber = String(beatIndex + 1);
  const syllable = getCountSyllable(grid.timeSig, tick);
  if (syllable === beatNumber) return beatNumber;
  if (syllable === undefined) return `${getSlotName(grid, slot - 1)} + 1/32`;

  const isRepeated = grid.slots
    .slice(0, slot)
    .filter((earlier) => earlier.beatIndex === beatIndex)
    .some((earlier) => getCountSyllable(grid.timeSig, earlier.tick) === syllable);
  return `${isRepeated ? getSlotName(grid, slot - 1) : beatNumber} ${syllable}`;
}
