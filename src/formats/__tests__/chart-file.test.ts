import { chartArbitrary, PROPERTY_SEED } from '@/test/chart-arbitraries';
import { buildChart } from '@/test/chart-builders';
import { expectImportError } from '@/test/import-assertions';
import fc from 'fast-check';
import { exportChartFile, importChartFile } from '../chart-file';

const CHART = buildChart([{ snare: '----a--g' }]);

function buildFileText(overrides: object) {
  return JSON.stringify({ ...JSON.parse(exportChartFile(CHART)), ...overrides });
}

it('round-trips any chart exactly', () => {
  fc.assert(
    fc.property(chartArbitrary(), (content) => {
      expect(importChartFile(exportChartFile(content))).toEqual({ content, warnings: [] });
    }),
    { seed: PROPERTY_SEED, numRuns: 50 },
  );
});

it('writes only the format and the content', () => {
  const file = JSON.parse(exportChartFile(CHART));
  expect(file).toEqual({ format: 'flamacue', formatVersion: 1, content: CHART });
});

it('takes no id or owner from a file', () => {
  const text = buildFileText({ id: 'a', content: { ...CHART, ownerId: 'someone' } });
  expect(importChartFile(text)).toEqual({ content: CHART, warnings: [] });
});

it('reads a file with a byte order mark', () => {
  expect(importChartFile(`\ufeff${exportChartFile(CHART)}`).content).toEqual(CHART);
});

it.each([
  ['a truncated file', exportChartFile(CHART).slice(0, 90), /cut short/],
  ['a newer format', buildFileText({ formatVersion: 2, content: {} }), /newer version/],
  ['JSON from another app', '{"tracks":[]}', /another app/],
  ['a version as text', buildFileText({ formatVersion: '1' }), /damaged/],
  ['missing content', buildFileText({ content: undefined }), /damaged/],
  [
    'a note outside its measure',
    buildFileText({ content: buildChart([{ subdivision: 4, snare: '----x' }]) }),
    /damaged/,
  ],
  ['more than 20 MB', ' '.repeat(20 * 1024 * 1024 + 1), /limit is 20 MB/],
])('refuses %s', (_name, text, message) => {
  expectImportError(() => importChartFile(text), message);
});
