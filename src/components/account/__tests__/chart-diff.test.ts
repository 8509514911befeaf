import { formatRange } from '@/src/chart/measure-range';
import { buildChart, buildHairpin } from '@/test/chart-builders';

import { diffCharts, listDifferingIndexes } from '../conflict/chart-diff';
import { describeDiff } from '../conflict/descriptions';
import { listExcerpts } from '../conflict/excerpts';

/** One letter per measure, which is its id. An upper-case letter adds a note to that measure. */
function buildVersion(letters, overrides = {}) {
  const measures = Array.from(letters, (letter) => {
    const id = letter.toLowerCase();
    return { id, snare: letter === id ? '' : 'x' };
  });
  return buildChart(measures, overrides);
}

describe('differing measures', () => {
  it.each([
    ['nothing in equal versions', 'abc', 'abc', [], []],
    ['an edited measure on both sides', 'abc', 'aBc', [1], [1]],
    ['only an inserted measure', 'abc', 'axbc', [], [1]],
    ['only a measure that the other side deleted', 'abc', 'ac', [1], []],
    ['an edit after an insertion at its index on each side', 'abC', 'xabc', [2], [0, 3]],
    ['a moved measure where each side has it', 'Abcd', 'bcdA', [0], [3]],
    ['nothing when both sides added equal measures', 'abx', 'aby', [], []],
    ['different measures that both sides added', 'abX', 'abyz', [2], [2, 3]],
  ])('marks %s', (_, mine, theirs, expectedMine, expectedTheirs) => {
    const diff = diffCharts(buildVersion(mine), buildVersion(theirs));

    expect(listDifferingIndexes(diff, 'mine')).toEqual(expectedMine);
    expect(listDifferingIndexes(diff, 'theirs')).toEqual(expectedTheirs);
  });

  it('marks the measures under a hairpin that one side lacks', () => {
    const hairpins = [buildHairpin('cresc', ['b', 0], ['c', 15])];

    const diff = diffCharts(buildVersion('abcd'), buildVersion('abcd', { hairpins }));

    expect(listDifferingIndexes(diff, 'mine')).toEqual([1, 2]);
  });

  it('treats an undefined field as absent', () => {
    expect(diffCharts(buildChart([{ cue: undefined }]), buildChart([{}])).measures).toEqual([]);
  });

  it('ignores the order in which notes are stored', () => {
    const [mine, theirs] = [buildChart([{ kick: 'xx' }]), buildChart([{ kick: 'xx' }])];
    theirs.measures.m1.notes.reverse();

    expect(diffCharts(mine, theirs).measures).toEqual([]);
  });
});

it.each([
  ['Measure 2 is different.', 'aBcde', {}],
  ['Measures 1, 3 and 4 are different.', 'AbCDe', {}],
  ['5 measures are different.', 'ABCDE', {}],
  ['2 measures are different.', 'xAbcde', {}],
  ['The tempo is different.', 'abcde', { bpm: 90 }],
  ['The title, the tempo and measure 6 are different.', 'abcdef', { title: 'New', bpm: 90 }],
  ['The music is the same in both.', 'abcdx', {}],
])('describes a conflict as "%s"', (expectedText, theirs, overrides) => {
  expect(describeDiff(diffCharts(buildVersion('abcde'), buildVersion(theirs, overrides)))).toBe(
    expectedText,
  );
});

describe('excerpts', () => {
  it.each([
    ['the first measures when none differs', 'abcd', 'abcd', ['Measures 1–2 | Measures 1–2']],
    ['neighbouring differences together', 'abcd', 'abCD', ['Measures 3–4 | Measures 3–4']],
    [
      'distant differences apart',
      'abcde',
      'aBcdE',
      ['Measures 1–2 | Measures 1–2', 'Measures 4–5 | Measures 4–5'],
    ],
    [
      'the same measures after an insertion',
      'abcd',
      'xabcD',
      ['Measures 1–2 | Measures 1–2', 'Measures 3–4 | Measures 4–5'],
    ],
    [
      'every added measure beside the end of a shorter version',
      'a',
      'axyz',
      ['Measure 1 | Measures 1–2', 'Measure 1 | Measures 3–4'],
    ],
  ])('shows %s', (_, mine, theirs, expectedExcerpts) => {
    const { measures } = diffCharts(buildVersion(mine), buildVersion(theirs));

    const excerpts = listExcerpts(measures, { mine: mine.length, theirs: theirs.length });

    expect(
      excerpts.map((excerpt) => `${formatRange(excerpt.mine)} | ${formatRange(excerpt.theirs)}`),
    ).toEqual(expectedExcerpts);
  });
});
