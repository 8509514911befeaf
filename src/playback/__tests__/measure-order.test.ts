import fc from 'fast-check';

import { countPlayedMeasures } from '@/src/chart/repeats';
import { PROPERTY_SEED } from '@/test/chart-arbitraries';
import { buildChart } from '@/test/chart-builders';

import { generateSlots } from '../cursor';
import { barlineSpecsArbitrary } from './support/barline-arbitrary';

const START = { repeatStart: true };
const END = { repeatEnd: true };
const REPEAT_X3 = [START, { ...END, repeatCount: 3 }, {}, {}];
const ENDINGS_X3 = [START, { ...END, repeatCount: 3, ending: 1 }, { ending: 2 }];

/** Returns the numbers of the first `maxCount` played measures. */
function listMeasureNumbers(specs, options = {}, maxCount = Infinity) {
  const chart = buildChart(
    specs.map((spec) => ({ ...spec, subdivision: 4 })),
    { timeSig: '1/4' },
  );
  const numbers = [];
  for (const slot of generateSlots(chart, {
    startMeasureIndex: 0,
    loop: false,
    countInBars: 0,
    ...options,
  })) {
    if (numbers.push(slot.measureIndex + 1) === maxCount) break;
  }
  return numbers;
}

describe('repeats', () => {
  it('plays a section repeatCount times and then goes on', () => {
    expect(listMeasureNumbers(REPEAT_X3)).toEqual([1, 2, 1, 2, 1, 2, 3, 4]);
  });

  it('plays an inner repeat on every pass of the outer one', () => {
    expect(listMeasureNumbers([START, { ...START, ...END }, END])).toEqual([
      1, 2, 2, 3, 1, 2, 2, 3,
    ]);
  });

  it('counts a start inside a section as its first pass', () => {
    expect(listMeasureNumbers(REPEAT_X3, { startMeasureIndex: 1 })).toEqual([2, 1, 2, 1, 2, 3, 4]);
  });

  it('starts 500 unmatched ends at x16 without expanding them', () => {
    const specs = Array(500).fill({ ...END, repeatCount: 16 });
    expect(listMeasureNumbers(specs, {}, 18)).toEqual([...Array(16).fill(1), 2, 1]);
  });

  it('plays as many measures as countPlayedMeasures, for any barlines and endings', () => {
    fc.assert(
      fc.property(barlineSpecsArbitrary, (specs) => {
        expect(listMeasureNumbers(specs)).toHaveLength(countPlayedMeasures(buildChart(specs)));
      }),
      { seed: PROPERTY_SEED, numRuns: 500 },
    );
  });
});

describe('endings', () => {
  it('skips to the second ending on the last pass', () => {
    expect(listMeasureNumbers(ENDINGS_X3)).toEqual([1, 2, 1, 2, 1, 3]);
  });

  it('counts a start in the first ending as pass 1', () => {
    expect(listMeasureNumbers(ENDINGS_X3, { startMeasureIndex: 1 })).toEqual([2, 1, 2, 1, 3]);
  });

  it('counts a start in the second ending as the last pass', () => {
    expect(listMeasureNumbers(ENDINGS_X3, { startMeasureIndex: 2 })).toEqual([3]);
  });

  it('plays endings without an end repeat as ordinary measures', () => {
    expect(listMeasureNumbers([{}, { ending: 1 }, { ending: 2 }])).toEqual([1, 2, 3]);
  });
});

describe('loop', () => {
  it('returns to the start measure, not to an earlier repeat', () => {
    expect(listMeasureNumbers(REPEAT_X3, { startMeasureIndex: 2, loop: true }, 4)).toEqual([
      3, 4, 3, 4,
    ]);
  });

  it('resets the repeat counters', () => {
    expect(listMeasureNumbers([END, {}], { loop: true }, 6)).toEqual([1, 1, 2, 1, 1, 2]);
  });
});

describe('loop range', () => {
  function listLoopedNumbers(specs, startIndex, endIndex) {
    return listMeasureNumbers(
      specs,
      { startMeasureIndex: startIndex, loopRange: { startIndex, endIndex } },
      6,
    );
  }

  it('plays a repeat that lies inside it', () => {
    expect(listLoopedNumbers([{}, { ...START, ...END }, {}, {}], 1, 2)).toEqual([2, 2, 3, 2, 2, 3]);
  });

  it('plays straight through a repeat that reaches outside it', () => {
    expect(listLoopedNumbers(REPEAT_X3, 1, 2)).toEqual([2, 3, 2, 3, 2, 3]);
  });

  it('never skips a first ending whose second ending is outside it', () => {
    expect(listLoopedNumbers(ENDINGS_X3, 0, 1)).toEqual([1, 2, 1, 2, 1, 2]);
  });

  it('is entered at the next barline when playback is outside it', () => {
    const loopRange = { startIndex: 2, endIndex: 3 };
    expect(listMeasureNumbers([{}, {}, {}, {}], { loopRange }, 4)).toEqual([1, 3, 4, 3]);
  });
});

it('rejects a start measure that is not in the chart', () => {
  expect(() => listMeasureNumbers([{}], { startMeasureIndex: 1 })).toThrow('startMeasureIndex 1');
});
