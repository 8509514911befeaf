import { buildChart, createIdSequence, renumberMeasures } from '@/test/chart-builders';

import { createRange } from '../../measure-range';
import { countPlayedMeasures } from '../../repeats';
import { getNextExerciseName, listSections } from '../../sections';
import { duplicateSection, moveSection } from '../sections';

const SONG = [{}, { section: 'Verse' }, {}, { section: 'Chorus' }];

describe('listSections', () => {
  it('partitions the chart, with an unnamed opening', () => {
    expect(listSections(buildChart(SONG))).toEqual([
      { name: undefined, range: createRange(0) },
      { name: 'Verse', range: createRange(1, 2) },
      { name: 'Chorus', range: createRange(3) },
    ]);
  });
});

describe('getNextExerciseName', () => {
  it.each([
    [0, 'Exercise 1'],
    [2, 'Exercise 5'],
  ])('at measure index %i is "%s"', (measureIndex, expectedName) => {
    const chart = buildChart([{ section: 'Exercise 4: flams' }, { section: 'Solo' }, {}]);

    expect(getNextExerciseName(chart, measureIndex)).toBe(expectedName);
  });
});

describe('duplicateSection', () => {
  it('copies the name and repeat of a section, even of one measure', () => {
    const vamp = { section: 'Vamp', kick: 'x', repeatStart: true, repeatEnd: true, repeatCount: 8 };
    const outro = { section: 'Outro' };

    const edited = duplicateSection(buildChart([vamp, outro]), 0, createIdSequence());

    expect(renumberMeasures(edited)).toStrictEqual(buildChart([vamp, vamp, outro]).measures);
  });
});

describe('moveSection', () => {
  it('moves all measures of the section together', () => {
    expect(moveSection(buildChart(SONG), 1, 2).measureOrder).toEqual(['m1', 'm4', 'm2', 'm3']);
  });

  it('names an unnamed opening that another section moves ahead of', () => {
    const sections = listSections(moveSection(buildChart(SONG), 1, 0));

    expect(sections.map((section) => section.name)).toEqual(['Verse', 'Opening', 'Chorus']);
  });

  it('keeps the played length of an opening that repeats without a start barline', () => {
    const chart = buildChart([{ section: 'Intro' }, { repeatEnd: true }, { section: 'Verse' }]);

    expect(countPlayedMeasures(moveSection(chart, 0, 1))).toBe(5);
  });

  it.each([-1, 0, 3])('ignores a move of the first section to index %i', (toIndex) => {
    const chart = buildChart(SONG);

    expect(moveSection(chart, 0, toIndex)).toBe(chart);
  });
});
