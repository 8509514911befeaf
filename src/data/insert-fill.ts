import { setMeasurePattern } from '@/src/chart/edits/grid';
import { getMeasureAt } from '@/src/chart/measures';
import type { ChartContent, Subdivision, TimeSig, Tuplet } from '@/src/chart/model';
import {
  findSlotAtTick,
  getMeasureGrid,
  getSlotGrid,
  TICKS_PER_QUARTER,
} from '@/src/chart/slot-grid';
import { supportsTuplets, TIME_SIGS } from '@/src/chart/time-signatures';

import { parsePatternMeasures, type Pattern } from './pattern';

/** A fill must start on a beat of the measure, and only x/4 can hold its triplets. */
export function canInsertFill(timeSig: TimeSig, fill: Pattern): boolean {
  const startsOnBeat = TIME_SIGS[fill.timeSig].beatUnit <= TIME_SIGS[timeSig].beatUnit;
  return startsOnBeat && (fill.tuplets === undefined || supportsTuplets(timeSig));
}

/**
 * Replaces the end of a measure with `fill`. A measure that is shorter than the fill gets the fill's
 * last beats. Does nothing unless `canInsertFill` holds.
 */
export function insertFill(
  content: ChartContent,
  measureIndex: number,
  fill: Pattern,
): ChartContent {
  const target = getMeasureAt(content, measureIndex);
  const targetGrid = getMeasureGrid(content, target);
  const { timeSig } = targetGrid;
  if (!canInsertFill(timeSig, fill)) return content;

  const [source] = parsePatternMeasures(fill);
  const sourceGrid = getSlotGrid(source.timeSig, source.subdivision, source.tuplets);
  const startTick = targetGrid.durationTicks - sourceGrid.durationTicks;
  const subdivision = Math.max(target.subdivision, source.subdivision) as Subdivision;
  const tuplets = mergeTuplets(startTick / TICKS_PER_QUARTER, target.tuplets, source.tuplets);
  const mergedGrid = getSlotGrid(timeSig, subdivision, tuplets);

  function moveToTick<Item>(item: Item, tick: number): Item[] {
    const slot = findSlotAtTick(mergedGrid, tick);
    return slot === undefined ? [] : [{ ...item, slot }];
  }

  function mergeItems<Item extends { slot: number }>(
    targetItems: readonly Item[] = [],
    sourceItems: readonly Item[] = [],
  ): Item[] {
    const keptItems = targetItems.filter(({ slot }) => targetGrid.slots[slot].tick < startTick);
    return [
      ...keptItems.flatMap((item) => moveToTick(item, targetGrid.slots[item.slot].tick)),
      ...sourceItems.flatMap((item) =>
        moveToTick(item, startTick + sourceGrid.slots[item.slot].tick),
      ),
    ];
  }

  return setMeasurePattern(content, measureIndex, {
    timeSig,
    subdivision,
    tuplets,
    notes: mergeItems(target.notes, source.notes),
    stickings: mergeItems(target.stickings, source.stickings),
  });
}

/** `startBeatIndex` is negative when the fill is longer than the measure. */
function mergeTuplets(
  startBeatIndex: number,
  targetTuplets: readonly Tuplet[] = [],
  sourceTuplets: readonly Tuplet[] = [],
): Tuplet[] {
  const keptTuplets = targetTuplets.filter(({ beatIndex }) => beatIndex < startBeatIndex);
  const addedTuplets = sourceTuplets
    .map((tuplet) => ({ ...tuplet, beatIndex: startBeatIndex + tuplet.beatIndex }))
    .filter(({ beatIndex }) => beatIndex >= 0);
  return [...keptTuplets, ...addedTuplets];
}
