import { sortBy } from 'es-toolkit';

import { buildChart } from '@/test/chart-builders';

import type { System } from '../system/types';
import {
  engraveMeasures,
  engraveSystems,
  findBounds,
  findGlyphNames,
  findItems,
  findTexts,
} from './support/engrave';
import { repeatSpec, ROCK } from './support/sample-measures';

/** Writes "|" for a thin line, "#" for a thick one and "." for each dot, from left to right. */
function formatBarlines(system: System) {
  return sortBy(findItems(system, 'barline'), ['x'])
    .map((item) => (item.kind === 'rectangle' ? '|#'[Math.round(item.width)] : '.'))
    .join('');
}

describe('barlines and time signatures', () => {
  test('the chart ends with a thin and a thick line', () => {
    expect(formatBarlines(engraveMeasures({}, {}))).toBe('||#');
  });

  test('repeats that are back to back share the thick line', () => {
    const repeated = { repeatStart: true, repeatEnd: true };
    expect(formatBarlines(engraveMeasures(repeated, repeated))).toBe('#|....|#|....|#');
  });

  test('a double barline precedes a section', () => {
    expect(formatBarlines(engraveMeasures({}, { section: 'Verse' }))).toBe('||');
  });

  test('a start repeat follows the time signature', () => {
    const system = engraveMeasures({ repeatStart: true });
    expect(findBounds(system, 'barline')[0].left).toBeGreaterThan(
      findBounds(system, 'timeSignature')[0].right,
    );
  });

  test('a time signature is written wherever it changes', () => {
    const system = engraveMeasures({}, {}, { timeSig: '12/8' }, {});
    expect(
      findGlyphNames(system, 'timeSignature')
        .map((name) => name.at(-1))
        .join(''),
    ).toBe('4412844');
  });

  test('a change of time signature at a system break is announced before the break', () => {
    const systems = engraveSystems(buildChart([...repeatSpec({}, 4), { timeSig: '3/4' }]));
    expect(
      systems.map((system) => findGlyphNames(system, 'timeSignature').includes('timeSig3')),
    ).toEqual([true, true]);
  });

  test('a repeat count at the end of a system prints on that system', () => {
    const content = buildChart([
      ...repeatSpec(ROCK, 3),
      { ...ROCK, repeatEnd: true, repeatCount: 5 },
      ROCK,
    ]);
    expect(engraveSystems(content).map((system) => findTexts(system, 'repeatCount'))).toEqual([
      ['×5'],
      [],
    ]);
  });
});
