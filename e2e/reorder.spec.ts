import type { Page } from '@playwright/test';

import { buildChart } from '@/test/chart-builders';

import { expectSaved, tapMeasureAction } from './support/arrange';
import { expectPad, openEditor, undoEdit } from './support/editor';
import { expect, test } from './support/fixtures';
import { dragTouch, getButton, getCenter, tapButton } from './support/touch';

function getRow(page: Page, measureNumber: number, position: number) {
  return page.getByLabel(`Measure ${measureNumber}, position ${position}`, { exact: true });
}

async function getGripCenter(page: Page, measureNumber: number) {
  const grip = page.getByLabel(`Drag measure ${measureNumber}`, { exact: true });
  return getCenter(grip);
}

async function waitForList(page: Page) {
  await expect(page.getByRole('list')).toBeInViewport({ ratio: 1 });
}

test('a dragged measure moves, and one Undo restores the order @acceptance', async ({ page }) => {
  const chartId = await openEditor(
    page,
    buildChart([{ kick: 'x' }, { snare: 'x' }, { crash: 'x' }]),
  );
  await tapMeasureAction(page, 'Reorder');
  await waitForList(page);

  await dragTouch(page, await getGripCenter(page, 3), await getGripCenter(page, 1), {
    holdMs: 100,
  });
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

test('a chart of 500 measures takes no more, and reorders by a drag that scrolls', async ({
  page,
}) => {
  const groove = {
    hhClosed: 'x-x-x-x-x-x-x-x-',
    snare: '----a-------a---',
    kick: 'x-------x-x-----',
  };
  const chartId = await openEditor(page, buildChart(Array(500).fill(groove)));
  await tapButton(page, 'Measure menu');
  await expect(getButton(page, 'Duplicate')).toBeDisabled();
  await expect(page.getByRole('alert')).toHaveText('A chart holds at most 500 measures.');
  await tapButton(page, 'Reorder');
  await waitForList(page);

  const start = await getGripCenter(page, 1);
  await dragTouch(
    page,
    start,
    { x: start.x, y: 830 },
    {
      holdMs: 100,
      stepCount: 20,
      beforeRelease: () => expect(getRow(page, 14, 14)).toBeInViewport(),
    },
  );
  const movedRow = page.getByLabel(/^Measure 1, position \d\d$/);
  const position = Number((await movedRow.getAttribute('aria-label'))?.split(' ').at(-1));
  expect(await page.getByRole('listitem').count()).toBeLessThan(70);
  await tapButton(page, 'Move measure 1 up');
  await tapButton(page, 'Confirm');

  await expectSaved(page, chartId, (chart) => chart.measureOrder.indexOf('m1') + 1, position - 1);
});
