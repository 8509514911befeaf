import type { ChartContent, Measure, Subdivision, TimeSig, Tuplet } from './model';
import { getMeasureTimeSig, TIME_SIGS } from './time-signatures';

export const TICKS_PER_QUARTER = 480;
export const TICKS_PER_EIGHTH = TICKS_PER_QUARTER / 2;
export const TICKS_PER_WHOLE = TICKS_PER_QUARTER * 4;

export interface GridSlot {
  /** Onset, in ticks from the start of the measure. */
  readonly tick: number;
  readonly durationTicks: number;
  /** Index of the beat unit (a quarter in x/4, an eighth in x/8) that contains the onset. */
  readonly beatIndex: number;
  readonly isTriplet: boolean;
}

export interface SlotGrid {
  readonly timeSig: TimeSig;
  readonly durationTicks: number;
  readonly slots: readonly GridSlot[];
}

const gridCache = new Map<string, SlotGrid>();

export function getBeatTicks(timeSig: TimeSig): number {
  return TICKS_PER_WHOLE / TIME_SIGS[timeSig].beatUnit;
}

export function getMeasureTicks(timeSig: TimeSig): number {
  return TIME_SIGS[timeSig].beatCount * getBeatTicks(timeSig);
}

/** Maps slots to ticks. Equal arguments return the same object, so grids compare by identity. */
export function getSlotGrid(
  timeSig: TimeSig,
  subdivision: Subdivision,
  tuplets: readonly Tuplet[] = [],
): SlotGrid {
  let cacheKey = `${timeSig} ${subdivision}`;
  for (const { beatIndex, slotCount } of tuplets) cacheKey += ` ${beatIndex}:${slotCount}`;

  let grid = gridCache.get(cacheKey);
  if (!grid) {
    grid = buildSlotGrid(timeSig, subdivision, tuplets);
    gridCache.set(cacheKey, grid);
  }
  return grid;
}

export function getMeasureGrid(content: Pick<ChartContent, 'timeSig'>, measure: Measure): SlotGrid {
  return getSlotGrid(getMeasureTimeSig(content, measure), measure.subdivision, measure.tuplets);
}

export function hasSlot(grid: SlotGrid, slot: number): boolean {
  return slot in grid.slots;
}

/** Returns the slot whose onset is `tick`, or undefined when `tick` is not on the grid. */
export function findSlotAtTick(grid: SlotGrid, tick: number): number | undefined {
  const slot = grid.slots.findIndex((gridSlot) => gridSlot.tick === tick);
  return slot === -1 ? undefined : slot;
}

/** Returns the slot whose onset is closest to `tick`. A tie goes to the earlier slot. */
export function findNearestSlot(grid: SlotGrid, tick: number): number {
  const slot = grid.slots.findIndex(
    (gridSlot) => tick <= gridSlot.tick + gridSlot.durationTicks / 2,
  );
  return slot === -1 ? grid.slots.length - 1 : slot;
}

/** Returns the ticks from the start of the beamed group that contains `tick`. */
export function getOffsetInGroup(timeSig: TimeSig, tick: number): number {
  let offsetTicks = tick;
  for (const eighthCount of TIME_SIGS[timeSig].groupEighths) {
    const groupTicks = eighthCount * TICKS_PER_EIGHTH;
    if (offsetTicks < groupTicks) break;
    offsetTicks -= groupTicks;
  }
  return offsetTicks;
}

function buildSlotGrid(
  timeSig: TimeSig,
  subdivision: Subdivision,
  tuplets: readonly Tuplet[],
): SlotGrid {
  const beatTicks = getBeatTicks(timeSig);
  const measureTicks = getMeasureTicks(timeSig);
  const slots: GridSlot[] = [];
  let tick = 0;
  while (tick < measureTicks) {
    const beatIndex = Math.floor(tick / beatTicks);
    const tuplet = tuplets.find((candidate) => candidate.beatIndex === beatIndex);
    const durationTicks = tuplet ? beatTicks / tuplet.slotCount : TICKS_PER_WHOLE / subdivision;
    slots.push({ tick, durationTicks, beatIndex, isTriplet: tuplet !== undefined });
    tick += durationTicks;
  }
  return { timeSig, durationTicks: measureTicks, slots };
}
