import { mapValues, range, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { getMeasureAt, listMeasures } from '@/src/chart/measures';
import { getMeasureGrid } from '@/src/chart/slot-grid';
import { chartArbitrary, PROPERTY_SEED } from '@/test/chart-arbitraries';

import { getUnionBounds } from '../bounds';
import { translateItems } from '../display-list';
import { PAPER_SIZES } from '../paper';
import { spellMeasure, type SpelledEvent } from '../rhythm';
import { layoutScreen } from '../screen-layout';
import type { Layer } from '../svg';
import { renderSvgPages } from '../svg-pages';
import { findCollisions } from './support/collisions';
import { engraveMeasures, engravePages, engraveSystems, findItems } from './support/engrave';
import { FUNK } from './support/sample-charts';

const SETTINGS = { seed: PROPERTY_SEED, numRuns: 40 };
/** In points: the margin less half the thickness of a line that ends on it. */
const MARGIN = 35.5;

const pageOptionsArbitrary = fc.record({
  paperSize: fc.constantFrom('a4', 'letter'),
  isCompact: fc.boolean(),
  showCounts: fc.boolean(),
  showDrumKey: fc.boolean(),
  measuresPerSystem: fc.constantFrom(2, 4),
});

const screenOptionsArbitrary = fc.record({
  width: fc.integer({ min: 25, max: 160 }),
  isCompact: fc.boolean(),
  isEditing: fc.boolean(),
});

const measureArbitrary = chartArbitrary({ maxMeasureCount: 1 }).map((content) => {
  const [measure] = listMeasures(content);
  return { measure, grid: getMeasureGrid(content, measure) };
});

function getWrittenTicks({ value, isDotted, tuplet }: SpelledEvent) {
  return ((1920 / value) * (isDotted ? 1.5 : 1) * (tuplet ? 2 : 3)) / 3;
}

function getLayerBounds({ items, x, y, staffSpace }: Layer) {
  const { left, top, right, bottom } = mapValues(
    getUnionBounds(items),
    (value) => value * staffSpace,
  );
  return { left: x + left, top: y + top, right: x + right, bottom: y + bottom };
}

describe('spelling', () => {
  const spellingSettings = { ...SETTINGS, numRuns: 300 };

  test('written values sum to the length of the measure', () => {
    const property = fc.property(measureArbitrary, ({ measure, grid }) => {
      fc.pre(measure.notes.length > 0);
      expect(sumBy(spellMeasure(measure, grid), getWrittenTicks)).toBe(grid.durationTicks);
    });
    fc.assert(property, spellingSettings);
  });

  test('the written values before each note add up to the onset of its slot', () => {
    const property = fc.property(measureArbitrary, ({ measure, grid }) => {
      const writtenOnsets = spellMeasure(measure, grid).flatMap((event, index, events) =>
        event.notes.map(() => sumBy(events.slice(0, index), getWrittenTicks)),
      );
      expect(writtenOnsets).toEqual(measure.notes.map((note) => grid.slots[note.slot].tick));
    });
    fc.assert(property, spellingSettings);
  });

  test('each event starts where the previous one ends', () => {
    const property = fc.property(measureArbitrary, ({ measure, grid }) => {
      const events = spellMeasure(measure, grid);
      const endTicks = events.map((event) => event.tick + event.durationTicks);
      expect([0, ...endTicks]).toEqual([...events.map((event) => event.tick), grid.durationTicks]);
    });
    fc.assert(property, spellingSettings);
  });
});

describe('pages', () => {
  test('the order of notes and stickings does not change the engraving', () => {
    const property = fc.property(chartArbitrary(), pageOptionsArbitrary, (content, options) => {
      const measures = mapValues(content.measures, (measure) => ({
        ...measure,
        notes: measure.notes.toReversed(),
        stickings: measure.stickings?.toReversed(),
      }));
      expect(renderSvgPages({ ...content, measures }, options)).toEqual(
        renderSvgPages(content, options),
      );
    });
    fc.assert(property, SETTINGS);
  });

  test('no two symbols collide', () => {
    const property = fc.property(chartArbitrary(), pageOptionsArbitrary, (content, options) => {
      expect(
        engraveSystems(content, options).flatMap(({ items }) => findCollisions(items)),
      ).toEqual([]);
    });
    fc.assert(property, SETTINGS);
  });

  test('the collision check finds accents that are moved onto their beams', () => {
    const system = engraveMeasures(FUNK);
    const movedAccents = translateItems(findItems(system, 'articulation'), 0, 1);
    expect(findCollisions([...system.items, ...movedAccents])).toContain('articulation beam');
  });

  test('nothing passes the margins', () => {
    const property = fc.property(
      chartArbitrary({ maxMeasureCount: 24 }),
      pageOptionsArbitrary,
      (content, options) => {
        const { width, height } = PAPER_SIZES[options.paperSize];
        const layers = engravePages(content, options).flatMap(({ header, systems }) => [
          header,
          ...systems,
        ]);
        for (const { left, top, right, bottom } of layers.map(getLayerBounds)) {
          expect(Math.min(left, top, width - right, height - bottom)).toBeGreaterThan(MARGIN);
        }
      },
    );
    fc.assert(property, SETTINGS);
  });

  test('the marks of neighbouring systems are 2 spaces apart', () => {
    const property = fc.property(
      chartArbitrary({ maxMeasureCount: 24 }),
      pageOptionsArbitrary,
      (content, options) => {
        for (const { header, systems } of engravePages(content, options)) {
          const bounds = [header, ...systems].map(getLayerBounds);
          const gaps = systems.map(
            ({ staffSpace }, index) => (bounds[index + 1].top - bounds[index].bottom) / staffSpace,
          );
          expect(Math.min(...gaps)).toBeGreaterThan(1.99);
        }
      },
    );
    fc.assert(property, SETTINGS);
  });
});

describe('screen', () => {
  test('no two symbols collide', () => {
    const property = fc.property(chartArbitrary(), screenOptionsArbitrary, (content, options) => {
      const { systems, getDrawing } = layoutScreen(content, options);
      expect(systems.flatMap((_, index) => findCollisions(getDrawing(index).items))).toEqual([]);
    });
    fc.assert(property, SETTINGS);
  });

  test('each drawing stays inside the box of its system', () => {
    const property = fc.property(chartArbitrary(), screenOptionsArbitrary, (content, options) => {
      const { systems, getDrawing } = layoutScreen(content, options);
      systems.forEach(({ height }, index) => {
        const { items, scale, staffY } = getDrawing(index);
        const { left, top, right, bottom } = getLayerBounds({
          items,
          x: 0,
          y: staffY,
          staffSpace: scale,
        });
        expect(Math.min(left, top, options.width - right, height - bottom)).toBeGreaterThan(-0.1);
      });
    });
    fc.assert(property, SETTINGS);
  });

  test('every slot of every measure has an x, in order and inside its measure', () => {
    const property = fc.property(chartArbitrary(), screenOptionsArbitrary, (content, options) => {
      const { systems, getDrawing } = layoutScreen(content, options);
      const regions = systems.flatMap((_, index) => getDrawing(index).measures);
      expect(regions.map((region) => region.measureIndex)).toEqual(
        range(content.measureOrder.length),
      );
      for (const { measureIndex, left, right, slotXs } of regions) {
        const xs = [left, ...slotXs, right];
        expect(slotXs).toHaveLength(
          getMeasureGrid(content, getMeasureAt(content, measureIndex)).slots.length,
        );
        expect(xs).toEqual([...xs].sort((a, b) => a - b));
      }
    });
    fc.assert(property, SETTINGS);
  });
});
