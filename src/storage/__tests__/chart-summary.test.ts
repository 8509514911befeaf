import { parseChartContent } from '@/src/chart/schema';
import { buildChart, buildHairpin } from '@/test/chart-builders';
import { buildRecord } from '@/test/chart-records';

import { searchSummaries, summarizeRecord } from '../chart-summary';

test('a summary has the settings and the measure count', () => {
  const content = buildChart([{}, {}, {}], { title: 'Waltz', timeSig: '3/4', bpm: 84 });
  expect(summarizeRecord(buildRecord(content))).toMatchObject({
    title: 'Waltz',
    timeSig: '3/4',
    bpm: 84,
    measureCount: 3,
  });
});

test('the preview is a valid chart of the first two measures', () => {
  const hairpins = [
    buildHairpin('cresc', ['m1', 0], ['m1', 8]),
    buildHairpin('dim', ['m2', 0], ['m3', 8]),
  ];
  const content = buildChart([{ kick: 'x' }, { snare: 'a' }, { ride: 'x' }], { hairpins });
  const { preview } = summarizeRecord(buildRecord(content));
  expect(parseChartContent(preview)).toEqual(
    buildChart([{ kick: 'x' }, { snare: 'a' }], { hairpins: [hairpins[0]] }),
  );
});

test.each([
  ['a silent intro', [{}, {}, { kick: 'x' }, {}, {}], ['m3', 'm4']],
  ['notes in its last measure only', [{}, {}, { kick: 'x' }], ['m2', 'm3']],
  ['no notes', [{}, {}, {}], ['m1', 'm2']],
])('the preview has two measures of a chart with %s', (_, specs, expectedIds) => {
  const { preview } = summarizeRecord(buildRecord(buildChart(specs)));
  expect(preview.measureOrder).toEqual(expectedIds);
});

test('the preview omits a hairpin that starts before it', () => {
  const hairpins = [buildHairpin('cresc', ['m1', 0], ['m2', 0])];
  const content = buildChart([{}, { kick: 'x' }, {}], { hairpins });
  expect(summarizeRecord(buildRecord(content)).preview.hairpins).toEqual([]);
});

describe('search', () => {
  const TITLES = ['Baião rápido', 'Søndag', 'R&B (live)', 'Χασάπικο', '太鼓 🥁'];
  const summaries = TITLES.map((title) =>
    summarizeRecord(buildRecord(buildChart([{}], { title }))),
  );

  test.each([
    ['BAIAO', ['Baião rápido']],
    ['rapido  baião ', ['Baião rápido']],
    ['sondag', ['Søndag']],
    ['(liv', ['R&B (live)']],
    ['ΧΑΣΑΠ', ['Χασάπικο']],
    ['ΧΑΣ', ['Χασάπικο']],
    ['🥁', ['太鼓 🥁']],
    ['.*', []],
    ['  ', TITLES],
  ])('for "%s" finds %j', (query, expectedTitles) => {
    expect(searchSummaries(summaries, query).map(({ title }) => title)).toEqual(expectedTitles);
  });
});
