import { uniq } from 'es-toolkit';

import { buildChart, buildHairpin, type MeasureSpec } from '@/test/chart-builders';

import type { System } from '../system/types';
import {
  engraveMeasures,
  engraveSystems,
  findBounds,
  findItems,
  findLines,
  findTexts,
  getCenterX,
} from './support/engrave';
import { buildTuplets, repeatSpec, ROCK } from './support/sample-measures';

function getHairpinOpenings(system: System) {
  const [upper, lower] = findLines(system, 'hairpin');
  return [lower.y - upper.y, lower.y + lower.dy - upper.y - upper.dy].map((opening) =>
    Math.round((opening / 1.33) * 3),
  );
}

describe('hairpins', () => {
  test('a hairpin runs from the left of its first head to the right of its last', () => {
    const hairpins = [buildHairpin('cresc', ['m1', 1], ['m1', 3])];
    const [system] = engraveSystems(buildChart([{ subdivision: 4, snare: 'xxxx' }], { hairpins }));
    const heads = findBounds(system, 'notehead');
    const [{ x, dx }] = findLines(system, 'hairpin');
    expect([x, x + dx]).toEqual([expect.closeTo(heads[1].left), expect.closeTo(heads[3].right)]);
  });

  test('consecutive hairpins over silent slots are each 3 spaces long', () => {
    const hairpins = [
      buildHairpin('cresc', ['m1', 12], ['m1', 13]),
      buildHairpin('dim', ['m1', 14], ['m1', 15]),
    ];
    const [system] = engraveSystems(buildChart([{}], { hairpins }));
    expect(findLines(system, 'hairpin').map((line) => line.dx)).toEqual(
      Array(4).fill(expect.closeTo(3)),
    );
  });

  test.each([
    [
      'cresc',
      [
        [0, 2],
        [1, 2],
        [1, 3],
      ],
    ],
    [
      'dim',
      [
        [3, 1],
        [2, 1],
        [2, 0],
      ],
    ],
  ] as const)('a %s over three systems opens by the thirds %j', (type, expected) => {
    const hairpins = [buildHairpin(type, ['m4', 0], ['m9', 7])];
    expect(
      engraveSystems(buildChart(repeatSpec(ROCK, 9), { hairpins })).map(getHairpinOpenings),
    ).toEqual(expected);
  });
});

describe('stickings and counts', () => {
  test('stickings are centred under their heads', () => {
    const system = engraveMeasures({ snare: 'xx', sticking: 'RL' });
    const expected = findBounds(system, 'notehead').map((head) => expect.closeTo(getCenterX(head)));
    expect(findItems(system, 'sticking').map((item) => item.x)).toEqual(expected);
  });

  test('a sticking without a note is not printed', () => {
    expect(findTexts(engraveMeasures({ snare: '-x', sticking: 'RLR' }), 'sticking')).toEqual(['L']);
  });

  test('a hi-hat foot lowers every sticking of its system', () => {
    const system = engraveMeasures({ snare: 'x', sticking: 'R' }, { hhPedal: 'x', sticking: 'L' });
    expect(uniq(findBounds(system, 'sticking').map((bounds) => bounds.top))).toEqual([
      expect.closeTo(6, 0),
    ]);
  });

  test.each<[MeasureSpec, string]>([
    [{ snare: 'xxxx -x-x' }, '1 e & a 2 e a 3 4'],
    [{}, '1 2 3 4'],
    [{ timeSig: '1/4', subdivision: 32, snare: 'xxxxxxxx' }, '1 e & a'],
    [{ timeSig: '1/4', tuplets: buildTuplets(3, 1), snare: 'xxx' }, '1 trip let'],
    [{ timeSig: '1/4', tuplets: buildTuplets(6, 1), snare: 'xxxxx-' }, '1 ta trip ta let'],
    [{ timeSig: '1/4', tuplets: buildTuplets(6, 1), snare: 'xxxxxx' }, '1 la li & la li'],
    [{ timeSig: '6/8', snare: 'x----- xx' }, '1 2 3 4 & 5 6'],
  ])('%j is counted "%s"', (spec, expected) => {
    const [system] = engraveSystems(buildChart([spec]), { showCounts: true });
    expect(findTexts(system, 'count').join(' ')).toBe(expected);
  });

  test('counts lie below stickings and above hairpins', () => {
    const content = buildChart([{ snare: 'xxxx', sticking: 'R' }], {
      hairpins: [buildHairpin('dim', ['m1', 0], ['m1', 3])],
    });
    const [system] = engraveSystems(content, { showCounts: true });
    const ys = (['sticking', 'count', 'hairpin'] as const).map(
      (role) => findItems(system, role)[0].y,
    );
    expect(ys).toEqual([...ys].sort((a, b) => a - b));
  });
});
