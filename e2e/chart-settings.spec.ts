import { buildChart } from '@/test/chart-builders';

import { expectPad, getPad, openEditor, undoEdit } from './support/editor';
import { expect, test } from './support/fixtures';
import { readChartRecord } from './support/storage';
import { tapButton } from './support/touch';

async function applySetting(page, optionName) {
  await tapButton(page, 'Chart settings');
  await page.getByRole('radio', { name: optionName, exact: true }).tap();
  await tapButton(page, 'Apply');
}

test('Undo restores the notes that a confirmed time signature change removed', async ({ page }) => {
  await openEditor(page, buildChart([{ snare: '---- x--- ---- x--x' }]));
  await applySetting(page, '3/4');
  await expect(page.getByText('2 notes will not fit')).toBeVisible();
  await tapButton(page, 'Change');
  await expectPad(page, 'Snare', '2', 'normal');
  await expect(getPad(page, 'Snare', '4')).toBeHidden();

  await undoEdit(page);

  await expectPad(page, 'Snare', '4', 'normal');
});

test('swing is saved with its default amount', async ({ page }) => {
  const chartId = await openEditor(page, buildChart());

  await applySetting(page, 'Sixteenths');

  await expect
    .poll(async () => (await readChartRecord(page, chartId)).content.swing)
    .toEqual({ subdivision: 16, percent: 33 });
});

test('a missing title is reported and gets the focus', async ({ page }) => {
  await page.goto('/');
  await tapButton(page, 'New chart');

  await tapButton(page, 'Create chart');

  await expect(page.getByRole('alert')).toHaveText('Give the chart a title.');
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
});
