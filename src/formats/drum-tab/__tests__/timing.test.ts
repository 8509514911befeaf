import { listMeasures } from '@/src/chart/measures';
import type { TimeSig } from '@/src/chart/model';
import { createIdSequence } from '@/test/chart-builders';
import { expectMeasures } from '@/test/import-assertions';
import { importDrumTab } from '..';
import { importLines } from './import-lines';

const TWELVE_COLUMNS = 'S|o-oo-oo-oo-o|';
const ALL_TRIPLETS = [0, 1, 2, 3].map((beatIndex) => ({ beatIndex, slotCount: 3 as const }));

function importInTimeSig(timeSig: TimeSig, ...lines: string[]) {
  return importDrumTab(lines.join('\n'), createIdSequence(), { timeSig });
}

describe('measure width', () => {
  it.each([4, 8, 16, 32] as const)('reads %d columns as straight 4/4', (width) => {
    const { content } = importLines(`S|${'o'.repeat(width)}|`);
    expectMeasures(content, [{ subdivision: width, snare: 'x'.repeat(width) }]);
  });

  it('reads 12 columns as eighth triplets', () => {
    expectMeasures(importLines(TWELVE_COLUMNS).content, [
      { subdivision: 4, tuplets: ALL_TRIPLETS, snare: 'x-xx-xx-xx-x' },
    ]);
  });

  it('reads 24 columns as sixteenth triplets', () => {
    const [measure] = listMeasures(importLines(`S|${'o'.repeat(24)}|`).content);
    expect(measure.tuplets?.map(({ slotCount }) => slotCount)).toEqual([6, 6, 6, 6]);
  });

  it.each([
    [6, '3/4'],
    [7, '7/8'],
    [14, '7/8'],
    [18, '9/8'],
    [20, '5/4'],
    [28, '7/4'],
  ])('reads %d columns as %s, with a warning', (width, timeSig) => {
    const { content, warnings } = importLines(`S|${'o'.repeat(width)}|`);
    expect(content.timeSig).toBe(timeSig);
    expect(warnings).toEqual([expect.stringContaining(`1 measure was read as ${timeSig}`)]);
  });

  it('removes the leading dash from an odd measure', () => {
    const { content } = importLines('S|-o-o-o-o-o-o-oo|');
    expect(content.timeSig).toBe('7/8');
    expectMeasures(content, [{ snare: 'x-x-x-x-x-x-xx' }]);
  });

  it('reads a short measure among sixteenths as a pickup', () => {
    const { content } = importLines('S|oooo|o---------------|o---------------|');
    expect(listMeasures(content).map(({ timeSig }) => timeSig)).toEqual([
      '1/4',
      undefined,
      undefined,
    ]);
  });

  it('keeps the time signature of a measure that lacks one column, with a warning', () => {
    const { content, warnings } = importLines('S|o---o---o---o--|');
    expectMeasures(content, [{ subdivision: 4, snare: 'xxxx' }]);
    expect(warnings).toEqual([expect.stringContaining('too long or short')]);
  });

  it('reports a hit in a surplus column', () => {
    expect(importLines('S|o---o---o---o---o|').warnings).toContain(
      '1 hit was left out for lack of room in the measure.',
    );
  });
});

describe('count lines', () => {
  it.each([
    ['below', [TWELVE_COLUMNS, '  1e+a2e+a3e+a']],
    ['above', ['  1 & 2 & 3 &', TWELVE_COLUMNS]],
    ['in parentheses', [TWELVE_COLUMNS, ' (1 + 2 + 3 + )']],
    ['of numbers only', [TWELVE_COLUMNS, '  1   2   3']],
    ['in capitals and out of line', [TWELVE_COLUMNS, '1E+A2E+A3E+A']],
    ['after a tempo that resembles one', ['BPM: 123', TWELVE_COLUMNS, ' |1e+a2e+a3e+a|']],
  ])('takes 3/4 from a count line %s', (_name, lines) => {
    const { content, warnings } = importLines(...lines);
    expect([content.timeSig, warnings]).toEqual(['3/4', []]);
    expectMeasures(content, [{ snare: 'x-xx-xx-xx-x' }]);
  });

  it('reads a different grid for each beat', () => {
    const { content } = importLines('S|o-oooooooooooo-o-|', ' |1e+a2tl3tl+tl4 + |');
    const tuplets = [
      { beatIndex: 1, slotCount: 3 as const },
      { beatIndex: 2, slotCount: 6 as const },
    ];
    expectMeasures(content, [{ tuplets, snare: 'x-xx xxx xxxxxx x-x-' }]);
  });

  it('reads a triplet in half a beat', () => {
    expectMeasures(importLines('S|o---oooo-|', ' |1 + 2tl+ |').content, [
      { subdivision: 4, tuplets: [{ beatIndex: 1, slotCount: 6 }], snare: 'x xxxx--' },
    ]);
  });

  it.each(['1e+a2e+a3e+a4e', '1+2+3+4+5+6+7+'])('reads "%s" as 7/8', (counts) => {
    const { content, warnings } = importLines('S|o-o-o-o-o-o-oo|', ` |${counts}|`);
    expect([content.timeSig, warnings]).toEqual(['7/8', []]);
  });

  it('splits a bar that is counted twice', () => {
    expectMeasures(importLines('S|oo------o------o|', '  1+2+3+4+1+2+3+4+').content, [
      { subdivision: 8, snare: 'xx' },
      { subdivision: 8, snare: 'x------x' },
    ]);
  });

  it('applies a count to later measures of the same width', () => {
    const { content } = importLines(TWELVE_COLUMNS, '  1e+a2e+a3e+a', '', TWELVE_COLUMNS);
    expectMeasures(content, [{ snare: 'x-xx-xx-xx-x' }, { snare: 'x-xx-xx-xx-x' }]);
  });

  it('reads threes as dotted quarters in a stated 12/8', () => {
    const { content } = importLines('Time: 12/8', TWELVE_COLUMNS, '  1&a2&a3&a4&a');
    expect(content.timeSig).toBe('12/8');
  });
});

describe('stated time signatures', () => {
  it.each(['Time signature: 6/8', '6/8', 'Verse (6/8)', 'This song is in 6/8 time.'])(
    'applies "%s"',
    (line) => {
      expect(importLines(line, TWELVE_COLUMNS).content.timeSig).toBe('6/8');
    },
  );

  it.each(['Updated 3/4/2020', 'Rating: 3/4', 'Keep the hats about 3/4 open all the way.'])(
    'ignores "%s"',
    (line) => {
      expect(importLines(line, TWELVE_COLUMNS).content.timeSig).toBe('4/4');
    },
  );

  it('returns to the opening time signature after a half measure', () => {
    const { content } = importLines('S|o-------|', '', '  2/4', 'S|o---|o-------|');
    expect(listMeasures(content).map(({ timeSig }) => timeSig)).toEqual([
      undefined,
      '2/4',
      undefined,
    ]);
  });

  it('applies a change from its system on', () => {
    const { content } = importLines('S|o---|o---|', '', 'Bridge 3/4', TWELVE_COLUMNS);
    expect(listMeasures(content)[2]).toMatchObject({ timeSig: '3/4', section: 'Bridge' });
  });
});

describe('the timeSig option', () => {
  it('wins over a header and a count line', () => {
    const { content } = importInTimeSig('6/8', 'Time: 4/4', TWELVE_COLUMNS, '  1tl2tl3tl4tl');
    expect(content.timeSig).toBe('6/8');
    expectMeasures(content, [{ snare: 'x-xx-xx-xx-x' }]);
  });

  it('keeps every note of a measure that does not fit, with a warning', () => {
    const { content, warnings } = importInTimeSig('3/4', 'S|o--------------o|');
    expectMeasures(content, [{ timeSig: '4/4', snare: 'x--------------x' }]);
    expect(warnings).toEqual(['1 measure was read as 4/4, because the length doesn’t fit 3/4.']);
  });
});
