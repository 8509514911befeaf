import type { ChartContent } from '@/src/chart/model';
import { buildChart, buildHairpin, type MeasureSpec } from '@/test/chart-builders';

import { buildScore } from '../score/score';
import { engravePages, engraveSystems, findGlyphNames, findTexts } from './support/engrave';
import { FUNK, repeatSpec, ROCK, TOM_FILL } from './support/sample-measures';
import { COVER_CHART } from './support/song-charts';

const SIGN_SYMBOLS = { measureRepeat: '%', multiMeasureRest: 'rest' };

/** Writes "notes" for a written measure, and a sign with the number of measures behind it. */
function formatCompactChart(specs: MeasureSpec[], overrides?: Partial<ChartContent>) {
  return buildScore(buildChart(specs, overrides), true)
    .staffMeasures.map(({ sign, measures }) =>
      sign ? SIGN_SYMBOLS[sign] + measures.length : 'notes',
    )
    .join(' ');
}

function engraveCompact(specs: MeasureSpec[]) {
  return engraveSystems(buildChart(specs), { isCompact: true, showCounts: true });
}

describe('signs', () => {
  test('each of up to three equal measures after the first is a repeat sign', () => {
    expect(formatCompactChart(repeatSpec(ROCK, 3))).toBe('notes %1 %1');
  });

  test('four equal measures are one written measure and one sign', () => {
    expect(formatCompactChart(repeatSpec(ROCK, 4))).toBe('notes %3');
  });

  test('two or more empty measures are a multi-measure rest', () => {
    expect(formatCompactChart([{}, ROCK, {}, {}])).toBe('notes notes rest2');
  });

  test('the same notes on another grid are equal', () => {
    expect(formatCompactChart([{ snare: 'x-x-' }, { subdivision: 8, snare: 'xx' }])).toBe(
      'notes %1',
    );
  });

  test.each<MeasureSpec>([
    { section: 'Verse' },
    { cue: 'louder' },
    { repeatStart: true },
    { ending: 1 },
    { sticking: 'R' },
    { timeSig: '5/4' },
    { snare: '--a---x-' },
  ])('a measure that adds %j is written out', (difference) => {
    expect(formatCompactChart([ROCK, { ...ROCK, ...difference }])).toBe('notes notes');
  });

  test('a run ends at an end repeat', () => {
    expect(formatCompactChart([{}, { repeatEnd: true }, {}, {}])).toBe('rest2 rest2');
  });

  test('a hairpin interrupts a run', () => {
    const hairpins = [buildHairpin('cresc', ['m3', 0], ['m3', 7])];
    expect(formatCompactChart(repeatSpec(ROCK, 5), { hairpins })).toBe('notes %1 notes notes %1');
  });
});

describe('printing', () => {
  test('"Play n" includes the written measure', () => {
    expect(findTexts(engraveCompact(repeatSpec(ROCK, 7))[0], 'playCount')).toEqual(['Play 7']);
  });

  test('a written measure and its sign stay on one system', () => {
    const systems = engraveCompact([FUNK, TOM_FILL, FUNK, ...repeatSpec(ROCK, 8)]);
    expect(systems.map((system) => system.measures.length)).toEqual([3, 2]);
  });

  test('measure numbers count the measures behind a sign', () => {
    const systems = engraveCompact([...repeatSpec(ROCK, 8), ...repeatSpec({}, 12), FUNK, ROCK]);
    expect(findTexts(systems[1], 'measureNumber')).toEqual(['22']);
  });

  test('a multi-measure rest shows its length', () => {
    const glyphs = findGlyphNames(engraveCompact(repeatSpec({}, 12))[0], 'multiMeasureRest');
    expect(glyphs.slice(-2)).toEqual(['timeSig1', 'timeSig2']);
  });

  test('the end repeat of a hidden measure is printed', () => {
    const [system] = engraveCompact([
      ...repeatSpec(ROCK, 5),
      { ...ROCK, repeatEnd: true, repeatCount: 3 },
    ]);
    expect(findTexts(system, 'repeatCount')).toEqual(['×3']);
  });

  test('signs have no counts', () => {
    const [system] = engraveCompact([{ kick: 'x' }, { kick: 'x' }, {}, {}]);
    expect(findTexts(system, 'count')).toEqual(['1', '2', '3', '4']);
  });

  test('a repeat sign at the top of a page is written out', () => {
    const pairs = Array.from({ length: 20 }, () => [ROCK, ROCK, FUNK, FUNK]).flat();
    const [, { systems }] = engravePages(buildChart([TOM_FILL, ...pairs]), { isCompact: true });
    const signs = systems.slice(0, 2).map((system) => system.measures[0].frame.layout.sign);
    expect(signs).toEqual([undefined, 'measureRepeat']);
  });

  test.each(['a4', 'letter'] as const)(
    'a song of 120 measures in nine sections fits one %s page',
    (paperSize) => {
      expect(COVER_CHART.measureOrder).toHaveLength(120);
      expect(engravePages(COVER_CHART, { paperSize, isCompact: true })).toHaveLength(1);
    },
  );
});
