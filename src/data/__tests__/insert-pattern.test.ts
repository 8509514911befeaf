import fc from 'fast-check';

import { getMeasureAt, listMeasures } from '@/src/chart/measures';
import type { ChartContent } from '@/src/chart/model';
import { parseChartContent } from '@/src/chart/schema';
import { chartArbitrary, PROPERTY_SEED } from '@/test/chart-arbitraries';
import { buildChart, buildMeasure, createIdSequence } from '@/test/chart-builders';
import { findPattern, PATTERNS } from '@/test/patterns';

import { getInsertionRange, insertPattern, type Insertion } from '../insert-pattern';

const ROCK = {
  hhClosed: 'x-x- x-x- x-x- x-x-',
  snare: '---- x--- ---- x---',
  kick: 'x--- ---- x--- ----',
};
const ROCK_NOTE_COUNT = 12;
const CRASH = { crash: 'x' };

function insertByName(content: ChartContent, name: string, options: Partial<Insertion> = {}) {
  const insertion = { pattern: findPattern(name), measureIndex: 0, measureCount: 1, ...options };
  return insertPattern(content, insertion, createIdSequence());
}

function listNoteCounts(content: ChartContent) {
  return listMeasures(content).map((measure) => measure.notes.length);
}

describe('insertPattern', () => {
  it('writes an eighth-note groove on the finer grid of the selected empty measure', () => {
    expect(insertByName(buildChart(), 'Eighth-note rock')).toEqual(buildChart([ROCK, {}]));
  });

  it('refines a grid that is too coarse for the groove', () => {
    const inserted = insertByName(buildChart([{ subdivision: 4 }]), 'Boom bap');
    expect(getMeasureAt(inserted, 0).subdivision).toBe(16);
  });

  it('uses empty measures before it adds any', () => {
    const inserted = insertByName(buildChart(), 'Eighth-note rock', { measureCount: 4 });
    expect(inserted.measureOrder.slice(0, 2)).toEqual(['m1', 'm2']);
    expect(listNoteCounts(inserted)).toEqual(Array(4).fill(ROCK_NOTE_COUNT));
  });

  it('writes after a selected measure that has notes, and before the next one that has', () => {
    const chart = buildChart([CRASH, {}, CRASH]);
    const inserted = insertByName(chart, 'Eighth-note rock', { measureCount: 2 });
    expect(listNoteCounts(inserted)).toEqual([1, ROCK_NOTE_COUNT, ROCK_NOTE_COUNT, 1]);
  });

  it('leaves empty measures before the selection silent', () => {
    const inserted = insertByName(buildChart(), 'Eighth-note rock', { measureIndex: 1 });
    expect(listNoteCounts(inserted)).toEqual([0, ROCK_NOTE_COUNT]);
  });

  it('keeps the section, cue and repeat marks of the measures that it writes', () => {
    const marks = {
      section: 'Verse',
      cue: 'tight',
      repeatStart: true,
      repeatEnd: true,
      repeatCount: 5,
    };
    expect(insertByName(buildChart([marks]), 'Eighth-note rock')).toEqual(
      buildChart([{ ...marks, ...ROCK }]),
    );
  });

  it('alternates the measures of a two-measure groove', () => {
    const inserted = insertByName(buildChart(), 'Bossa nova', { measureCount: 4 });
    expect(listNoteCounts(inserted)).toEqual([15, 14, 15, 14]);
  });

  it('never writes half of a two-measure groove', () => {
    const insertion = { pattern: findPattern('Bossa nova'), measureIndex: 0, measureCount: 1 };
    expect(getInsertionRange(buildChart([{}]), insertion)).toEqual({ startIndex: 0, endIndex: 1 });
  });

  it('gives only the written measures the time signature of the groove', () => {
    const inserted = insertByName(buildChart(), 'Seven-eight rock');
    expect(inserted.timeSig).toBe('4/4');
    expect(listMeasures(inserted).map((measure) => measure.timeSig)).toEqual(['7/8', undefined]);
  });

  it('cuts the groove to a measure that has its own shorter time signature', () => {
    const inserted = insertByName(buildChart([{ timeSig: '2/4' }]), 'Eighth-note rock');
    expect(getMeasureAt(inserted, 0)).toEqual(
      buildMeasure({ timeSig: '2/4', hhClosed: 'x-x- x-x-', snare: '---- x---', kick: 'x' }),
    );
  });

  it('names a section after a titled rudiment', () => {
    const inserted = insertByName(buildChart(), 'Flamacue', { measureCount: 2, isTitled: true });
    expect(listMeasures(inserted).map((measure) => measure.section)).toEqual([
      'Flamacue',
      undefined,
    ]);
  });

  it('keeps an existing section name in place of the title', () => {
    const inserted = insertByName(buildChart([{ section: 'Warm-up' }]), 'Flam', { isTitled: true });
    expect(getMeasureAt(inserted, 0).section).toBe('Warm-up');
  });

  describe('in a chart of 498 measures whose last two are empty', () => {
    const chart = buildChart([...Array(496).fill(CRASH), {}, {}]);

    it('fills the chart to 500 measures', () => {
      const inserted = insertByName(chart, 'Disco', { measureIndex: 496, measureCount: 4 });
      expect(inserted.measureOrder).toHaveLength(500);
    });

    it('changes nothing when the groove would exceed 500 measures', () => {
      expect(insertByName(chart, 'Disco', { measureIndex: 497, measureCount: 4 })).toBe(chart);
    });
  });

  it('leaves any chart valid, with every measure that had notes unchanged', () => {
    const property = fc.property(
      chartArbitrary(),
      fc.constantFrom(...PATTERNS),
      fc.nat(),
      fc.constantFrom(1, 2, 4),
      (chart, pattern, position, measureCount) => {
        const measureIndex = position % chart.measureOrder.length;
        const inserted = insertByName(chart, pattern.name, { measureIndex, measureCount });
        expect(parseChartContent(inserted)).toEqual(inserted);
        for (const measure of listMeasures(chart).filter(({ notes }) => notes.length > 0)) {
          expect(inserted.measures[measure.id]).toBe(measure);
        }
      },
    );
    fc.assert(property, { seed: PROPERTY_SEED, numRuns: 150 });
  });
});
