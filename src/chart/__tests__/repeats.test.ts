import { buildChart } from '@/test/chart-builders';

import {
  countPlayedMeasures,
  formatPlayedMeasureCount,
  listPlayedSections,
  listRepeats,
} from '../repeats';

const START = { repeatStart: true };
const END = { repeatEnd: true };

function listRanges(specs) {
  return listRepeats(buildChart(specs)).map(({ startIndex, endIndex }) => [startIndex, endIndex]);
}

describe('listRepeats', () => {
  it('pairs starts and ends like brackets', () => {
    expect(listRanges([START, START, END, END])).toEqual([
      [1, 2],
      [0, 3],
    ]);
  });

  it('pairs a start and an end on one measure', () => {
    expect(listRanges([{}, { ...START, ...END }])).toEqual([[1, 1]]);
  });

  it('repeats an unmatched end from the start of the chart', () => {
    expect(listRanges([{}, START, END, END])).toEqual([
      [1, 2],
      [0, 3],
    ]);
  });

  it('ignores an unmatched start', () => {
    expect(listRanges([START, START, END])).toEqual([[1, 2]]);
  });

  it('finds endings of several measures', () => {
    const chart = buildChart([
      START,
      { ending: 1 },
      { ending: 1, ...END },
      { ending: 2 },
      { ending: 2 },
      {},
    ]);
    expect(listRepeats(chart)).toMatchObject([
      { firstEnding: { startIndex: 1, endIndex: 2 }, secondEnding: { startIndex: 3, endIndex: 4 } },
    ]);
  });

  it('ignores a first ending that does not reach the end repeat', () => {
    const chart = buildChart([START, { ending: 1 }, END, { ending: 2 }]);
    expect(listRepeats(chart)).toEqual([{ startIndex: 0, endIndex: 2, count: 2 }]);
  });
});

describe('countPlayedMeasures', () => {
  it('multiplies nested repeats', () => {
    const chart = buildChart([START, { ...START, ...END, repeatCount: 3 }, END, {}]);
    expect(countPlayedMeasures(chart)).toBe(11);
  });

  it('leaves out the first ending on the last pass', () => {
    const chart = buildChart([START, { ending: 1, ...END, repeatCount: 3 }, { ending: 2 }]);
    expect(countPlayedMeasures(chart)).toBe(6);
  });

  it('gives 500 nested repeats a printable length', () => {
    const chart = buildChart(Array(500).fill({ ...END, repeatCount: 16 }));
    expect(formatPlayedMeasureCount(countPlayedMeasures(chart))).toBe('9999+');
  });
});

describe('listPlayedSections', () => {
  it('counts the repeats inside each named section', () => {
    const chart = buildChart([
      {},
      { section: 'Verse', ...START },
      { ...END, repeatCount: 8 },
      { section: 'Outro' },
    ]);
    expect(listPlayedSections(chart)).toEqual([
      { name: 'Verse', startIndex: 1, endIndex: 2, playedMeasureCount: 16 },
      { name: 'Outro', startIndex: 3, endIndex: 3, playedMeasureCount: 1 },
    ]);
  });

  it('counts one pass of sections that share a repeat', () => {
    const chart = buildChart([{ section: 'Verse', ...START }, {}, { section: 'Chorus', ...END }]);
    expect(listPlayedSections(chart).map((section) => section.playedMeasureCount)).toEqual([2, 1]);
  });
});
