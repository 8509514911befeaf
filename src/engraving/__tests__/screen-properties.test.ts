import { cloneDeep, range } from 'es-toolkit';
import fc from 'fast-check';

import { getMeasureAt } from '@/src/chart/measures';
import { getMeasureGrid } from '@/src/chart/slot-grid';
import { chartArbitrary } from '@/test/chart-arbitraries';
import { createIdSequence } from '@/test/chart-builders';
import { applyRandomEdit } from '@/test/edit-arbitraries';

import { layoutScreen } from '../screen-layout';
import { assertProperty, screenOptionsArbitrary, songArbitrary } from './support/arbitraries';
import { findCollisions } from './support/collisions';
import { getLayerBounds } from './support/engrave';

function drawSystems(...parameters: Parameters<typeof layoutScreen>) {
  const { systems, getDrawing } = layoutScreen(...parameters);
  return systems.map(({ height }, index) => ({ ...getDrawing(index), height }));
}

test('no two symbols collide', () => {
  const property = fc.property(songArbitrary, screenOptionsArbitrary, (content, options) => {
    expect(drawSystems(content, options).flatMap(({ items }) => findCollisions(items))).toEqual([]);
  });
  assertProperty(property);
});

test('each drawing stays inside the box of its system', () => {
  const property = fc.property(songArbitrary, screenOptionsArbitrary, (content, options) => {
    for (const { items, scale, staffY, height } of drawSystems(content, options)) {
      const layer = { items, x: 0, y: staffY, staffSpace: scale };
      const { left, top, right, bottom } = getLayerBounds(layer);
      expect(Math.min(left, top, options.width - right, height - bottom)).toBeGreaterThan(-0.1);
    }
  });
  assertProperty(property);
});

test('every slot of every measure has an x, in order and inside its measure', () => {
  const property = fc.property(songArbitrary, screenOptionsArbitrary, (content, options) => {
    const regions = drawSystems(content, options).flatMap((system) => system.measures);
    expect(regions.map((region) => region.measureIndex)).toEqual(
      range(content.measureOrder.length),
    );
    for (const { measureIndex, left, right, slotXs } of regions) {
      const xs = [left, ...slotXs, right];
      const { slots } = getMeasureGrid(content, getMeasureAt(content, measureIndex));
      expect(slotXs).toHaveLength(slots.length);
      expect(xs).toEqual([...xs].sort((a, b) => a - b));
    }
  });
  assertProperty(property);
});

test('the layout after an edit equals a layout without caches', () => {
  const property = fc.property(
    chartArbitrary({ maxMeasureCount: 4 }),
    screenOptionsArbitrary,
    fc.gen(),
    (content, options, generate) => {
      drawSystems(content, options);
      const edited = applyRandomEdit(content, generate, createIdSequence());
      const [actual, expected] = [edited, cloneDeep(edited)].map((chart) =>
        JSON.stringify(drawSystems(chart, options)),
      );
      expect(actual).toBe(expected);
    },
  );
  assertProperty(property, 100);
});
