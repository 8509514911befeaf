import { buildChart } from '@/test/chart-builders';

import { expect, test } from './support/fixtures';
import { createChart, getChartCard } from './support/library';
import { seedCharts, seedFiles, setDiskFull } from './support/storage';
import { longPressElement, tapButton } from './support/touch';

async function openLibrary(page, titles) {
  await seedCharts(
    page,
    titles.map((title) => buildChart(undefined, { title })),
  );
  await page.goto('/');
}

async function chooseChartAction(page, title, action) {
  await longPressElement(getChartCard(page, title));
  await tapButton(page, action);
}

test('a new chart is listed with two measures @acceptance', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No charts yet')).toBeVisible();

  await createChart(page, { title: 'First groove' });
  await tapButton(page, 'Back');

  await expect(page.getByRole('button', { name: /BPM/ })).toHaveCount(1);
  await expect(getChartCard(page, 'First groove')).toContainText('4/4 · 100 BPM · 2 measures');
});

test('search ignores case and accents', async ({ page }) => {
  await openLibrary(page, ['Baião', 'Rock']);

  await page.getByRole('searchbox').fill('BAIAO');

  await expect(page.getByRole('button', { name: /BPM/ })).toHaveText([/Baião/]);
});

test('a long press duplicates a chart', async ({ page }) => {
  await openLibrary(page, ['Rock']);

  await chooseChartAction(page, 'Rock', 'Duplicate');

  await expect(getChartCard(page, 'Rock copy')).toBeVisible();
});

test('a renamed chart keeps its title after a restart', async ({ page }) => {
  await openLibrary(page, ['Rock']);

  await chooseChartAction(page, 'Rock', 'Rename');
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
  await page.getByRole('textbox', { name: 'Title' }).fill('  Shuffle ');
  await tapButton(page, 'Rename');
  await page.reload();

  await expect(getChartCard(page, 'Shuffle')).toBeVisible();
});

test('a chart is deleted after confirmation', async ({ page }) => {
  await openLibrary(page, ['Rock']);

  await chooseChartAction(page, 'Rock', 'Delete');
  await expect(page.getByRole('heading', { name: 'Delete “Rock”?' })).toBeVisible();
  await tapButton(page, 'Delete');

  await expect(page.getByText('No charts yet')).toBeVisible();
});

test('an unreadable file is listed with its cause beside the other charts', async ({ page }) => {
  await seedFiles(page, { 'charts/00000000-0000-4000-8000-000000000099.json': '{"formatVer' });

  await openLibrary(page, ['Rock']);

  await expect(page.getByText('Its file is damaged')).toBeVisible();
  await expect(getChartCard(page, 'Rock')).toBeVisible();
});

test('a change made on a full disk is saved once there is space', async ({ page }) => {
  await openLibrary(page, ['Rock']);
  await setDiskFull(page, true);
  await chooseChartAction(page, 'Rock', 'Duplicate');
  await expect(page.getByRole('alert')).toContainText('Not enough space to save');

  await setDiskFull(page, false);
  await expect(page.getByRole('alert')).toBeHidden();
  await page.reload();

  await expect(getChartCard(page, 'Rock copy')).toBeVisible();
});

test('an unknown link leads back to the Library', async ({ page }) => {
  await page.goto('/no/such/screen');

  await tapButton(page, 'Go to your charts');

  await expect(page.getByRole('heading', { name: 'No charts yet' })).toBeVisible();
});
