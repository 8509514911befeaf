import { range } from 'es-toolkit';

import { getCountSyllable } from '@/src/chart/counts';
import type { Sticking } from '@/src/chart/model';
import { getBeatTicks, TICKS_PER_QUARTER, type SlotGrid } from '@/src/chart/slot-grid';

import { HEAD_CENTER_X } from '../chord/noteheads';
import { estimateTextWidth } from '../text';
import { createEmptyColumn, type Column } from './columns';

export type LabelRole = 'sticking' | 'count';

/** Syllables that depend on how a six-slot beat is written: by tuplet unit, then by tick offset. */
const TUPLET_SYLLABLES: Readonly<Record<8 | 16, Partial<Record<number, string>>>> = {
  8: { 240: 'ta' },
  16: { 80: 'la', 160: 'li', 320: 'la', 400: 'li' },
};

/** A sticking on a slot without a note is not printed. */
export function addStickings(
  columns: Column[],
  stickings: readonly Sticking[],
  grid: SlotGrid,
): void {
  const handByTick = new Map(stickings.map(({ slot, hand }) => [grid.slots[slot].tick, hand]));
  for (const column of columns.filter(hasOnset))
    setLabel(column, 'sticking', handByTick.get(column.tick));
}

/** Labels every beat and onset, and inserts a column for each beat that has none. */
export function addCounts(columns: Column[], grid: SlotGrid): void {
  const beatTicks = getBeatTicks(grid.timeSig);
  for (const tick of range(0, grid.durationTicks, beatTicks)) insertColumn(columns, tick, grid);
  for (const column of columns) {
    if (column.tick % beatTicks === 0 || hasOnset(column))
      setLabel(column, 'count', getSyllable(column, grid));
  }
}

function hasOnset({ shape }: Column): boolean {
  return shape?.stem !== undefined;
}

/** Divides the gap that contains `tick` in proportion to time. */
function insertColumn(columns: Column[], tick: number, grid: SlotGrid): void {
  const index = columns.findLastIndex((column) => column.tick <= tick);
  const previous = columns[index];
  if (previous.tick === tick) return;
  const endTick = columns.at(index + 1)?.tick ?? grid.durationTicks;
  const naturalGap = (previous.naturalGap * (endTick - tick)) / (endTick - previous.tick);
  previous.naturalGap -= naturalGap;
  columns.splice(index + 1, 0, createEmptyColumn(tick, naturalGap));
}

function getSyllable({ tick, tuplet }: Column, grid: SlotGrid): string | undefined {
  const tripletSyllable = tuplet && TUPLET_SYLLABLES[tuplet.unit][tick % TICKS_PER_QUARTER];
  return tripletSyllable ?? getCountSyllable(grid.timeSig, tick);
}

function setLabel(column: Column, role: LabelRole, text: string | undefined): void {
  if (text === undefined) return;
  const halfWidth = estimateTextWidth(role, text) / 2;
  column[role] = text;
  column.extent = {
    left: Math.min(column.extent.left, HEAD_CENTER_X - halfWidth),
    right: Math.max(column.extent.right, HEAD_CENTER_X + halfWidth),
  };
}
