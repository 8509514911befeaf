import { mapValues, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { listMeasures } from '@/src/chart/measures';
import { TIME_SIGS } from '@/src/chart/time-signatures';
import { PROPERTY_SEED } from '@/test/chart-arbitraries';
import { buildChart } from '@/test/chart-builders';

import { flattenItems, translateItems } from '../display-list';
import { GLYPHS } from '../generated/glyphs';
import { PAPER_SIZES } from '../paper';
import { renderSvgPages } from '../svg-pages';
import {
  assertProperty,
  chordArbitrary,
  pageOptionsArbitrary,
  songArbitrary,
} from './support/arbitraries';
import { findCollisions } from './support/collisions';
import {
  engraveMeasures,
  engravePages,
  engraveSystems,
  findItems,
  findLines,
  getLayerBounds,
} from './support/engrave';
import { FUNK } from './support/sample-measures';

/** In points: the margin less half the thickness of a line that ends on it. */
const MARGIN = 35.5;

function engraveLayers(...parameters: Parameters<typeof engravePages>) {
  return engravePages(...parameters).flatMap(({ header, systems }) => [header, ...systems]);
}

describe('the generated cases', () => {
  const cases = fc.sample(fc.tuple(songArbitrary, pageOptionsArbitrary), {
    seed: PROPERTY_SEED,
    numRuns: 40,
  });

  test('have every time signature', () => {
    const measures = cases
      .flatMap(([content]) => engraveSystems(content))
      .flatMap((system) => system.measures);
    const timeSigs = measures.map(({ frame }) => frame.grid.timeSig);
    expect(new Set(timeSigs)).toEqual(new Set(Object.keys(TIME_SIGS)));
  });

  test('print every glyph other than the digit 0', () => {
    const printedGlyphs = cases
      .flatMap(([content, options]) => engraveLayers(content, options))
      .flatMap(({ items }) => flattenItems(items))
      .flatMap((item) => (item.kind === 'glyph' ? item.glyph : []));
    expect(new Set([...printedGlyphs, 'timeSig0'])).toEqual(new Set(Object.keys(GLYPHS)));
  });
});

test('the order of notes and stickings does not change the engraving', () => {
  const property = fc.property(songArbitrary, pageOptionsArbitrary, (content, options) => {
    const measures = mapValues(content.measures, (measure) => ({
      ...measure,
      notes: measure.notes.toReversed(),
      stickings: measure.stickings?.toReversed(),
    }));
    expect(renderSvgPages({ ...content, measures }, options)).toEqual(
      renderSvgPages(content, options),
    );
  });
  assertProperty(property);
});

test('every note has one head', () => {
  const property = fc.property(songArbitrary, (content) => {
    const headCount = sumBy(
      engraveSystems(content),
      (system) => findItems(system, 'notehead').length,
    );
    expect(headCount).toBe(sumBy(listMeasures(content), (measure) => measure.notes.length));
  });
  assertProperty(property);
});

test('path data holds only finite numbers with one sign', () => {
  const property = fc.property(songArbitrary, pageOptionsArbitrary, (content, options) => {
    expect(
      renderSvgPages(content, options)
        .join('')
        .match(/NaN|Infinity|--|\de/),
    ).toBeNull();
  });
  assertProperty(property);
});

test('no two symbols collide', () => {
  const property = fc.property(songArbitrary, pageOptionsArbitrary, (content, options) => {
    expect(engraveLayers(content, options).flatMap(({ items }) => findCollisions(items))).toEqual(
      [],
    );
  });
  assertProperty(property);
});

test('no two symbols collide in a beat of large chords', () => {
  const beatArbitrary = fc.dictionary(fc.nat(11).map(String), chordArbitrary, { maxKeys: 4 });
  const property = fc.property(beatArbitrary, (chordBySlot) => {
    const content = buildChart([{ timeSig: '3/8', subdivision: 32 }]);
    const notes = Object.entries(chordBySlot).flatMap(([slot, chord]) =>
      chord.map((note) => ({ ...note, slot: Number(slot) })),
    );
    const [system] = engraveSystems({
      ...content,
      measures: { m1: { ...content.measures.m1, notes } },
    });
    expect(findCollisions(system.items)).toEqual([]);
  });
  assertProperty(property, 300);
});

test('the collision check finds accents that are moved onto their beams', () => {
  const system = engraveMeasures(FUNK);
  const movedAccents = translateItems(findItems(system, 'articulation'), 0, 1);
  expect(findCollisions([...system.items, ...movedAccents])).toContain('articulation beam');
});

test('every part of a hairpin is at least 3 spaces long', () => {
  const property = fc.property(songArbitrary, pageOptionsArbitrary, (content, options) => {
    const lines = engraveSystems(content, options).flatMap((system) =>
      findLines(system, 'hairpin'),
    );
    expect(Math.min(...lines.map((line) => line.dx))).toBeGreaterThan(2.99);
  });
  assertProperty(property);
});

test('nothing passes the margins', () => {
  const property = fc.property(songArbitrary, pageOptionsArbitrary, (content, options) => {
    const { width, height } = PAPER_SIZES[options.paperSize];
    for (const { left, top, right, bottom } of engraveLayers(content, options).map(
      getLayerBounds,
    )) {
      expect(Math.min(left, top, width - right, height - bottom)).toBeGreaterThan(MARGIN);
    }
  });
  assertProperty(property);
});

test('the marks of neighbouring systems are 2 spaces apart', () => {
  const property = fc.property(songArbitrary, pageOptionsArbitrary, (content, options) => {
    for (const { header, systems } of engravePages(content, options)) {
      const bounds = [header, ...systems].map(getLayerBounds);
      const gaps = systems.map(
        ({ staffSpace }, index) => (bounds[index + 1].top - bounds[index].bottom) / staffSpace,
      );
      expect(Math.min(...gaps)).toBeGreaterThan(1.99);
    }
  });
  assertProperty(property);
});
