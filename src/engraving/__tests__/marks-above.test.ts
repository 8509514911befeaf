import { buildChart } from '@/test/chart-builders';

import { getUnionBounds } from '../bounds';
import {
  engraveMeasures,
  engraveSystems,
  findItems,
  findLines,
  findTexts,
} from './support/engrave';
import { repeatSpec, ROCK } from './support/sample-measures';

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
