import { uniq } from 'es-toolkit';

import { parseChartContent } from '@/src/chart/schema';
import { getSlotGrid } from '@/src/chart/slot-grid';
import { generateHits } from '@/src/playback/hits';
import { findPattern, PATTERNS } from '@/test/patterns';

import { FILLS } from '../fills';
import { GROOVES } from '../grooves';
import { parsePatternMeasures } from '../pattern';
import { createPreviewChart } from '../preview-chart';
import { RUDIMENTS } from '../rudiments';

const ONE_PASS = { startMeasureIndex: 0, loop: false, countInBars: 0 };

describe('the built-in collection', () => {
  it('has at least 24 grooves, 12 fills and the 40 rudiments', () => {
    expect(GROOVES.length).toBeGreaterThanOrEqual(24);
    expect(FILLS.length).toBeGreaterThanOrEqual(12);
    expect(RUDIMENTS).toHaveLength(40);
  });

  it('gives every pattern its own name', () => {
    const names = PATTERNS.map((pattern) => pattern.name);
    expect(uniq(names)).toEqual(names);
  });

  it('gives every pattern its own notes or stickings', () => {
    const notations = PATTERNS.map((pattern) => JSON.stringify(parsePatternMeasures(pattern)));
    expect(uniq(notations)).toEqual(notations);
  });

  it.each(PATTERNS)('writes every slot of every row of $name', (pattern) => {
    const { slots } = getSlotGrid(pattern.timeSig, pattern.subdivision, pattern.tuplets);
    const rows = pattern.measures.flatMap((measure) => Object.values(measure));
    expect(uniq(rows.map((row) => row.replaceAll(' ', '').length))).toEqual([slots.length]);
  });

  it.each(PATTERNS)('makes a valid chart of $name', (pattern) => {
    const chart = createPreviewChart(pattern);
    expect(parseChartContent(chart)).toEqual(chart);
  });

  it('needs no more than two hands on any slot', () => {
    const unplayable = PATTERNS.filter((pattern) =>
      parsePatternMeasures(pattern).some(({ notes }) => {
        const handNotes = notes.filter(({ piece }) => piece !== 'kick' && piece !== 'hhPedal');
        return handNotes.some((note, index) => handNotes[index + 2]?.slot === note.slot);
      }),
    );
    expect(unplayable).toEqual([]);
  });

  it.each(['Linear funk', 'Linear sixteenths'])('never plays two notes together in %s', (name) => {
    const slots = parsePatternMeasures(findPattern(name))[0].notes.map((note) => note.slot);
    expect(uniq(slots)).toEqual(slots);
  });

  it.each(RUDIMENTS)('gives each note of $name a sticking', (rudiment) => {
    for (const { notes, stickings } of parsePatternMeasures(rudiment)) {
      expect(stickings?.map(({ slot }) => slot)).toEqual(notes.map(({ slot }) => slot));
    }
  });

  it.each([
    ['Five stroke roll', 5, 4],
    ['Six stroke roll', 6, 4],
    ['Seven stroke roll', 7, 4],
    ['Nine stroke roll', 9, 2],
    ['Ten stroke roll', 10, 2],
    ['Eleven stroke roll', 11, 2],
    ['Thirteen stroke roll', 13, 2],
    ['Fifteen stroke roll', 15, 2],
    ['Seventeen stroke roll', 17, 2],
  ])('plays the %s as %i strokes', (name, strokeCount, rollCount) => {
    const hits = [...generateHits(createPreviewChart(findPattern(name)), ONE_PASS)];
    expect(hits).toHaveLength(strokeCount * rollCount);
  });
});

describe('createPreviewChart', () => {
  it('keeps the eighth note of the open chart in another time signature', () => {
    const preview = createPreviewChart(findPattern('Six-eight ballad'), {
      timeSig: '4/4',
      bpm: 60,
    });
    const hiHatTimes = [...generateHits(preview, ONE_PASS)]
      .filter((hit) => hit.piece === 'hhClosed')
      .map((hit) => hit.timeSeconds);
    expect(hiHatTimes).toEqual([0, 0.5, 1, 1.5, 2, 2.5]);
  });
});
