import { listMeasures } from '@/src/chart/measures';
import { countPlayedMeasures, listRepeats } from '@/src/chart/repeats';
import { expectMeasures } from '@/test/import-assertions';
import { importLines } from './import-lines';

const ROW = 'S|o---o---|o-o-o-o-|';

function listRepeatRanges(...lines: string[]) {
  const repeats = listRepeats(importLines(...lines).content);
  return repeats.map(({ startIndex, endIndex, count }) => `${startIndex}-${endIndex} x${count}`);
}

describe('headers', () => {
  it.each([
    [['Artist: The Rests', 'Song: Long Way', '', ROW], 'Long Way'],
    [['TITLE - Long Way', ROW], 'Long Way'],
    [['** Long Way (live) **', '', 'Intro', ROW], 'Long Way (live)'],
    [['Over the Bridge', '', 'Intro', ROW], 'Over the Bridge'],
    [['Intro', ROW], 'Imported chart'],
    [['Song: Bridge 4x4', ROW], 'Bridge 4x4'],
  ])('takes the title from %j', (lines, title) => {
    expect(importLines(...lines).content.title).toBe(title);
  });

  it.each(['Tempo: 96', 'bpm=96', 'About 96 BPM', '♩ = 96', 'Tempo: 95,6', '4/4, 96bpm'])(
    'takes the tempo from "%s"',
    (line) => {
      expect(importLines(line, ROW).content.bpm).toBe(96);
    },
  );

  it('keeps the first of several tempos, with a warning', () => {
    const { content, warnings } = importLines('96 bpm', ROW, '', '120 bpm', ROW);
    expect(content.bpm).toBe(96);
    expect(warnings).toEqual([expect.stringContaining('tempo changes')]);
  });
});

describe('sections and cues', () => {
  it.each([
    ['[Verse 1]', 'Verse 1'],
    ['CHORUS:', 'CHORUS'],
    ['Pre-Chorus 2: (1:11)', 'Pre-Chorus 2'],
    ['0:25 [Main riff]', 'Main riff'],
    ['== Guitar solo ==\n', 'Guitar solo'],
    ['Groove B', 'Groove B'],
  ])('reads %j as a section', (line, section) => {
    const { content } = importLines(ROW, '', line, ROW);
    expect(listMeasures(content).map((measure) => measure.section)).toEqual([
      undefined,
      undefined,
      section,
      undefined,
    ]);
  });

  it('writes the remark of a section as a cue', () => {
    const [measure] = listMeasures(importLines('Verse (half time)', ROW).content);
    expect(measure).toMatchObject({ section: 'Verse', cue: 'half time' });
  });

  it('writes text above a measure as its cue', () => {
    const measures = listMeasures(importLines('Verse', '            build', ROW).content);
    expect(measures.map(({ cue }) => cue)).toEqual([undefined, 'build']);
  });

  it.each(['Verse', 'Repeat verse', '(same as the verse)', '[VERSE]'])(
    'copies the earlier section for "%s", with a warning',
    (line) => {
      const { content, warnings } = importLines('Verse', ROW, '', line, '', 'Outro', 'S|oooo|');
      expect(content).toEqual(importLines('Verse', ROW, 'Verse', ROW, 'Outro', 'S|oooo|').content);
      expect(warnings).toEqual([expect.stringContaining('the earlier “Verse” was copied')]);
    },
  );

  it('gives a copied section the repeat count of its reference', () => {
    expect(listRepeatRanges('Verse x2', ROW, '', 'Repeat verse x4')).toEqual(['0-1 x2', '2-3 x4']);
  });

  it('reports a section that has no measures anywhere', () => {
    const { warnings } = importLines('Verse', ROW, '', 'Chorus x2', '', 'Outro', ROW);
    expect(warnings).toEqual(['“Chorus” has no measures under it and was left out.']);
  });

  it.each([
    [[' |1.------|2.------|', ROW], /endings/],
    [[ROW, '     |_3_|'], /Triplet brackets/],
  ])('reports a direction that it cannot apply in %j', (lines, message) => {
    expect(importLines(...lines).warnings).toEqual([expect.stringMatching(message)]);
  });
});

describe('repeats', () => {
  it.each([
    ['after a row', [`${ROW} x4`]],
    ['touching the barline', [`${ROW}X4`]],
    ['in words', [`${ROW} (play 4 times)`]],
    ['after the count line', [ROW, '  1+2+3+4+ 1+2+3+4+  4x']],
    ['under the system', [ROW, '(x4)']],
    ['above the system', ['Repeat 4x', ROW]],
    ['in a bracket', [' |----REPEAT-4X----|', ROW]],
    ['in a section name', ['Verse ×4', ROW]],
    ['stated twice', ['Verse (x4)', `${ROW} x4`]],
  ])('reads a count %s', (_name, lines) => {
    expect(listRepeatRanges(...lines)).toEqual(['0-1 x4']);
  });

  it('applies each bracket to the measures under it', () => {
    expect(listRepeatRanges(' |---x3---|---2x---|', ROW)).toEqual(['0-0 x3', '1-1 x2']);
  });

  it('gives a count between two systems to the one above', () => {
    expect(listRepeatRanges(ROW, 'x3', ROW)).toEqual(['0-1 x3']);
  });

  it('repeats all systems of a section', () => {
    expect(listRepeatRanges('Verse x2', ROW, '', ROW, '', 'Chorus', ROW)).toEqual(['0-3 x2']);
  });

  it('reads repeat signs at barlines', () => {
    expectMeasures(importLines('S|o---|:oo--|ooo-:| x3').content, [
      { subdivision: 4, snare: 'x' },
      { subdivision: 4, snare: 'xx', repeatStart: true },
      { subdivision: 4, snare: 'xxx', repeatEnd: true, repeatCount: 3 },
    ]);
  });

  it('writes out a repeat that shares a barline with an inner one', () => {
    const { content, warnings } = importLines(' |-------x2--------|', ' |---x3---|', ROW);
    expect(countPlayedMeasures(content)).toBe(8);
    expect(warnings).toEqual([expect.stringContaining('written out')]);
  });

  it('copies the previous measure for "%"', () => {
    const measure = { subdivision: 4, snare: 'x-xx' } as const;
    expectMeasures(importLines('S|o-oo|  % |').content, [measure, measure]);
  });
});
