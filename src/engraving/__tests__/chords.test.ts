import { findCollisions } from './support/collisions';
import {
  engraveMeasures,
  findBounds,
  findGlyphNames,
  findItems,
  findLines,
  getCenterX,
} from './support/engrave';
import { buildTuplets } from './support/sample-measures';

describe('noteheads', () => {
  test('the snare and the three toms have four staff positions', () => {
    const system = engraveMeasures({
      subdivision: 4,
      tom1: 'x',
      tom2: '-x',
      snare: '--x',
      tom3: '---x',
    });
    expect(findItems(system, 'notehead').map((head) => head.y)).toEqual([0.5, 1, 1.5, 2.5]);
  });

  test.each([
    [{ kick: 'x' }, 'noteheadBlack'],
    [{ hhPedal: 'x' }, 'noteheadXBlack'],
    [{ snare: 'r' }, 'noteheadXBlack'],
    [{ ride: 'b' }, 'noteheadDiamondBlack'],
    [{ cowbell: 'x' }, 'noteheadTriangleUpBlack'],
  ])('%j has the head %s', (spec, expected) => {
    expect(findGlyphNames(engraveMeasures(spec), 'notehead')).toEqual([expected]);
  });

  test('only the crash and the cowbell have a ledger line', () => {
    const system = engraveMeasures({
      subdivision: 4,
      crash: 'x',
      cowbell: '-x',
      hhClosed: '--x',
      hhPedal: '---x',
    });
    expect(findItems(system, 'ledgerLine').map((line) => line.y)).toEqual([-1, -1]);
  });

  test('of three adjacent heads, the middle one lies right of the stem', () => {
    const system = engraveMeasures({ snare: 'x', tom2: 'x', tom1: 'x' });
    const [stem] = findBounds(system, 'stem');
    const sides = findBounds(system, 'notehead').map((head) =>
      Math.sign(getCenterX(head) - stem.left),
    );
    expect(sides).toEqual([-1, 1, -1]);
  });

  test('a ledger line moves with a displaced head', () => {
    const system = engraveMeasures({ hhClosed: 'x', crash: 'x' });
    const [, crash] = findBounds(system, 'notehead');
    expect(getCenterX(findBounds(system, 'ledgerLine')[0])).toBeCloseTo(getCenterX(crash));
  });
});

describe('stems', () => {
  test('a stem meets the upper right tip of an x head', () => {
    const system = engraveMeasures({ hhClosed: 'x' });
    const [head] = findItems(system, 'notehead');
    const [stem] = findBounds(system, 'stem');
    expect([stem.right - head.x, head.y - stem.bottom]).toEqual([
      expect.closeTo(1.16),
      expect.closeTo(0.444),
    ]);
  });

  test('one stem runs from the lowest head to 3.5 spaces above the highest', () => {
    const stems = findBounds(engraveMeasures({ hhClosed: 'x', kick: 'x' }), 'stem');
    expect(stems).toMatchObject([{ top: -4, bottom: expect.closeTo(3.332) }]);
  });

  test('the highest note of a group sets the height of its beam', () => {
    const system = engraveMeasures({ subdivision: 8, kick: 'x', crash: '-x' });
    expect(findBounds(system, 'stem').map((stem) => stem.top)).toEqual([-4.5, -4.5]);
  });

  test('three beams are 0.75 spaces apart on a stem of 4 spaces', () => {
    const system = engraveMeasures({ subdivision: 32, ride: 'xxxx' });
    expect(findItems(system, 'beam').map((beam) => beam.y)).toEqual([-4, -3.25, -2.5]);
  });

  test('notes that are alone in their beats take flags', () => {
    const system = engraveMeasures({ subdivision: 32, snare: '----x--- ------x- -------x' });
    expect(findGlyphNames(system, 'flag')).toEqual(['flag8thUp', 'flag16thUp', 'flag32ndUp']);
  });

  test('a buzz replaces a diddle on the same stem', () => {
    expect(findGlyphNames(engraveMeasures({ snare: 'z', kick: '/' }), 'tremolo')).toEqual([
      'buzzRoll',
    ]);
  });

  test('a stem grows to keep a tremolo half a space from the beams', () => {
    const system = engraveMeasures({ snare: 'zzzz' });
    expect(findBounds(system, 'tremolo')[0].top - findBounds(system, 'beam')[1].bottom).toBeCloseTo(
      0.5,
    );
  });
});

describe('ghost notes and dots', () => {
  test('parentheses enclose the ghost head and not the chord', () => {
    const system = engraveMeasures({ hhClosed: 'x', snare: 'g', kick: 'x' });
    expect(findItems(system, 'parenthesis').map((item) => item.y)).toEqual([1.5, 1.5]);
  });

  test('parentheses widen around both heads of a second', () => {
    const system = engraveMeasures({ snare: 'g', tom2: 'x' });
    expect(findBounds(system, 'parenthesis')[1].left).toBeGreaterThan(
      findBounds(system, 'notehead')[1].right,
    );
  });

  test('a head on a line dots the space below when the space above is taken', () => {
    const system = engraveMeasures({ tom1: 'x--x', tom2: 'x' });
    expect(findItems(system, 'dot').map((dot) => dot.y)).toEqual([0.5, 1.5]);
  });

  test('a beam clears the dots that a cluster pushes above its heads', () => {
    const cymbals = { cowbell: 'x', crash: 'x', hhClosed: 'x', ride: 'x' };
    const drums = { tom1: 'x', tom2: 'x', snare: 'x', tom3: 'x', kick: 'x--x', hhPedal: 'x' };
    expect(findCollisions(engraveMeasures({ ...cymbals, ...drums }).items)).toEqual([]);
  });

  test('dots form one column right of a parenthesis', () => {
    const system = engraveMeasures({ snare: 'g--x', kick: 'x' });
    const expectedX = expect.closeTo(findBounds(system, 'parenthesis')[1].right + 0.35);
    expect(findItems(system, 'dot').map((dot) => dot.x)).toEqual([expectedX, expectedX]);
  });

  test.each(['ride', 'snare'])('a dot of the %s moves right of a flag in its way', (piece) => {
    const system = engraveMeasures({ [piece]: '-x--' });
    expect(findItems(system, 'dot')[0].x).toBeCloseTo(findBounds(system, 'flag')[0].right + 0.35);
  });
});

describe('grace notes', () => {
  test('a flam is a slashed eighth on the step of its note', () => {
    const system = engraveMeasures({ hhClosed: 'x', snare: 'f' });
    expect(findItems(system, 'graceNote')).toMatchObject([
      { glyph: 'noteheadBlack', y: 1.5, scale: 0.65 },
      { kind: 'rectangle' },
      { glyph: 'flag8thUp' },
      { kind: 'line' },
    ]);
  });

  test('a drag is two heads with stems and two beams, and no slash', () => {
    const kinds = findItems(engraveMeasures({ snare: 'd' }), 'graceNote').map((item) => item.kind);
    expect(kinds).toEqual(['glyph', 'rectangle', 'glyph', 'rectangle', 'rectangle', 'rectangle']);
  });

  test('the slur of a drag starts at its first note', () => {
    const system = engraveMeasures({ snare: 'd' });
    expect(findItems(system, 'slur')[0].x).toBeCloseTo(
      getCenterX(findBounds(system, 'graceNote')[0]),
    );
  });

  test('a slur ends before the parenthesis of a ghost one step lower', () => {
    const system = engraveMeasures({ tom2: 'f', snare: 'g' });
    expect(findBounds(system, 'slur')[0].right).toBeLessThan(
      findBounds(system, 'parenthesis')[0].left,
    );
  });

  test('a flam inside a triplet keeps the 3', () => {
    const system = engraveMeasures({ tuplets: buildTuplets(3), snare: 'xfx' });
    expect(findGlyphNames(system, 'tuplet')).toEqual(['tuplet3']);
  });
});

describe('marks above the stem', () => {
  test('a stem has one accent for several accented notes', () => {
    const system = engraveMeasures({ crash: 'a', snare: 'F', kick: 'a' });
    expect(findGlyphNames(system, 'articulation')).toEqual(['articAccentAbove']);
  });

  test('the open circle, the accent and the tuplet number stack outward', () => {
    const system = engraveMeasures({ tuplets: buildTuplets(3), hhOpen: 'a', hhClosed: '-xx' });
    const [circle, accent] = findBounds(system, 'articulation');
    const gaps = [
      findBounds(system, 'beam')[0].top - circle.bottom,
      circle.top - accent.bottom,
      accent.top - findItems(system, 'tuplet')[0].y,
    ];
    expect(gaps).toEqual([0.5, 0.3, 0.3].map((gap) => expect.closeTo(gap)));
  });

  test('the accent of a low note stays above the staff', () => {
    expect(findBounds(engraveMeasures({ hhPedal: 'a' }), 'articulation')[0].bottom).toBeLessThan(0);
  });

  test('a triplet that starts with a rest has a bracket from that rest', () => {
    const system = engraveMeasures({ tuplets: buildTuplets(3), snare: '-xx' });
    expect(findLines(system, 'tuplet')[0].x).toBe(findItems(system, 'rest')[0].x);
  });
});
