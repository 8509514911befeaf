import { expectImportError, expectMeasures } from '@/test/import-assertions';
import { importLines } from './import-lines';

const TAB = [
  'HH|x-x-x-x-x-x-x-x-|x-x-x-x-x-x-x-o-|',
  'SD|----o--g----o---|----o-------o--o|',
  'BD|o-------o-o-----|o-------o-------|',
  '',
  'CC|x---------------|',
  'SD|----o-------o-oo|',
  'BD|o-------o-------|',
].join('\n');

it('reads the measures of each system in order', () => {
  const { content, warnings } = importLines(TAB);
  expectMeasures(content, [
    { hhClosed: 'x-x-x-x-x-x-x-x-', snare: '----x--g----x---', kick: 'x-------x-x-----' },
    {
      hhClosed: 'x-x-x-x-x-x-x---',
      hhOpen: '--------------x-',
      snare: '----x-------x--x',
      kick: 'x-------x-------',
    },
    { crash: 'x', snare: '----x-------x-xx', kick: 'x-------x-------' },
  ]);
  expect(warnings).toEqual([]);
});

it.each([
  ['Windows line endings', TAB.replaceAll('\n', '\r\n')],
  ['classic Mac line endings', TAB.replaceAll('\n', '\r')],
  ['an empty line after every line', TAB.replaceAll('\n', '\n\n')],
  ['no empty line between systems', TAB.replace('\n\n', '\n')],
  ['a ruler between systems', TAB.replace('\n\n', '\n====================\n')],
  ['a byte order mark', `\ufeff${TAB}`],
  ['lower-case labels', TAB.toLowerCase()],
  ['indentation with tabs', TAB.replace(/^/gm, '\t')],
  ['indentation that the first line lost', TAB.replaceAll('\n', '\n    ')],
  ['non-breaking spaces', TAB.replace(/^(\w+)/gm, '\u00a0$1\u00a0')],
  ['trailing spaces', TAB.replace(/$/gm, '  ')],
  ['mail quoting', TAB.replace(/^/gm, '> ')],
  ['forum tags', `[tab]${TAB}[/tab]`],
  ['HTML tags', `<pre>${TAB}</pre>`],
  ['wrapped rows', TAB.replace(/^.{28}/gm, '$&\n')],
  ['a ghost note in parentheses', TAB.replace('-g-', '(o)')],
  ['a Markdown fence', `\`\`\`text\n${TAB}\n\`\`\``],
  ['colons after the labels', TAB.replace(/^(\w+)/gm, '$1: ')],
  ['colons in place of the first barline', TAB.replace(/^(\w+)\|/gm, '$1:')],
  ['double barlines', TAB.replaceAll('|', '||')],
  ['no closing barline', TAB.replace(/\|$/gm, '')],
  ['spaces in place of barlines', TAB.replaceAll('|', ' ')],
  ['box-drawing characters', TAB.replaceAll('|', '│').replaceAll('-', '─')],
  ['dots as rests', TAB.replaceAll('-', '.')],
  ['spaces as rests', TAB.replaceAll('-', ' ')],
  ['spaces around barlines', TAB.replaceAll('|', ' | ')],
  ['spaces between beats', TAB.replace(/[-xog]{4}/g, '$& ')],
  ['spaces between notes', TAB.replace(/[-xog]/g, '$& ')],
  ['a leading dash in each measure', TAB.replace(/\|(?=.)/g, '|-')],
  [
    'a leading dash that touches the label',
    TAB.replace(/\|(?=.)/g, '|-').replace(/^(\w+)\|/gm, '$1'),
  ],
  ['a trailing dash in each measure', TAB.replace(/([-o])\|/g, '$1-|')],
  ['a dash at both ends of each measure', TAB.replace(/[-xog]{16}/g, '-$&-')],
  ['the long dashes of a phone keyboard', TAB.replaceAll('--', '—')],
  ['the long dashes of a blog', TAB.replaceAll('---', '—').replaceAll('--', '–')],
  ['an en dash for each hyphen', TAB.replaceAll('-', '–')],
  ['prose with a barline', `Keep it light | the band is loud.\n\n${TAB}\n\nEnjoy, and rate it!`],
  ['a legend of symbols', `|-x-| hit   |-o-| open\n|-g-|: ghost note\n\n${TAB}`],
  ['a legend of rows', `CC|-Crash cymbal----|\nBD|-Bass drum-------|\n\n${TAB}`],
])('gives the same result with %s', (_name, text) => {
  expect(importLines(text)).toEqual(importLines(TAB));
});

it('gives unlabelled rows the labels of the system above', () => {
  const { content } = importLines('S|-o-o|', 'B|o-o-|', '', ' |-ooo|', ' |o---|');
  expectMeasures(content, [
    { subdivision: 4, snare: '-x-x', kick: 'x-x-' },
    { subdivision: 4, snare: '-xxx', kick: 'x---' },
  ]);
});

it('divides a long row without barlines into measures of sixteenths', () => {
  const measure = { snare: 'xx-------------x' };
  const { content } = importLines(`Snare ${'oo-------------o'.repeat(3)}`);
  expectMeasures(content, [measure, measure, measure]);
});

it('reads beats that only spaces separate', () => {
  expectMeasures(importLines('SD: oo-- o--- ---- ---o').content, [
    { snare: 'xx-- x--- ---- ---x' },
  ]);
});

it('aligns rows that have neither barlines nor drawn rests', () => {
  const { content } = importLines('Hihat: x x x x x x x x', 'Snare:     o       o');
  expectMeasures(content, [{ subdivision: 8, hhClosed: 'xxxxxxxx', snare: '--x---x-' }]);
});

it('joins beats that barlines separate, with a warning', () => {
  const { content, warnings } = importLines('S|----|o--o|ooo|o---|', 'B|o---|----|---|--o-|');
  expectMeasures(content, [
    {
      tuplets: [{ beatIndex: 2, slotCount: 3 }],
      snare: '---- x--x xxx x',
      kick: 'x--- ---- --- --x',
    },
  ]);
  expect(warnings).toEqual(['The barlines were read as beats, 4 to a measure.']);
});

it('reads each line of a tab for one drum as a system', () => {
  expectMeasures(importLines('B|o-o-|', 'B|oo--|').content, [
    { subdivision: 4, kick: 'x-x-' },
    { subdivision: 4, kick: 'xx--' },
  ]);
});

it('places a row that starts at a later barline', () => {
  const { content } = importLines('C     |x---|', 'B|o-o-|o---|');
  expectMeasures(content, [
    { subdivision: 4, kick: 'x-x-' },
    { subdivision: 4, crash: 'x', kick: 'x' },
  ]);
});

it('names a measure whose rows differ in length', () => {
  const { warnings } = importLines('H|xxxxxxxx|xxxxxxxx|', 'S|--o---o-|--o--o-|');
  expect(warnings).toEqual(['The rows of measure 2 differ in length. Check it.']);
});

it('reports an empty line that may have divided one system', () => {
  const { warnings } = importLines('H|xxxxxxxx|', '', 'S|--o---o-|', 'B|o---o---|');
  expect(warnings).toEqual([expect.stringContaining('The S row starts measure 2')]);
});

describe('guitar tabs', () => {
  const guitarTab = ['e|--------|', 'B|--------|', 'G|--0---2-|', 'D|--0---2-|', 'A|--------|'];

  it('skips one beside the drums, with a warning', () => {
    const { content, warnings } = importLines(...guitarTab, '', TAB);
    expect(content).toEqual(importLines(TAB).content);
    expect(warnings).toEqual(['5 guitar or bass lines were left out.']);
  });

  it('refuses one on its own', () => {
    expectImportError(() => importLines(...guitarTab), /guitar or bass tab/);
  });
});

it('reads 500 measures', () => {
  expect(importLines('S|o---o---|\n'.repeat(500)).content.measureOrder).toHaveLength(500);
});

it.each([
  ['empty text', '', /Nothing here looks like a drum tab/],
  ['prose', 'See you at rehearsal | bring sticks', /Nothing here looks like a drum tab/],
  ['a Markdown table', '| Song | Key |\n|------|-----|', /Nothing here looks like a drum tab/],
  ['rows without drum names', '|x-x-x-x-|\n|--o---o-|', /names a drum/],
  ['501 systems', 'S|o---o---|\n'.repeat(501), /more than 500 measures/],
  ['501 measures in one row', `S|${'o---|'.repeat(501)}`, /more than 500 measures/],
  ['501 measures without barlines', `S|${'o---'.repeat(4 * 501)}|`, /more than 500 measures/],
  [
    '501 measures through references',
    `Verse\nS|o---|\n${'\nVerse\n'.repeat(500)}`,
    /more than 500 measures/,
  ],
  ['42 rows in one system', 'T|o---|\nC|x---|\n'.repeat(21), /more than 40 rows/],
  ['more than 2 MB', TAB.padEnd(2 * 1024 * 1024 + 1), /2 MB/],
])('refuses %s', (_name, text, message) => {
  expectImportError(() => importLines(text), message);
});
