import fc from 'fast-check';

import type { ChartContent } from '@/src/chart/model';
import { parseChartContent } from '@/src/chart/schema';
import { chartArbitrary, PROPERTY_SEED } from '@/test/chart-arbitraries';
import { buildChart, buildHairpin } from '@/test/chart-builders';
import { findPattern } from '@/test/patterns';

import { FILLS } from '../fills';
import { insertFill } from '../insert-fill';
import { createTuplets } from '../pattern';

function insertByName(content: ChartContent, name: string) {
  return insertFill(content, 0, findPattern(name));
}

describe('insertFill', () => {
  it('replaces only the last two beats with a two-beat fill', () => {
    const chart = buildChart([{ hhClosed: 'x-x- x-x- x-x- x-x-', snare: '---- a--g ---- a---' }]);
    expect(insertByName(chart, 'Snare sixteenths')).toEqual(
      buildChart([{ hhClosed: 'x-x- x-x- ---- ----', snare: '---- a--g xxxx xxxx' }]),
    );
  });

  it('moves the remaining notes to the finer grid of the fill', () => {
    const chart = buildChart([{ subdivision: 4, kick: 'xxxx' }]);
    expect(insertByName(chart, 'One-beat pickup')).toEqual(
      buildChart([{ kick: 'x--- x--- x--- ----', snare: '---- ---- ---- x-xx' }]),
    );
  });

  it('keeps the triplet beats before a straight fill', () => {
    const chart = buildChart([
      { tuplets: createTuplets(3, [0, 1, 2, 3]), ride: 'x-x x-x x-x x-x' },
    ]);
    expect(insertByName(chart, 'Snare sixteenths')).toEqual(
      buildChart([
        { tuplets: createTuplets(3, [0, 1]), ride: 'x-x x-x', snare: '--- --- xxxx xxxx' },
      ]),
    );
  });

  it('makes only the beats of a triplet fill triplets', () => {
    const { tuplets } = insertByName(buildChart(), 'Triplet toms').measures.m1;
    expect(tuplets).toEqual(createTuplets(3, [2, 3]));
  });

  it('removes the stickings of the replaced beats', () => {
    const chart = buildChart([{ subdivision: 4, snare: 'xxxx', sticking: 'RLRL' }]);
    expect(insertByName(chart, 'Snare sixteenths').measures.m1.stickings).toEqual([
      { slot: 0, hand: 'R' },
      { slot: 4, hand: 'L' },
    ]);
  });

  it('keeps the marks of the measure', () => {
    const marks = { section: 'Chorus', repeatEnd: true, repeatCount: 4, ending: 1 } as const;
    expect(insertByName(buildChart([marks]), 'Around the kit').measures.m1).toMatchObject(marks);
  });

  it('keeps a hairpin on its beats when the grid changes', () => {
    const chart = buildChart([{ subdivision: 4 }], {
      hairpins: [buildHairpin('cresc', ['m1', 1], ['m1', 3])],
    });
    expect(insertByName(chart, 'Gallop').hairpins).toMatchObject([{ startSlot: 4, endSlot: 12 }]);
  });

  it('writes the last beats of a fill that is longer than the measure', () => {
    const chart = buildChart([{ timeSig: '2/4', crash: 'x' }]);
    expect(insertByName(chart, 'Triplets around the kit')).toEqual(
      buildChart([
        {
          timeSig: '2/4',
          tuplets: createTuplets(3, [0, 1]),
          tom2: 'xxx ---',
          tom3: '--- xxx',
          kick: 'x-- x--',
        },
      ]),
    );
  });

  it('ends a straight fill on the barline of a 7/8 measure', () => {
    const chart = buildChart([{ subdivision: 8, kick: 'xx xx xxx' }], { timeSig: '7/8' });
    expect(insertByName(chart, 'One-beat pickup')).toEqual(
      buildChart([{ kick: 'x-x- x-x- x-----', snare: '---- ---- --x-xx' }], { timeSig: '7/8' }),
    );
  });

  it.each([
    ['Triplet toms', '6/8'],
    ['Three-eighth pickup', '4/4'],
  ] as const)('changes nothing when %s does not fit %s', (name, timeSig) => {
    const chart = buildChart([{ kick: 'x' }], { timeSig });
    expect(insertByName(chart, name)).toBe(chart);
  });

  it('leaves any chart valid', () => {
    const property = fc.property(chartArbitrary(), fc.constantFrom(...FILLS), (chart, fill) => {
      const inserted = insertFill(chart, 0, fill);
      expect(parseChartContent(inserted)).toEqual(inserted);
    });
    fc.assert(property, { seed: PROPERTY_SEED, numRuns: 200 });
  });
});
