import initCanvasKit from 'canvaskit-wasm';

import { createLine, createRectangle, flattenItems, type DisplayItem } from '../display-list';
import { mergePaths, PATH_UNITS_PER_SPACE } from '../path-data';
import { engraveMeasures } from './support/engrave';

const canvasKitPromise = initCanvasKit();

async function createPath(items: readonly DisplayItem[]) {
  return (await canvasKitPromise).Path.MakeFromSVGString(mergePaths(items)[0].data)!;
}

test('a group ends where the last of its items would end alone', async () => {
  const { items } = engraveMeasures({ crash: 'F', hhOpen: 'x', snare: 'g', kick: 'd' });
  const group = items.find((item) => item.kind === 'group')!;
  const [groupPath, itemsPath] = await Promise.all(
    [[group], flattenItems([group])].map(createPath),
  );
  const [x, y] = groupPath.getPoint(groupPath.countPoints() - 1);
  const [expectedX, expectedY] = itemsPath.getPoint(itemsPath.countPoints() - 1);
  expect(Math.hypot(x - expectedX, y - expectedY)).toBeLessThan(1.5);
});

test.each([
  [2, 0],
  [-2, 0],
  [0, 2],
  [2, -2],
])('a line in the direction (%i, %i) leaves no hole in a rectangle', async (dx, dy) => {
  const path = await createPath([
    createRectangle('beam', 0, 0, 2, 2),
    createLine('staffLine', 1 - dx / 2, 1 - dy / 2, dx, dy, 0.2),
  ]);
  expect(path.contains(PATH_UNITS_PER_SPACE, PATH_UNITS_PER_SPACE)).toBe(true);
});
