import { isEqual, noop, range } from 'es-toolkit';
import fc from 'fast-check';
import { freeze } from 'immer';

import { chartArbitrary, PROPERTY_SEED } from '@/test/chart-arbitraries';
import { createIdSequence } from '@/test/chart-builders';
import { applyRandomEdit } from '@/test/edit-arbitraries';

import { createEditorStore } from '../editor-store';
import { clearMeasures } from '../edits/arrangement';
import { setSubdivision } from '../edits/grid';
import { setNote } from '../edits/notes';
import { createRange } from '../measure-range';
import { parseChartContent } from '../schema';

const EDIT_COUNT = 20;
const OPTIONS = { seed: PROPERTY_SEED, numRuns: 60 };

/** Calls `checkEdit` with the chart before and after each edit of many random sequences. */
function checkEditSequences(checkEdit) {
  const property = fc.property(chartArbitrary(), fc.gen(), (initialChart, generate) => {
    const createId = createIdSequence();
    let chart = initialChart;
    for (let step = 0; step < EDIT_COUNT; step += 1) {
      // Freezing makes an edit that mutates its argument throw.
      const edited = applyRandomEdit(freeze(chart, true), generate, createId);
      checkEdit(chart, edited);
      chart = edited;
    }
  });
  fc.assert(property, OPTIONS);
}

describe('any sequence of edits', () => {
  it('leaves a valid chart that survives saving unchanged', () => {
    checkEditSequences((_, edited) => {
      expect(isEqual(parseChartContent(JSON.parse(JSON.stringify(edited))), edited)).toBe(true);
    });
  });

  it('returns a new object only when something changed', () => {
    checkEditSequences((chart, edited) => {
      expect(edited === chart).toBe(isEqual(edited, chart));
    });
  });

  it('is undone to the original and redone to the result, with a measure selected throughout', () => {
    const property = fc.property(chartArbitrary(), fc.gen(), (content, generate) => {
      const createId = createIdSequence();
      const store = createEditorStore({
        chartId: 'id',
        content,
        onContentChange: noop,
        onHairpinsRemoved: noop,
      });
      store.subscribe((state) => {
        expect(state.content.measureOrder[state.selectedMeasureIndex]).toBeDefined();
      });
      const { applyEdit, undo, redo } = store.getState();
      const steps = range(EDIT_COUNT);

      steps.forEach(() => applyEdit('Edit', (chart) => applyRandomEdit(chart, generate, createId)));
      const edited = store.getState().content;

      steps.forEach(undo);
      expect(store.getState().content).toBe(content);
      steps.forEach(redo);
      expect(store.getState().content).toBe(edited);
    });
    fc.assert(property, OPTIONS);
  });
});

describe('for any measure', () => {
  const singleMeasureArbitrary = chartArbitrary({ maxMeasureCount: 1 });

  it('notes entered in any order give the same JSON', () => {
    const property = fc.property(singleMeasureArbitrary, fc.gen(), (chart, generate) => {
      const { notes } = chart.measures.m1;
      const shuffledNotes = generate(() => fc.shuffledSubarray(notes, { minLength: notes.length }));
      const emptyChart = clearMeasures(chart, createRange(0));
      const enterNotes = (entered) =>
        entered.reduce((result, note) => setNote(result, 0, note), emptyChart);

      expect(JSON.stringify(enterNotes(shuffledNotes))).toBe(JSON.stringify(enterNotes(notes)));
    });
    fc.assert(property, OPTIONS);
  });

  it('a change to the finest subdivision and back loses nothing', () => {
    const property = fc.property(singleMeasureArbitrary, (chart) => {
      const finest = setSubdivision(chart, 0, 32);

      expect(setSubdivision(finest, 0, chart.measures.m1.subdivision)).toStrictEqual(chart);
    });
    fc.assert(property, OPTIONS);
  });
});
