import { listMeasures } from '@/src/chart/measures';
import { createIdSequence } from '@/test/chart-builders';
import { expectImportError, expectMeasures } from '@/test/import-assertions';
import { importGrooveScribeUrl } from '..';

const ADDRESS = 'https://example.com/groove/';

function importText(text: string) {
  return importGrooveScribeUrl(text, createIdSequence());
}

/** The first duplicate wins, so the rows that `query` omits are silent. */
function importQuery(query: string) {
  return importText(`${ADDRESS}?${query}&H=|-|&S=|-|&K=|-|`);
}

describe('rows', () => {
  it('reads every hi-hat symbol, including "+"', () => {
    expectMeasures(importQuery('H=|x+XorRbBcm------|').content, [
      {
        hhClosed: 'xxa',
        hhOpen: '---x',
        ride: '----xxbb',
        crash: '--------x',
        cowbell: '---------x',
      },
    ]);
  });

  it('reads every snare symbol', () => {
    expectMeasures(importQuery('S=|oOgxfdbB--------|').content, [{ snare: 'xagrFdzz' }]);
  });

  it('reads the kick and the hi-hat foot from one row', () => {
    expectMeasures(importQuery('K=|oxX-------------|').content, [{ kick: 'x-x', hhPedal: '-xx' }]);
  });

  it('writes the first and fourth toms as the high and floor toms', () => {
    const { content } = importQuery('Div=4&T1=|ox--|&T4=|--ox|');
    expectMeasures(content, [{ subdivision: 4, tom1: 'xx', tom3: '--xx' }]);
  });

  it('moves the third of four toms, with a warning', () => {
    const { content, warnings } = importQuery('Div=4&T1=|o---|&T2=|-o--|&T3=|--o-|&T4=|---o|');
    expectMeasures(content, [{ subdivision: 4, tom1: 'x', tom2: '-xx', tom3: '---x' }]);
    expect(warnings).toEqual([expect.stringContaining('1 tom 3 hit was written as tom 2')]);
  });

  it('reads stickings', () => {
    const { content } = importQuery('Div=4&S=|oooo|&Stickings=|RlrL|');
    expectMeasures(content, [{ subdivision: 4, snare: 'xxxx', sticking: 'RLRL' }]);
  });

  it('warns about each symbol that a chart cannot write', () => {
    expect(importQuery('Div=4&H=|snNq|&Stickings=|Bc--|').warnings).toEqual([
      '1 unknown symbol was left out.',
      '1 stacker hit was written as crash.',
      '2 metronome clicks were left out.',
      '1 both-hands sticking was left out.',
      '1 printed count was left out of the stickings.',
    ]);
  });

  it('plays the default groove for omitted and empty rows', () => {
    expectMeasures(importText(`${ADDRESS}?Div=8&S=`).content, [
      { subdivision: 8, hhClosed: 'xxxxxxxx', snare: '--a---a-', kick: 'x---x---' },
    ]);
  });

  it('has no default hi-hat in the mixed division', () => {
    const { content } = importText(`${ADDRESS}?Div=48`);
    expectMeasures(content, [{ subdivision: 4, snare: '-a-a', kick: 'x-x-' }]);
  });

  it('spreads a row of half the length', () => {
    expectMeasures(importQuery('S=|-o-----o|').content, [{ subdivision: 8, snare: '-x-----x' }]);
  });

  it('samples a row of twice the length, with a warning', () => {
    const { content, warnings } = importQuery('Div=4&S=|--oo--o-|');
    expectMeasures(content, [{ subdivision: 4, snare: '-x-x' }]);
    expect(warnings).toEqual(['1 note was left out of a row that is longer than the groove.']);
  });

  it('cuts a slightly long row, with a warning', () => {
    const { content, warnings } = importQuery('Div=4&S=|o--ooo|');
    expectMeasures(content, [{ subdivision: 4, snare: 'x--x' }]);
    expect(warnings).toEqual([expect.stringContaining('2 notes were left out')]);
  });
});

describe('settings', () => {
  it('reads division 12 as triplets on every beat', () => {
    const tuplets = [0, 1].map((beatIndex) => ({ beatIndex, slotCount: 3 as const }));
    const { content } = importQuery('TimeSig=2/4&Div=12&H=|r--r-r|');
    expectMeasures(content, [{ subdivision: 4, tuplets, ride: 'x-- x-x' }]);
  });

  it('separates sixteenths from triplets in division 48', () => {
    const { content } = importQuery('TimeSig=2/4&Div=48&S=|o--o--o--o--o---o---o---|');
    expectMeasures(content, [{ tuplets: [{ beatIndex: 1, slotCount: 3 }], snare: 'xxxx xxx' }]);
  });

  it('doubles the tempo in x/8', () => {
    const { content } = importQuery('TimeSig=6%2F8&Tempo=70');
    expect(content).toMatchObject({ timeSig: '6/8', bpm: 140 });
  });

  it.each([8, 16])('swings 1/%d at that division', (subdivision) => {
    const { content } = importQuery(`Div=${subdivision}&Swing=33`);
    expect(content.swing).toEqual({ subdivision, percent: 33 });
  });

  it('reduces a swing above 50%, with a warning', () => {
    const { content, warnings } = importQuery('Swing=62');
    expect(content.swing?.percent).toBe(50);
    expect(warnings).toEqual(['The swing was reduced from 62% to 50%.']);
  });

  it('reads more than ten measures', () => {
    expect(importQuery('Measures=12').content.measureOrder).toHaveLength(12);
  });

  it('splits a time signature that a chart lacks', () => {
    const { content, warnings } = importQuery('TimeSig=9/4&Div=4&S=|o---o---o|');
    expectMeasures(content, [
      { subdivision: 4, snare: 'x' },
      { subdivision: 4, timeSig: '5/4', snare: 'x---x' },
    ]);
    expect(warnings).toEqual(['The time signature 9/4 was written as 4/4 and 5/4.']);
  });

  it('decodes "+" in a title as a space', () => {
    expect(importQuery('Title=R%26B+1%2B2').content.title).toBe('R&B 1+2');
  });

  it('keeps a malformed percent escape as text', () => {
    expect(importQuery('Title=100%').content.title).toBe('100%');
  });

  it('writes the comment as a cue', () => {
    expect(listMeasures(importQuery('Comments=Lay%20back').content)[0].cue).toBe('Lay back');
  });

  it('ignores the case of names, later duplicates and unknown parameters', () => {
    expect(importQuery('tEmPo=90&&Mode=view&Tempo=120').content.bpm).toBe(90);
  });
});

describe('text around the link', () => {
  const link = `${ADDRESS}?Title=Slow%20jam&K=|o---o-o-|`;

  it.each([
    ['a message', `Can you play this? ${link} See you & Sam at 5`],
    ['a full stop', `It is ${link}.`],
    ['parentheses', `My groove (${link}), slowly`],
    ['angle brackets', `<${link}>`],
    ['Markdown', `[${link}](${link})`],
    ['HTML', `<a href="${link.replace('&', '&amp;')}">groove</a>`],
    ['a fragment', `${link}#top`],
    ['other lines', `Hi,\r\n\r\n${link}\r\nThanks`],
    ['encoded barlines', link.replaceAll('|', '%7C')],
    ['a decoded title', link.replace('%20', ' ')],
  ])('reads a link with %s', (_name, text) => {
    expect(importText(text)).toEqual(importText(link));
  });

  it('reads the first of two links, with a warning', () => {
    const { content, warnings } = importText(`${link} or ${ADDRESS}?Tempo=60&Div=8`);
    expect(content).toEqual(importText(link).content);
    expect(warnings).toEqual(['1 more link was left out. Import each link on its own.']);
  });
});

it.each([
  ['a short link', 'https://gscribe.com/share/abc123', /short link/],
  ['too many measures', `${ADDRESS}?Measures=999999999`, /more than 500 measures/],
  ['an unreadable time signature', `${ADDRESS}?TimeSig=4/5`, /time signature/],
  ['an unknown division', `${ADDRESS}?Div=20`, /1\/20 notes/],
  ['more than 2 MB', `${ADDRESS}?Div=8&H=`.padEnd(2 * 1024 * 1024 + 1, 'x'), /2 MB/],
])('refuses %s', (_name, text, message) => {
  expectImportError(() => importText(text), message);
});
