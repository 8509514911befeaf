import { getMeasureGrid } from '@/src/chart/slot-grid';
import { buildMeasure, type MeasureSpec } from '@/test/chart-builders';

import { spellMeasure } from '../rhythm';
import { buildTuplets } from './support/sample-measures';

const BEAM_SYMBOLS = { begin: '[', continue: '=', end: ']', forwardHook: '>', backwardHook: '<' };

function spellSpec(spec: MeasureSpec) {
  const measure = buildMeasure(spec);
  return spellMeasure(measure, getMeasureGrid({ timeSig: '1/4' }, measure));
}

function formatValues(spec: MeasureSpec) {
  return spellSpec(spec)
    .map(({ notes, value, isDotted, tuplet }) => {
      const text = `${notes.length === 0 ? 'r' : ''}${value}${isDotted ? '.' : ''}`;
      return `${tuplet?.isFirst ? `${tuplet.noteCount}(` : ''}${text}${tuplet?.isLast ? ')' : ''}`;
    })
    .join(' ');
}

/** One word for each event and one character for each beam; "." is an event without beams. */
function formatBeams(spec: MeasureSpec) {
  return spellSpec(spec)
    .map(({ beams }) => beams.map((state) => BEAM_SYMBOLS[state]).join('') || '.')
    .join(' ');
}

describe('written values', () => {
  test.each([
    ['x---', '4'],
    ['---x', 'r8. 16'],
    ['-x--', 'r16 8.'],
    ['-x-x', 'r16 8 16'],
    ['xx-x', '16 8 16'],
    ['xxx-', '16 16 8'],
  ])('sixteenths %s are %s', (snare, expected) => {
    expect(formatValues({ snare })).toBe(expected);
  });

  test.each([
    ['x--xx---', '16. 32 8'],
    ['x------x', '8 r16. 32'],
    ['-----x--', 'r8 r32 16.'],
  ])('thirty-seconds %s are %s', (snare, expected) => {
    expect(formatValues({ subdivision: 32, snare })).toBe(expected);
  });

  test.each([
    ['x--', '4'],
    ['--x', '3(r8 r8 8)'],
    ['x-x', '3(8 r8 8)'],
    ['xx-', '3(8 8 r8)'],
  ])('the triplet %s is %s', (snare, expected) => {
    expect(formatValues({ tuplets: buildTuplets(3, 1), snare })).toBe(expected);
  });

  test.each([
    ['x-x-x-', '3(8 8 8)'],
    ['x-xxx-', '3(8 16 16 8)'],
    ['-xx-x-', '3(r16 16 8 8)'],
    ['x--x--', '8 8'],
    ['xxxx--', '3(16 16 16) 8'],
    ['---x-x', 'r8 3(16 r16 16)'],
    ['xxxxxx', '6(16 16 16 16 16 16)'],
  ])('the six slots %s are %s', (snare, expected) => {
    expect(formatValues({ tuplets: buildTuplets(6, 1), snare })).toBe(expected);
  });

  test.each([
    ['x-----', '4.'],
    ['----x-', 'r4 8'],
    ['x-x---', '8 8 r8'],
    ['x--xx-', '8. 16 8'],
    ['x---xx', '4 16 16'],
  ])('the dotted-quarter beat %s is %s', (snare, expected) => {
    expect(formatValues({ timeSig: '3/8', snare })).toBe(expected);
  });

  test('the same rhythm on a finer grid is spelled identically', () => {
    expect(formatValues({ subdivision: 32, snare: 'x-----x-' })).toBe(
      formatValues({ snare: 'x--x' }),
    );
  });

  test('a quarter-note grid in 6/8 is spelled in dotted-quarter beats', () => {
    expect(formatValues({ timeSig: '6/8', subdivision: 4, snare: 'xxx' })).toBe('4 8 r8 8 r8');
  });

  test('the dot of a diddled note becomes a rest', () => {
    expect(formatValues({ snare: '/--x' })).toBe('8 r16 16');
  });

  test('a flam inside a triplet takes no time', () => {
    const events = spellSpec({ tuplets: buildTuplets(3, 1), snare: 'xfx' });
    expect(events.map((event) => event.durationTicks)).toEqual([160, 160, 160]);
  });
});

describe('rests', () => {
  test('an empty measure is one whole rest of its own length', () => {
    expect(spellSpec({ timeSig: '7/8' })).toMatchObject([{ value: 1, durationTicks: 1680 }]);
  });

  test.each([
    ['4/4', 'x---', '4 r4 r2'],
    ['4/4', '---x', 'r2 r4 4'],
    ['4/4', 'x--x', '4 r4 r4 4'],
    ['5/4', '--x--', 'r2 4 r2'],
    ['3/4', '--x', 'r4 r4 4'],
    ['6/4', '--x---', 'r4 r4 4 r4 r4 r4'],
  ] as const)('in %s the quarters %s are %s', (timeSig, snare, expected) => {
    expect(formatValues({ timeSig, subdivision: 4, snare })).toBe(expected);
  });

  test('half a measure of 12/8 is a dotted half rest', () => {
    expect(formatValues({ timeSig: '12/8', snare: 'x' })).toBe('4. r4. r2.');
  });
});

describe('beams', () => {
  test.each([
    ['6/8', 'xxxxxx', '[ = ] [ = ]'],
    ['3/4', 'xxxxxx', '[ ] [ ] [ ]'],
    ['7/8', 'xxxxxxx', '[ ] [ ] [ = ]'],
    ['5/8', 'xxxxx', '[ ] [ = ]'],
  ] as const)('in %s the hi-hat eighths %s beam as %s', (timeSig, hhClosed, expected) => {
    expect(formatBeams({ timeSig, subdivision: 8, hhClosed })).toBe(expected);
  });

  test('a note that is alone in its beat has no beam', () => {
    expect(formatBeams({ snare: '--x-' })).toBe('. .');
  });

  test('partial beams point into the group from its ends', () => {
    expect(formatBeams({ snare: 'xx-x' })).toBe('[> = ]<');
  });

  test('an inner partial beam points to the note that it completes', () => {
    expect(formatBeams({ timeSig: '3/8', snare: 'x--xx-' })).toBe('[ =< ]');
  });

  test('an inner partial beam points right from the start of an eighth', () => {
    expect(formatBeams({ subdivision: 32, snare: 'x---/--x' })).toBe('[ => . ]<<');
  });

  test('only the primary beam joins two eighths of four thirty-seconds', () => {
    expect(formatBeams({ subdivision: 32, snare: 'xxxxxxxx' })).toBe(
      '[[[ === === =]] =[[ === === ]]]',
    );
  });

  test('only the primary beam joins the halves of a sextuplet', () => {
    expect(formatBeams({ tuplets: buildTuplets(6, 1), snare: 'xxxxxx' })).toBe('[[ == =] =[ == ]]');
  });

  test.each([
    ['x---x-', false],
    ['xxx---', false],
    ['--x-x-', true],
    ['x-x---', true],
    ['xxxx--', true],
  ])('the tuplet %s has hasBracket %s', (snare, expected) => {
    expect(spellSpec({ tuplets: buildTuplets(6, 1), snare })[0].tuplet?.hasBracket).toBe(expected);
  });
});
