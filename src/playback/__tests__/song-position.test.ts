import { range } from 'es-toolkit';
import fc from 'fast-check';

import { PROPERTY_SEED } from '@/test/chart-arbitraries';
import { buildChart } from '@/test/chart-builders';

import { generateSlots } from '../cursor';
import { getSongPosition } from '../song-position';
import { barlineSpecsArbitrary } from './support/barline-arbitrary';

/** Returns the position in each played measure. */
function listPositions(specs) {
  const chart = buildChart(
    specs.map((spec) => ({ ...spec, subdivision: 4 })),
    { timeSig: '1/4' },
  );
  const slots = generateSlots(chart, { startMeasureIndex: 0, loop: false, countInBars: 0 });
  return Array.from(slots, (slot) => getSongPosition(chart, slot));
}

function listSectionCounts(specs) {
  return listPositions(specs).map(
    ({ section }) =>
      section && `${section.name} ${section.playedMeasureNumber}/${section.playedMeasureCount}`,
  );
}

it('counts from 1 in each named section', () => {
  expect(listSectionCounts([{}, { section: 'Verse' }, {}, { section: 'Outro' }])).toEqual([
    undefined,
    'Verse 1/2',
    'Verse 2/2',
    'Outro 1/1',
  ]);
});

it('counts a section again on each pass of a repeat around several sections', () => {
  expect(listSectionCounts([{ section: 'A' }, { section: 'B', repeatEnd: true }])).toEqual([
    'A 1/1',
    'B 1/1',
    'A 1/1',
    'B 1/1',
  ]);
});

it('counts every played measure of a section once, for any barlines and endings', () => {
  fc.assert(
    fc.property(barlineSpecsArbitrary, ([first, ...others]) => {
      const positions = listPositions([{ ...first, section: 'Verse' }, ...others]);
      expect(positions.map(({ section }) => section.playedMeasureNumber)).toEqual(
        range(1, positions[0].section.playedMeasureCount + 1),
      );
    }),
    { seed: PROPERTY_SEED, numRuns: 300 },
  );
});

it('gives the pass of the innermost repeat', () => {
  const specs = [{ repeatStart: true, repeatEnd: true, repeatCount: 3 }, { repeatEnd: true }, {}];
  const passes = listPositions(specs).map(
    ({ repeat }) => repeat && `${repeat.passNumber}/${repeat.passCount}`,
  );
  expect(passes).toEqual(['1/3', '2/3', '3/3', '1/2', '1/3', '2/3', '3/3', '2/2', undefined]);
});
