import { sortBy, uniq } from 'es-toolkit';

import { buildChart, buildHairpin, type MeasureSpec } from '@/test/chart-builders';

import { getUnionBounds } from '../bounds';
import type { System } from '../system/types';
import {
  engraveMeasures,
  engraveSystems,
  findBounds,
  findGlyphNames,
  findItems,
  findLines,
  findTexts,
  getCenterX,
} from './support/engrave';
import { buildTuplets, repeatSpec, ROCK } from './support/sample-charts';

/** Writes "|" for a thin line, "#" for a thick one and "." for each dot, from left to right. */
function formatBarlines(system: System) {
  return sortBy(findItems(system, 'barline'), ['x'])
    .map((item) => (item.kind === 'rectangle' ? '|#'[Math.round(item.width)] : '.'))
    .join('');
}

function getHairpinOpenings(system: System) {
  const [upper, lower] = findLines(system, 'hairpin');
  return [lower.y - upper.y, lower.y + lower.dy - upper.y - upper.dy].map((opening) =>
    Math.round((opening / 1.33) * 3),
  );
}

describe('spacing', () => {
  test('the gap after a note grows with the square root of its length', () => {
    const [first, second, third] = findItems(engraveMeasures({ snare: 'x--- xxxx' }), 'notehead');
    expect([second.x - first.x, third.x - second.x]).toEqual([
      expect.closeTo(4),
      expect.closeTo(2),
    ]);
  });

  test('one factor stretches every measure of a system', () => {
    const { measures } = engraveMeasures(ROCK, { snare: 'x-x-' }, {}, ROCK);
    const [first, second] = measures.map(({ columnXs }) => columnXs[1] - columnXs[0]);
    expect(second).toBeCloseTo(first);
  });
});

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

describe('endings', () => {
  test.each([
    [2, ['1.', '2.']],
    [4, ['1.–3.', '4.']],
  ])('a repeat played %i times has the endings %j', (repeatCount, expected) => {
    const system = engraveMeasures({}, { ending: 1, repeatEnd: true, repeatCount }, { ending: 2 });
    expect(findTexts(system, 'ending')).toEqual(expected);
  });

  test('the first ending closes with a hook and the second stays open', () => {
    const system = engraveMeasures({}, { ending: 1, repeatEnd: true }, { ending: 2 });
    expect(findLines(system, 'ending').map(({ dx }) => (dx === 0 ? 'hook' : 'line'))).toEqual([
      'line',
      'hook',
      'hook',
      'line',
      'hook',
    ]);
  });

  test('the endings of a system have one height', () => {
    const system = engraveMeasures({}, { ending: 1, repeatEnd: true }, { ending: 2, crash: 'a' });
    const [first, second] = findLines(system, 'ending').filter(({ dy }) => dy === 0);
    expect(first.y).toBe(second.y);
  });

  test('after a system break an ending continues without hook or number', () => {
    const content = buildChart([
      {},
      {},
      { ending: 1, repeatEnd: true },
      { ending: 2 },
      { ending: 2 },
    ]);
    expect(findItems(engraveSystems(content)[1], 'ending')).toMatchObject([
      { kind: 'line', dy: 0 },
    ]);
  });
});

describe('text above the staff', () => {
  test('a section shows how many measures it plays', () => {
    const system = engraveMeasures(
      { section: 'Verse', repeatStart: true },
      { repeatEnd: true, repeatCount: 4 },
    );
    expect(findTexts(system, 'section')).toEqual(['VERSE · 8']);
  });

  test('a cue wraps before the next cue', () => {
    const system = engraveMeasures(
      { ...ROCK, cue: 'ride the bell until the guitar solo ends' },
      { cue: 'stop' },
    );
    expect(findTexts(system, 'cue')).toEqual([
      'ride the bell until the',
      'guitar solo ends',
      'stop',
    ]);
  });

  test('ending, cue, section name and tempo mark stack outward', () => {
    const system = engraveMeasures({ ...ROCK, ending: 1, cue: 'softly', section: 'Intro' });
    const tops = (['beam', 'ending', 'cue', 'section', 'tempo'] as const).map(
      (role) => getUnionBounds(findItems(system, role)).top,
    );
    expect(tops).toEqual([...tops].sort((a, b) => b - a));
  });

  test('each printed system after the first has the number of its first measure', () => {
    const systems = engraveSystems(buildChart(repeatSpec(ROCK, 9)));
    expect(systems.map((system) => findTexts(system, 'measureNumber'))).toEqual([[], ['5'], ['9']]);
  });

  test.each([
    ['3/4', 'metNoteQuarterUp'],
    ['6/8', 'metNote8thUp'],
  ] as const)('the tempo mark in %s shows %s', (timeSig, expected) => {
    const [system] = engraveSystems(buildChart([{}], { timeSig, bpm: 180 }));
    expect(findItems(system, 'tempo')).toMatchObject([{ glyph: expected }, { text: '= 180' }]);
  });

  test.each([
    [27, 'Light swing'],
    [28, 'Swing'],
    [38, 'Swing'],
    [39, 'Hard swing'],
  ])('swing of %i percent reads "%s"', (percent, expected) => {
    const [system] = engraveSystems(buildChart([{}], { swing: { subdivision: 16, percent } }));
    expect(findItems(system, 'tempo').slice(2)).toMatchObject([
      { text: expected },
      { glyph: 'metNote16thUp' },
    ]);
  });

  test.each([
    ['4/4', 0],
    ['6/8', 33],
  ] as const)(
    'eighth-note swing in %s at %i percent has no effect and no mark',
    (timeSig, percent) => {
      const [system] = engraveSystems(
        buildChart([{}], { timeSig, swing: { subdivision: 8, percent } }),
      );
      expect(findTexts(system, 'tempo')).toEqual(['= 120']);
    },
  );
});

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
