import fc from 'fast-check';

import * as arrangement from '@/src/chart/edits/arrangement';
import { copyMeasures } from '@/src/chart/edits/clips';
import * as grid from '@/src/chart/edits/grid';
import { addHairpins, removeHairpin } from '@/src/chart/edits/hairpins';
import * as marks from '@/src/chart/edits/marks';
import * as notes from '@/src/chart/edits/notes';
import * as paste from '@/src/chart/edits/paste';
import { fillRow } from '@/src/chart/edits/row-fills';
import { duplicateSection, moveSection } from '@/src/chart/edits/sections';
import { applyChartSettings, setBpm, setTitle } from '@/src/chart/edits/settings';
import * as stickings from '@/src/chart/edits/stickings';
import type { SlotPosition } from '@/src/chart/hairpin-spans';
import { ARTICULATION_NAMES, PIECE_ORDER } from '@/src/chart/kit';
import { createRange, getChartRange } from '@/src/chart/measure-range';
import { getMeasureAt } from '@/src/chart/measures';
import type { Articulation, ChartContent, CreateId } from '@/src/chart/model';
import { listSections } from '@/src/chart/sections';
import { getMeasureGrid } from '@/src/chart/slot-grid';
import { SUBDIVISIONS } from '@/src/chart/subdivisions';
import { FILLS } from '@/src/data/fills';
import { GROOVES } from '@/src/data/grooves';
import { insertFill } from '@/src/data/insert-fill';
import { insertPattern } from '@/src/data/insert-pattern';
import { RUDIMENTS } from '@/src/data/rudiments';

import { chartArbitrary, PROPERTY_SEED, timeSigArbitrary } from './chart-arbitraries';

const ARTICULATIONS = Object.keys(ARTICULATION_NAMES) as Articulation[];
const OTHER_CHARTS = fc.sample(chartArbitrary({ maxMeasureCount: 3 }), {
  seed: PROPERTY_SEED,
  numRuns: 30,
});
const CLIPS = OTHER_CHARTS.map((chart) => copyMeasures(chart, getChartRange(chart)));

/** fast-check's bias towards the ends of a range would rarely choose the edits in mid-list. */
function createIndexArbitrary(count: number): fc.Arbitrary<number> {
  return fc.noBias(fc.nat(count - 1));
}

/** Applies one edit function to `chart`, with arguments that `generate` draws from fast-check. */
export function applyRandomEdit(
  chart: ChartContent,
  generate: fc.GeneratorValue,
  createId: CreateId,
): ChartContent {
  const pickIndex = (count: number): number => generate(createIndexArbitrary, count);
  const pickItem = <const T>(items: readonly T[]): T => items[pickIndex(items.length)];
  const pickPosition = (measureIndex: number): SlotPosition => ({
    measureIndex,
    slot: pickIndex(getMeasureGrid(chart, getMeasureAt(chart, measureIndex)).slots.length),
  });
  const pickSectionIndex = (): number => pickIndex(listSections(chart).length);
  const pickOrder = (): string[] =>
    generate(() =>
      fc.shuffledSubarray(chart.measureOrder, { minLength: chart.measureOrder.length }),
    );

  const index = pickIndex(chart.measureOrder.length);
  const range = createRange(index, pickIndex(chart.measureOrder.length));
  const span = { start: pickPosition(range.startIndex), end: pickPosition(range.endIndex) };
  const { slot } = pickPosition(index);
  const piece = pickItem(PIECE_ORDER);
  const isOn = pickItem([true, false]);
  const text = pickItem(['', ' Verse ', 'long '.repeat(30)]);
  const timeSig = generate(() => timeSigArbitrary);

  const runEdit = pickItem([
    () => notes.cycleNote(chart, index, piece, slot),
    () => notes.setNote(chart, index, { piece, slot, articulation: pickItem(ARTICULATIONS) }),
    () => notes.removeNote(chart, index, piece, slot),
    () => notes.clearRow(chart, index, piece),
    () => notes.clearBeat(chart, index, pickIndex(4)),
    () =>
      fillRow(
        chart,
        index,
        piece,
        pickItem(['quarters', 'eighths', 'sixteenths', 'offBeats', 'shuffle']),
      ),
    () => stickings.setSticking(chart, index, slot, pickItem(['R', 'L', undefined])),
    () => stickings.cycleSticking(chart, index, slot),
    () => stickings.fillStickings(chart, index, pickItem(['alternate', 'double', 'paradiddle'])),
    () => stickings.swapHands(chart, index),
    () => stickings.clearStickings(chart, index),
    () => grid.setSubdivision(chart, index, pickItem(SUBDIVISIONS)),
    () => grid.regridMeasure(chart, index, { subdivision: pickItem(SUBDIVISIONS), tuplets: [] }),
    () => grid.setBeatGrid(chart, index, pickItem([0, 1, 5, 'all']), pickItem([3, 6, undefined])),
    () => grid.setRangeTimeSig(chart, range, timeSig),
    () => grid.setChartTimeSig(chart, timeSig),
    () => applyChartSettings(chart, pickItem(OTHER_CHARTS)),
    () => setTitle(chart, text),
    () => setBpm(chart, pickIndex(400)),
    () => marks.setRepeatStart(chart, index, isOn),
    () => marks.setRepeatEnd(chart, index, isOn),
    () => marks.setRepeatCount(chart, index, pickIndex(20)),
    () => marks.setRangeRepeat(chart, range, isOn),
    () => marks.setEnding(chart, range, pickItem([1, 2, undefined])),
    () => marks.setSectionName(chart, index, text),
    () => marks.setCue(chart, index, text),
    () => addHairpins(chart, [{ id: createId(), type: pickItem(['cresc', 'dim']), span }]),
    () => removeHairpin(chart, chart.hairpins[0]?.id),
    () => arrangement.insertEmptyMeasures(chart, index + pickIndex(2), pickIndex(3), createId),
    () => arrangement.deleteMeasures(chart, range),
    () => arrangement.clearMeasures(chart, range),
    () => arrangement.reorderMeasures(chart, pickOrder()),
    () => paste.duplicateMeasures(chart, range, createId),
    () => paste.pasteMeasures(chart, index, pickItem(CLIPS), createId),
    () => paste.pasteOverRange(chart, range, pickItem(CLIPS), createId),
    () => duplicateSection(chart, pickSectionIndex(), createId),
    () => moveSection(chart, pickSectionIndex(), pickSectionIndex()),
    () => insertFill(chart, index, pickItem(FILLS)),
    () => {
      const pattern = pickItem([...GROOVES, ...RUDIMENTS]);
      const measureCount = pickItem([1, 2, 4]);
      return insertPattern(
        chart,
        { pattern, measureIndex: index, measureCount, isTitled: isOn },
        createId,
      );
    },
  ]);
  return runEdit();
}
