import type { Locator, Page } from '@playwright/test';

import { MAX_MEASURE_COUNT } from '@/src/chart/model';
import { buildChart } from '@/test/chart-builders';

import { dragRow, expectSaved, getGripCenter, openReorderSheet } from './support/arrange';
import { expectPad, openEditor, undoEdit } from './support/editor';
import { expect, test } from './support/fixtures';
import { dragTouch, getButton, getCenter, tapButton } from './support/touch';

const SHORT_CHART = buildChart([{ kick: 'x' }, { snare: 'x' }, { crash: 'x' }]);
const GROOVE = { hhClosed: 'x-x-x-x-x-x-x-x-', snare: '----a-------a---', kick: 'x-------x-x' };
const LONG_CHART = buildChart(Array(MAX_MEASURE_COUNT).fill(GROOVE));
/** A drag that rests here, at the bottom of the list, scrolls it. */
const AUTOSCROLL_Y = 830;

function getRow(page: Page, measureNumber: number, position: number = measureNumber): Locator {
  return page.getByLabel(`Measure ${measureNumber}, position ${position}`, { exact: true });
}

test('a dragged measure moves, and one Undo restores the order @acceptance', async ({ page }) => {
  const chartId = await openEditor(page, SHORT_CHART);
  await openReorderSheet(page);

  await dragRow(page, await getGripCenter(page, 3), (await getGripCenter(page, 1)).y);
  await expect(getRow(page, 3, 1)).toBeVisible();
  await tapButton(page, 'Confirm');

  await tapButton(page, 'Measure 1');
  await expectPad(page, 'Crash', '1', 'normal');
  await expectSaved(page, chartId, (chart) => chart.measureOrder, ['m3', 'm1', 'm2']);

  await undoEdit(page);
  await expectPad(page, 'Kick', '1', 'normal');
  await expectSaved(page, chartId, (chart) => chart.measureOrder, ['m1', 'm2', 'm3']);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a long press on the notation picks its measure up', async ({ page }) => {
  await openEditor(page, SHORT_CHART);
  await openReorderSheet(page);

  await dragRow(page, await getCenter(getRow(page, 1)), (await getGripCenter(page, 2)).y);

  await expect(getRow(page, 1, 2)).toBeVisible();
});

test('a swipe on the notation scrolls the list', async ({ page }) => {
  await openEditor(page, LONG_CHART);
  await openReorderSheet(page);

  await dragTouch(page, await getCenter(getRow(page, 8)), await getCenter(getRow(page, 1)));

  await expect(getRow(page, 14)).toBeInViewport();
});

test('a measure stays under the finger while its drag scrolls through 500 measures', async ({
  page,
}) => {
  const chartId = await openEditor(page, LONG_CHART);
  await openReorderSheet(page);

  // FlatList never unmounts its initial rows, so the drag starts below them.
  await dragRow(page, await getGripCenter(page, 14), AUTOSCROLL_Y, {
    beforeRelease: async () => {
      await getRow(page, 60).waitFor({ state: 'attached' });
      await expect(getRow(page, 14)).toBeInViewport();
    },
  });
  const movedRow = page.getByLabel(/^Measure 14, position (?!14$)/);
  const position = Number((await movedRow.getAttribute('aria-label'))?.split(' ').at(-1));
  await tapButton(page, 'Confirm');

  await expectSaved(page, chartId, (chart) => chart.measureOrder.indexOf('m14') + 1, position);
});
