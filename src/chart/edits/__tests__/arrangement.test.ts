import { buildChart, createIdSequence } from '@/test/chart-builders';

import { createRange } from '../../measure-range';
import { createEmptyMeasure, listMeasures } from '../../measures';
import { listRepeats } from '../../repeats';
import {
  clearMeasures,
  deleteMeasures,
  getWriteRange,
  insertEmptyMeasures,
  reorderMeasures,
  reserveMeasures,
} from '../arrangement';

const KICK = { kick: 'x' };
const SHORTENED_REPEAT = { startIndex: 1, endIndex: 2, count: 5 };

function listOriginalIds(chart) {
  return chart.measureOrder.map((id) => (id.startsWith('m') ? id : 'new')).join(' ');
}

describe('insertEmptyMeasures', () => {
  it('inserts a measure in the default subdivision', () => {
    const chart = buildChart([KICK, KICK], { defaultSubdivision: 8 });

    const edited = insertEmptyMeasures(chart, 1, 1, () => 'new');

    expect(edited.measureOrder).toEqual(['m1', 'new', 'm2']);
    expect(edited.measures.new).toStrictEqual(createEmptyMeasure('new', 8));
  });

  it.each([
    [0, [undefined, 1, 1, 2]],
    [1, [1, 1, 1, 2]],
    [2, [1, 1, 2, 2]],
    [3, [1, 1, 2, undefined]],
  ])('at index %i leaves no gap in a pair of endings', (atIndex, expectedEndings) => {
    const chart = buildChart([{ ending: 1 }, { ending: 1, repeatEnd: true }, { ending: 2 }]);

    const edited = insertEmptyMeasures(chart, atIndex, 1, createIdSequence());

    expect(listMeasures(edited).map((measure) => measure.ending)).toEqual(expectedEndings);
  });

  it('adds the 500th measure but not the 501st', () => {
    const createId = createIdSequence();

    const fullChart = insertEmptyMeasures(buildChart(), 2, 498, createId);

    expect(fullChart.measureOrder).toHaveLength(500);
    expect(insertEmptyMeasures(fullChart, 0, 1, createId)).toBe(fullChart);
  });
});

describe('deleteMeasures', () => {
  it('removes the range from the order and from the record', () => {
    const edited = deleteMeasures(buildChart([{}, {}, {}, {}]), createRange(1, 2));

    expect(edited).toStrictEqual(buildChart([{}, { id: 'm4' }]));
  });

  it('refuses to delete every measure', () => {
    const chart = buildChart();

    expect(deleteMeasures(chart, createRange(0, 1))).toBe(chart);
  });

  it.each([
    ['moves the name of a section to its next measure', 0, ['Verse', 'Chorus']],
    ['drops the name of a section that is deleted whole', 1, ['Chorus']],
  ])('%s', (_, endIndex, expectedNames) => {
    const chart = buildChart([{ section: 'Verse' }, {}, { section: 'Chorus' }]);

    const edited = deleteMeasures(chart, createRange(0, endIndex));

    expect(listMeasures(edited).map((measure) => measure.section)).toEqual(expectedNames);
  });

  it.each([
    ['shortens a repeat that loses its first measure', createRange(1), [SHORTENED_REPEAT]],
    ['shortens a repeat that loses its last measure', createRange(3, 4), [SHORTENED_REPEAT]],
    ['drops a repeat that is deleted whole', createRange(1, 3), []],
  ])('%s', (_, range, expectedRepeats) => {
    const chart = buildChart([
      {},
      { repeatStart: true },
      {},
      { repeatEnd: true, repeatCount: 5 },
      {},
    ]);

    expect(listRepeats(deleteMeasures(chart, range))).toEqual(expectedRepeats);
  });
});

describe('clearMeasures', () => {
  it('removes notes and stickings, and keeps the grid and marks', () => {
    const kept = { subdivision: 8, section: 'Intro', repeatEnd: true };
    const chart = buildChart([{ ...kept, snare: 'x', sticking: 'R' }, KICK]);

    expect(clearMeasures(chart, createRange(0))).toStrictEqual(buildChart([kept, KICK]));
  });
});

describe('reorderMeasures', () => {
  it('changes the order and shares the measures', () => {
    const chart = buildChart([{}, {}, {}]);

    const edited = reorderMeasures(chart, ['m3', 'm1', 'm2']);

    expect(edited.measureOrder).toEqual(['m3', 'm1', 'm2']);
    expect(edited.measures).toBe(chart.measures);
  });

  it.each(['m1 m2', 'm2', 'm2 m2', 'm2 m3', 'm2 m1 m1'])('ignores the order "%s"', (order) => {
    const chart = buildChart();

    expect(reorderMeasures(chart, order.split(' '))).toBe(chart);
  });
});

describe('reserveMeasures', () => {
  it.each([
    ['starts in an empty measure', [{ section: 'Intro' }, {}], 0, 'm1 m2 new'],
    ['starts after a measure with notes', [KICK, {}], 1, 'm1 m2 new new'],
    ['inserts before later notes', [{}, KICK, {}], 0, 'm1 new new m2 m3'],
    ['leaves the next section alone', [KICK, { section: 'Solo' }], 1, 'm1 new new new m2'],
    ['adds nothing when enough are empty', [{}, {}, {}, {}], 0, 'm1 m2 m3 m4'],
  ])('%s', (_, specs, expectedStartIndex, expectedIds) => {
    const chart = buildChart(specs);

    expect(getWriteRange(chart, 0, 3).startIndex).toBe(expectedStartIndex);
    expect(listOriginalIds(reserveMeasures(chart, 0, 3, createIdSequence()))).toBe(expectedIds);
  });
});
