import { listMeasures } from '@/src/chart/measures';
import { expectMeasures } from '@/test/import-assertions';
import { importLines } from './import-lines';

/** Gives each label its own sixteenth, and returns the pieces in that order. */
function listPieces(labels: string[], legend = '') {
  const rows = labels.map((label, index) => `${label}|${`${'-'.repeat(index)}g`.padEnd(16, '-')}|`);
  const { content } = importLines(legend, '', ...rows);
  return listMeasures(content)[0].notes.map(({ piece }) => piece);
}

describe('labels', () => {
  it.each([
    ['kick', ['B', 'BD', 'K', 'B2', 'Kick', 'Bass drum']],
    ['snare', ['S', 'SD', 'Sn', 'SNARE']],
    ['hhClosed', ['H', 'HH', 'hh', 'Hi-Hat']],
    ['hhOpen', ['OH', 'Open hat']],
    ['hhPedal', ['Hf', 'FH', 'Hi-hat w/foot']],
    ['ride', ['R', 'Rd', 'Ride cymbal']],
    ['crash', ['C', 'CC', 'C2', 'Crash']],
    ['tom1', ['T', 'T1', 'sT', 'HT', 'High tom']],
    ['tom2', ['T2', 'mT', 'Tom 2']],
    ['tom3', ['T3', 'FT', 'F', 'Floor Tom']],
    ['cowbell', ['CB', 'Cowbell']],
  ])('reads the spellings of %s', (piece, labels) => {
    expect(labels.flatMap((label) => listPieces([label]))).toEqual(labels.map(() => piece));
  });

  it.each([[['t', 'T', 'F']], [['T', 'T', 'F']], [['HT', 'LT', 'FT']], [['T2', 'T3', 'T4']]])(
    'gives %j a tom each',
    (labels) => {
      expect(listPieces(labels)).toEqual(['tom1', 'tom2', 'tom3']);
    },
  );

  it('folds a five-tom kit into three, with warnings', () => {
    const result = importLines(
      'T1|o-------|',
      'T2|-o------|',
      'T3|--oo----|',
      'F1|----o---|',
      'F2|-----o--|',
    );
    expectMeasures(result.content, [{ subdivision: 8, tom1: 'x', tom2: '-xxx', tom3: '----xx' }]);
    expect(result.warnings).toEqual([
      '2 hits were moved from an extra tom to tom 2.',
      '1 hit was moved from an extra tom to tom 3.',
    ]);
  });

  it('writes other cymbals as crash, with warnings', () => {
    const { content, warnings } = importLines('C |x---s---|', 'C2|-x------|', 'Ch|-----xxx|');
    expectMeasures(content, [{ subdivision: 8, crash: 'xx--xxxx' }]);
    expect(warnings).toEqual([
      '1 splash hit was written as crash.',
      '1 hit was moved from another crash to the main crash.',
      '3 china hits were written as crash.',
    ]);
  });

  it('leaves out an unknown row, with a warning', () => {
    const { content, warnings } = importLines('Tamb|x-x-|', 'B   |o---|');
    expectMeasures(content, [{ subdivision: 4, kick: 'x' }]);
    expect(warnings).toEqual([
      expect.stringContaining('2 hits were left out of the unknown “Tamb”'),
    ]);
  });
});

describe('legends', () => {
  it.each([
    ['Z = ride', ['Z'], ['ride']],
    ['F: hi-hat with foot', ['F'], ['hhPedal']],
    ['Y - cowbell   Z - floor tom', ['Y', 'Z'], ['cowbell', 'tom3']],
    ['Y, Z = small tom, floor tom', ['Y', 'Z'], ['tom1', 'tom3']],
    ['T2 = 13" tom', ['T2'], ['tom2']],
    ['b = ride bell', ['B'], ['kick']],
  ])('applies "%s"', (legend, labels, pieces) => {
    expect(listPieces(labels, legend)).toEqual(pieces);
  });
});

describe('symbols', () => {
  it.each([
    ['S|oOXgfFdxr@z/0---|', { snare: 'xaagfFdrrrz/x' }],
    ['H|xXoO+p----------|', { hhClosed: 'xa--x', hhOpen: '--xa', hhPedal: '-----x' }],
    ['R|xXbBo-----------|', { ride: 'xabbx' }],
    ['S|RLrl------------|', { snare: 'xxxx', sticking: 'RLRL' }],
  ])('reads %s', (row, measure) => {
    expectMeasures(importLines(row).content, [measure]);
  });

  it('reads "x" on the snare as a hit when every drum uses it', () => {
    const { content } = importLines('S|-x-x|', 'B|x-x-|');
    expectMeasures(content, [{ subdivision: 4, snare: '-x-x', kick: 'x-x-' }]);
  });

  it('writes no accents for a whole kit in capitals, with a warning', () => {
    const { content, warnings } = importLines('H|XXXO|', 'S|-O-O|', 'B|O-O-|');
    expect(content).toEqual(importLines('H|xxxo|', 'S|-o-o|', 'B|o-o-|').content);
    expect(warnings).toEqual([expect.stringContaining('Every hit is a capital')]);
  });

  it.each(['   R L R R', 'St|R-L-R-R-|'])('reads the sticking line "%s"', (line) => {
    const { content } = importLines('SD|o-o-o-o-|', line);
    expectMeasures(content, [{ subdivision: 4, snare: 'xxxx', sticking: 'RLRR' }]);
  });

  it('writes an unknown letter as a hit and skips an unknown mark, with warnings', () => {
    const { content, warnings } = importLines('HH|x-w-x->-|');
    expectMeasures(content, [{ subdivision: 4, hhClosed: 'xxx' }]);
    expect(warnings).toEqual([
      '1 unknown “w” symbol was written as a plain hit in the HH row.',
      '1 unknown “>” symbol was left out of the HH row.',
    ]);
  });

  it('does not read a word in a measure as notes', () => {
    const { content, warnings } = importLines('S|o-------|--stop--|');
    expectMeasures(content, [{ subdivision: 4, snare: 'x' }, { subdivision: 4 }]);
    expect(warnings).toEqual(['1 word was left out from between the barlines.']);
  });
});
