import type { Page } from '@playwright/test';

import type { ChartContent } from '@/src/chart/model';
import { getItemBounds, type Bounds } from '@/src/engraving/bounds';
import { flattenItems } from '@/src/engraving/display-list';
import { layoutPages } from '@/src/engraving/pages/page-layout';
import { PATH_UNITS_PER_SPACE } from '@/src/engraving/path-data';
import { renderSvgPages, type PageOptions } from '@/src/engraving/svg-pages';
import { buildChart } from '@/test/chart-builders';

import { expect, test } from './support/fixtures';

const OPTIONS: PageOptions = { paperSize: 'a4', showCounts: true, showDrumKey: true };
const PIXELS_PER_POINT = 4;

const TEXT_CHART = buildChart(
  [
    {
      section: 'Warm-up with the whole band',
      cue: 'watch the singer and come in with the bass',
      snare: 'axxx',
      sticking: 'RLRR',
    },
    { cue: 'MAXIMUM VOLUME NOW', crash: 'a', ending: 1, repeatEnd: true, repeatCount: 12 },
    { cue: 'ここでシンバルを止めて、歌を待つ 🥁🥁🥁', ending: 2 },
    {
      cue: 'медленнее и тише до самого конца',
      tuplets: [{ beatIndex: 0, slotCount: 6 }],
      snare: 'xxxxx-',
    },
  ],
  { title: 'WWW MMM '.repeat(10).trim(), swing: { subdivision: 16, percent: 20 } },
);

test.use({ viewport: { width: 595 * PIXELS_PER_POINT, height: 1200 }, isMobile: false });

async function showFirstPage(page: Page, content: ChartContent) {
  await page.setContent(`<body style="margin:0">${renderSvgPages(content, OPTIONS)[0]}</body>`);
}

function listTextBounds(page: Page): Promise<(Bounds & { text: string })[]> {
  return page.locator('text').evaluateAll((elements) =>
    elements.map((element) => ({
      ...element.getBoundingClientRect().toJSON(),
      text: element.textContent,
    })),
  );
}

function areOverlapping(a: Bounds, b: Bounds) {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

/** A line's box includes leading, which differs between fonts and holds no ink. */
function removeLeading<T extends Bounds>(bounds: T): T {
  const leading = (bounds.bottom - bounds.top) * 0.15;
  return { ...bounds, top: bounds.top + leading, bottom: bounds.bottom - leading };
}

test('no two texts overlap in the fonts of the browser', async ({ page }) => {
  await showFirstPage(page, TEXT_CHART);
  const texts = (await listTextBounds(page)).map(removeLeading);
  const overlappingTexts = texts.filter((a) => texts.some((b) => a !== b && areOverlapping(a, b)));
  expect(texts.length).toBeGreaterThan(30);
  expect(overlappingTexts.map(({ text }) => text)).toEqual([]);
});

test('wrapped text stays inside the margins in the fonts of the browser', async ({ page }) => {
  await showFirstPage(page, TEXT_CHART);
  const texts = await listTextBounds(page);
  expect(Math.min(...texts.map(({ left }) => left)) / PIXELS_PER_POINT).toBeGreaterThan(35);
  expect(Math.max(...texts.map(({ right }) => right)) / PIXELS_PER_POINT).toBeLessThan(560);
});

test('ink is unbroken from the centre of an x head through its tip and up the stem', async ({
  page,
}) => {
  const content = buildChart([{ hhClosed: 'x' }]);
  await showFirstPage(page, content);
  const [{ systems }] = layoutPages(content, OPTIONS);
  const head = getItemBounds(
    flattenItems(systems[0].items).find((item) => item.role === 'notehead')!,
  );
  const center = { x: (head.left + head.right) / 2, y: (head.top + head.bottom) / 2 };
  const tip = { x: head.right - 0.06, y: head.top + 0.06 };
  const points = Array.from({ length: 51 }, (_, step) => step / 50)
    .flatMap((fraction) => [
      { x: center.x + (tip.x - center.x) * fraction, y: center.y + (tip.y - center.y) * fraction },
      { x: tip.x, y: tip.y - fraction },
    ])
    .map(({ x, y }) => ({ x: x * PATH_UNITS_PER_SPACE, y: y * PATH_UNITS_PER_SPACE }));

  const uncoveredPoints = await page
    .locator('path[fill="currentColor"]')
    .last()
    .evaluate(
      (path: SVGPathElement, samples) => samples.filter((point) => !path.isPointInFill(point)),
      points,
    );
  expect(uncoveredPoints).toEqual([]);
});
