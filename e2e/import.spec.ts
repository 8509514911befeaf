import type { Page } from '@playwright/test';

import { listMeasures } from '@/src/chart/measures';
import { exportChartFile } from '@/src/formats/chart-file';
import { exportMidi } from '@/src/formats/midi';
import { buildChart } from '@/test/chart-builders';

import { expect, test } from './support/fixtures';
import { chooseFile, previewText } from './support/import';
import { getChartCard } from './support/library';
import { readChartRecord } from './support/storage';
import { getButton, tapButton } from './support/touch';

const CHART = buildChart(
  [{ hhClosed: 'x-x-x-x-x-x-x-x-', snare: '----a--g----a---', kick: 'x-------x-x-----' }],
  { title: 'Lesson 4', bpm: 88 },
);
const TAB = `Title: Porch Song
Tempo: 72

Verse x2
CH|x-----------|
HH|--x-x-x-x-#-|
SD|------o-----|
BD|o---------o-|`;
const LINK =
  'https://example.com/groove/?TimeSig=4/4&Div=8&Title=Open+hats&Tempo=92&H=|xxxo+xxx|&S=|--O---O-|&K=|o---oo--|';

/** Confirms the preview and returns the stored content. */
async function addToLibrary(page: Page) {
  await tapButton(page, 'Add to library');
  await page.waitForURL(/\/chart\//);
  const chartId = new URL(page.url()).pathname.split('/')[2];
  await expect.poll(() => readChartRecord(page, chartId)).toBeDefined();
  return (await readChartRecord(page, chartId))!.content;
}

test('a drum tab is corrected in the preview and added to the Library', async ({ page }) => {
  await page.goto('/');
  await tapButton(page, 'Import');
  await previewText(page, TAB);
  await expect(page.getByText('Drum tab · 4/4 · 1 measure')).toBeVisible();

  await page.getByRole('radio', { name: '3/4' }).tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Porch Waltz');
  const content = await addToLibrary(page);

  expect(content).toMatchObject({ title: 'Porch Waltz', timeSig: '3/4', bpm: 72 });
  expect(listMeasures(content)).toMatchObject([{ section: 'Verse', repeatEnd: true }]);
  await tapButton(page, 'Back');
  await expect(getChartCard(page, 'Porch Waltz')).toBeVisible();
});

test('the preview lists its warnings and plays', async ({ page }) => {
  await page.goto('/import');
  await chooseFile(page, 'porch.txt', TAB);

  await expect(page.getByText('1 china hit was written as crash.')).toBeVisible();
  await tapButton(page, '1 more');
  await expect(page.getByText('1 choke was written as a plain hit.')).toBeVisible();
  await tapButton(page, 'Done');

  await tapButton(page, 'Play');
  await expect(getButton(page, 'Stop')).toBeVisible();
});

test('a Groove Scribe link is pasted with the message around it', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/import');
  await page.evaluate((text) => navigator.clipboard.writeText(text), `Try ${LINK}, slowly`);
  await tapButton(page, 'Paste from clipboard');

  const content = await addToLibrary(page);
  expect(content).toMatchObject({ title: 'Open hats', bpm: 92 });
  expect(listMeasures(content)[0].notes).toHaveLength(13);
});

test('a MIDI file is transcribed', async ({ page }) => {
  await page.goto('/import');
  await chooseFile(page, 'lesson.mid', exportMidi(CHART));
  await expect(page.getByText('MIDI file · 4/4 · 1 measure')).toBeVisible();

  const content = await addToLibrary(page);
  expect(listMeasures(content)[0].notes).toEqual(CHART.measures.m1.notes);
});

test('a chart file opened from another app is added unchanged', async ({ page }) => {
  const uri = `data:;base64,${Buffer.from(exportChartFile(CHART)).toString('base64')}`;
  await page.goto(`/import?uri=${encodeURIComponent(uri)}`);

  expect(await addToLibrary(page)).toEqual(CHART);
});

test('bad input gets its cause and adds nothing', async ({ page }) => {
  await page.goto('/import');
  const alert = page.getByRole('alert');

  await chooseFile(page, 'cut.flamacue', exportChartFile(CHART).slice(0, 100));
  await expect(alert).toContainText('cut short');
  await chooseFile(page, 'new.flamacue', '{"format":"flamacue","formatVersion":2}');
  await expect(alert).toContainText('newer version');
  await chooseFile(page, 'long.txt', TAB.padEnd(2 * 1024 * 1024 + 1));
  await expect(alert).toContainText('The limit is 2 MB');
  await previewText(page, 'https://gscribe.com/share/abc123');
  await expect(alert).toContainText('short link');
  await previewText(page, 'Bring sticks on Friday');
  await expect(alert).toContainText('Nothing here looks like a drum tab');

  await tapButton(page, 'Back');
  await tapButton(page, 'Discard');
  await expect(page.getByText('No charts yet')).toBeVisible();
});
