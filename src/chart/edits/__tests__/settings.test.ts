import { buildChart, createIdSequence } from '@/test/chart-builders';

import { createChartContent } from '../../create-chart';
import { listMeasures } from '../../measures';
import { applyChartSettings, setBpm, setTitle } from '../settings';

const SETTINGS = { title: 'Test chart', timeSig: '4/4', bpm: 120, defaultSubdivision: 16 };
const SWING = { subdivision: 8, percent: 33 };

describe('createChartContent', () => {
  it('starts with two empty measures in the default subdivision', () => {
    const chart = createChartContent({ ...SETTINGS, defaultSubdivision: 8 }, createIdSequence());

    const emptyMeasure = { subdivision: 8, notes: [] };
    expect(listMeasures(chart)).toMatchObject([emptyMeasure, emptyMeasure]);
  });

  it('rejects a blank title', () => {
    expect(() => createChartContent({ ...SETTINGS, title: ' ' }, createIdSequence())).toThrow(
      'title',
    );
  });
});

describe('setTitle', () => {
  it('trims the title and cuts it to 80 code points', () => {
    expect(setTitle(buildChart(), ` ${'🥁'.repeat(81)}`).title).toBe('🥁'.repeat(80));
  });

  it('ignores a blank title', () => {
    const chart = buildChart();

    expect(setTitle(chart, '  ')).toBe(chart);
  });
});

describe('setBpm', () => {
  it.each([
    [96.4, 96],
    [29, 30],
    [301, 300],
    [NaN, 120],
  ])('turns %d into %d', (bpm, expectedBpm) => {
    expect(setBpm(buildChart(), bpm).bpm).toBe(expectedBpm);
  });
});

describe('applyChartSettings', () => {
  it('applies every setting, and leaves the grids of existing measures', () => {
    const settings = {
      title: 'Waltz',
      timeSig: '3/4',
      bpm: 90,
      defaultSubdivision: 8,
      swing: SWING,
    };

    expect(applyChartSettings(buildChart([{}]), settings)).toStrictEqual(
      buildChart([{}], settings),
    );
  });

  it('turns swing off when the settings have none', () => {
    const edited = applyChartSettings(buildChart([{}], { swing: SWING }), SETTINGS);

    expect(edited).toStrictEqual(buildChart([{}]));
  });

  it('returns the same chart for equal settings', () => {
    const chart = buildChart([{}], { swing: SWING });

    expect(applyChartSettings(chart, { ...SETTINGS, swing: { ...SWING } })).toBe(chart);
  });
});
