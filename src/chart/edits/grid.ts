import { range as listIntegers, sumBy } from 'es-toolkit';

import {
  createRange,
  createRangeOfLength,
  getChartRange,
  type MeasureRange,
} from '../measure-range';
import { getMeasureAt, listMeasures } from '../measures';
import type { ChartContent, Measure, Subdivision, TimeSig, Tuplet } from '../model';
import { findNearestSlot, findSlotAtTick, getMeasureGrid, getSlotGrid } from '../slot-grid';
import { fitSubdivision, isSubdivisionValid } from '../subdivisions';
import { getMeasureTimeSig, supportsTuplets, TIME_SIGS } from '../time-signatures';
import { setHairpins } from './hairpins';
import { produce, updateMeasures, type MeasureChanges } from './update';

type GridChanges = Pick<MeasureChanges, 'timeSig' | 'subdivision' | 'tuplets'>;

/** The rhythm of a measure, without its id and marks. */
export interface MeasurePattern extends Pick<
  Measure,
  'subdivision' | 'tuplets' | 'notes' | 'stickings'
> {
  timeSig: TimeSig;
}

/** Does nothing when `subdivision` gives a fractional slot count. Triplet beats are unaffected. */
export function setSubdivision(
  content: ChartContent,
  measureIndex: number,
  subdivision: Subdivision,
): ChartContent {
  const timeSig = getMeasureTimeSig(content, getMeasureAt(content, measureIndex));
  if (!isSubdivisionValid(timeSig, subdivision)) return content;
  return regridMeasure(content, measureIndex, { subdivision });
}

/** An undefined `slotCount` returns the beat to the measure's subdivision. Does nothing in x/8. */
export function setBeatGrid(
  content: ChartContent,
  measureIndex: number,
  beat: number | 'all',
  slotCount: Tuplet['slotCount'] | undefined,
): ChartContent {
  const measure = getMeasureAt(content, measureIndex);
  const { beatCount } = TIME_SIGS[getMeasureTimeSig(content, measure)];
  const beatIndexes = listIntegers(beatCount).filter((index) => beat === 'all' || index === beat);
  const kept = (measure.tuplets ?? []).filter(({ beatIndex }) => !beatIndexes.includes(beatIndex));
  const added = slotCount ? beatIndexes.map((beatIndex) => ({ beatIndex, slotCount })) : [];
  return regridMeasure(content, measureIndex, { tuplets: [...kept, ...added] });
}

export function setRangeTimeSig(
  content: ChartContent,
  range: MeasureRange,
  timeSig: TimeSig,
): ChartContent {
  return regridRange(content, range, { timeSig });
}

/** Measures with their own time signature keep it. */
export function setChartTimeSig(content: ChartContent, timeSig: TimeSig): ChartContent {
  if (timeSig === content.timeSig) return content;
  const regridded = updateMeasures(content, getChartRange(content), (measure) =>
    getMeasureTimeSig(content, measure) === content.timeSig
      ? moveToGrid(content, measure, { timeSig })
      : {},
  );
  return produce(moveHairpinAnchors(content, regridded), (draft) => {
    draft.timeSig = timeSig;
    draft.defaultSubdivision = fitSubdivision(timeSig, content.defaultSubdivision);
    for (const measure of listMeasures(regridded)) {
      if (measure.timeSig === timeSig) delete draft.measures[measure.id].timeSig;
    }
  });
}

export function regridMeasure(
  content: ChartContent,
  measureIndex: number,
  changes: GridChanges,
): ChartContent {
  return regridRange(content, createRange(measureIndex), changes);
}

/** Replaces a measure's grid, notes and stickings, and keeps its marks. */
export function setMeasurePattern(
  content: ChartContent,
  measureIndex: number,
  pattern: MeasurePattern,
): ChartContent {
  return setMeasurePatterns(content, measureIndex, [pattern]);
}

/** Applies `setMeasurePattern` to consecutive measures from `startIndex`. */
export function setMeasurePatterns(
  content: ChartContent,
  startIndex: number,
  patterns: readonly MeasurePattern[],
): ChartContent {
  const range = createRangeOfLength(startIndex, patterns.length);
  const updated = updateMeasures(content, range, (_, offset) => {
    const { timeSig, subdivision, tuplets, notes, stickings } = patterns[offset];
    return { timeSig, subdivision, tuplets, notes, stickings };
  });
  return moveHairpinAnchors(content, updated);
}

/** Returns how many fewer notes `after` has than `before`, or 0 if it has more. */
export function countRemovedNotes(before: ChartContent, after: ChartContent): number {
  const countNotes = (content: ChartContent): number =>
    sumBy(listMeasures(content), (measure) => measure.notes.length);
  return Math.max(0, countNotes(before) - countNotes(after));
}

function regridRange(
  content: ChartContent,
  range: MeasureRange,
  changes: GridChanges,
): ChartContent {
  const regridded = updateMeasures(content, range, (measure) =>
    moveToGrid(content, measure, changes),
  );
  return moveHairpinAnchors(content, regridded);
}

/** Notes and stickings keep their tick; those whose tick is not on the new grid are removed. */
function moveToGrid(content: ChartContent, measure: Measure, changes: GridChanges): MeasureChanges {
  const requested = { ...measure, ...changes };
  const timeSig = getMeasureTimeSig(content, requested);
  const subdivision = fitSubdivision(timeSig, requested.subdivision);
  const tuplets = requested.tuplets?.filter(
    ({ beatIndex }) => supportsTuplets(timeSig) && beatIndex < TIME_SIGS[timeSig].beatCount,
  );

  const oldGrid = getMeasureGrid(content, measure);
  const newGrid = getSlotGrid(timeSig, subdivision, tuplets);
  const moveItems = <T extends { slot: number }>(items: readonly T[] = []): T[] =>
    items.flatMap((item) => {
      const slot = findSlotAtTick(newGrid, oldGrid.slots[item.slot].tick);
      return slot === undefined ? [] : [{ ...item, slot }];
    });
  const notes = moveItems(measure.notes);
  return { timeSig, subdivision, tuplets, notes, stickings: moveItems(measure.stickings) };
}

/** Moves each anchor in a measure whose grid changed to the nearest slot of the new grid. */
function moveHairpinAnchors(before: ChartContent, after: ChartContent): ChartContent {
  if (after === before) return after;
  const moveSlot = (measureId: string, slot: number): number => {
    const oldGrid = getMeasureGrid(before, before.measures[measureId]);
    const newGrid = getMeasureGrid(after, after.measures[measureId]);
    return newGrid === oldGrid ? slot : findNearestSlot(newGrid, oldGrid.slots[slot].tick);
  };
  const hairpins = before.hairpins.map((hairpin) => ({
    ...hairpin,
    startSlot: moveSlot(hairpin.startMeasureId, hairpin.startSlot),
    endSlot: moveSlot(hairpin.endMeasureId, hairpin.endSlot),
  }));
  return setHairpins(after, hairpins);
}
