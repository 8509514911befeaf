import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { listMeasures } from '@/src/chart/measures';
import type { Note } from '@/src/chart/model';
import { getMeasureGrid, getSlotGrid } from '@/src/chart/slot-grid';
import { chartArbitrary } from '@/test/chart-arbitraries';

import { spellMeasure, type SpelledEvent } from '../rhythm';
import { assertProperty } from './support/arbitraries';
import { buildTuplets } from './support/sample-measures';

const RUN_COUNT = 300;

const measureArbitrary = chartArbitrary({ maxMeasureCount: 1 }).map((content) => {
  const [measure] = listMeasures(content);
  return { measure, grid: getMeasureGrid(content, measure) };
});

function getWrittenTicks({ value, isDotted, tuplet }: SpelledEvent) {
  return ((1920 / value) * (isDotted ? 1.5 : 1) * (tuplet ? 2 : 3)) / 3;
}

test('written values sum to the length of the measure', () => {
  const property = fc.property(measureArbitrary, ({ measure, grid }) => {
    fc.pre(measure.notes.length > 0);
    expect(sumBy(spellMeasure(measure, grid), getWrittenTicks)).toBe(grid.durationTicks);
  });
  assertProperty(property, RUN_COUNT);
});

test('the written values before each note add up to the onset of its slot', () => {
  const property = fc.property(measureArbitrary, ({ measure, grid }) => {
    const writtenOnsets = spellMeasure(measure, grid).flatMap((event, index, events) =>
      event.notes.map(() => sumBy(events.slice(0, index), getWrittenTicks)),
    );
    expect(writtenOnsets).toEqual(measure.notes.map((note) => grid.slots[note.slot].tick));
  });
  assertProperty(property, RUN_COUNT);
});

test('each event starts where the previous one ends', () => {
  const property = fc.property(measureArbitrary, ({ measure, grid }) => {
    const events = spellMeasure(measure, grid);
    const endTicks = events.map((event) => event.tick + event.durationTicks);
    expect([0, ...endTicks]).toEqual([...events.map((event) => event.tick), grid.durationTicks]);
  });
  assertProperty(property, RUN_COUNT);
});

test.each([
  ['triplet', getSlotGrid('1/4', 8, buildTuplets(3, 1))],
  ['sextuplet', getSlotGrid('1/4', 8, buildTuplets(6, 1))],
  ['quarter', getSlotGrid('1/4', 32)],
  ['dotted-quarter', getSlotGrid('3/8', 32)],
])('every onset pattern of a %s beat sums to its length', (_name, grid) => {
  const slotCount = grid.slots.length;
  const totals = range(1, 2 ** slotCount).map((onsetBits) => {
    const notes = range(slotCount)
      .filter((slot) => onsetBits & (1 << slot))
      .map((slot): Note => ({ piece: 'snare', articulation: 'normal', slot }));
    return sumBy(spellMeasure({ notes }, grid), getWrittenTicks);
  });
  expect(new Set(totals)).toEqual(new Set([grid.durationTicks]));
});
