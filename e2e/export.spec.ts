import { range } from 'es-toolkit';
import { parseMidi } from 'midi-file';

import { GLYPHS } from '@/src/engraving/generated/glyphs';
import { buildChart } from '@/test/chart-builders';

import { getFirstPage, openExport, printSharedPdf, shareFile } from './support/export';
import { expect, test } from './support/fixtures';
import { createChart } from './support/library';
import { setDiskFull } from './support/storage';
import { dragTouch, getButton, getCenter, tapButton } from './support/touch';

const GROOVE = {
  hhClosed: 'x-x-x-x-x-x-x-x-',
  snare: '----a--g-g--a---',
  kick: 'x-----x-x-------',
};

function buildSong(measureCount: number, title = 'Saturday Funk') {
  return buildChart(
    range(measureCount).map(() => GROOVE),
    { title },
  );
}

test('the preview shows the title and the 4/4 marking, and Share hands over the file @acceptance', async ({
  page,
}) => {
  await page.goto('/');
  await createChart(page, { title: 'Saturday Funk' });
  await tapButton(page, 'Export');

  await expect(getFirstPage(page).getByText('Saturday Funk')).toBeVisible();
  await expect(getFirstPage(page).getByText('= 100')).toBeVisible();
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
  const svg = await getFirstPage(page).innerHTML();
  expect(svg.split(GLYPHS.timeSig4.path).length - 1, 'outlines of the digit 4').toBe(2);
  expect((await shareFile(page, 'Share')).name).toMatch(/^Saturday Funk\./);
});

test('a long chart prints as vector pages of the chosen paper, none of them blank', async ({
  page,
}) => {
  await openExport(page, buildSong(100));

  for (const [name, width, height] of [
    ['A4', 595, 842],
    ['Letter', 612, 792],
  ] as const) {
    await page.getByRole('radio', { name }).tap();
    const printedPages = await printSharedPdf(page);

    expect(printedPages.length).toBeGreaterThan(1);
    await expect(page.getByText(`Page 1 of ${printedPages.length}`)).toBeVisible();
    for (const printedPage of printedPages) {
      expect(Math.abs(printedPage.width - width)).toBeLessThan(1);
      expect(Math.abs(printedPage.height - height)).toBeLessThan(1);
      expect(printedPage.text).toContain('Saturday Funk');
      expect(printedPage.pathCount).toBeGreaterThan(0);
      expect(printedPage.imageCount).toBe(0);
    }
  }
});

test('a 500-measure chart prints to its last system, and the indicator follows the preview', async ({
  page,
}) => {
  await openExport(page, buildSong(500));
  const printedPages = await printSharedPdf(page);
  expect(printedPages.at(-1)?.text).toContain('497');

  const center = await getCenter(getFirstPage(page));
  await dragTouch(page, { ...center, y: center.y + 200 }, { ...center, y: center.y - 200 });

  await expect(page.getByText(`Page 2 of ${printedPages.length}`)).toBeVisible();
});

test('a title, a section name and a cue with markup print as typed', async ({ page }) => {
  const title = '<b>R&B</b> "1/2"';
  const cue = '</svg><i>stop</i> & café';
  await openExport(page, buildChart([{ ...GROOVE, section: '<A&B>', cue }, GROOVE], { title }));

  const [{ text }] = await printSharedPdf(page);

  for (const expected of [title, '<A&B>', cue]) expect(text).toContain(expected);
});

test('the paper size is remembered after a restart', async ({ page }) => {
  await openExport(page, buildSong(2));
  await expect(page.getByRole('radio', { name: 'A4' })).toBeChecked();

  await page.getByRole('radio', { name: 'Letter' }).tap();
  await page.reload();

  await expect(page.getByRole('radio', { name: 'Letter' })).toBeChecked();
});

test('the options are off at first, and each changes the pages', async ({ page }) => {
  await openExport(page, buildSong(12));
  await tapButton(page, 'Options');

  for (const [name, expectedText] of [
    ['Two measures per line', '11'],
    ['Counts', '&'],
    ['Drum key', 'Snare'],
    ['Compact', 'Play 12'],
  ]) {
    const mark = getFirstPage(page).getByText(expectedText, { exact: true });
    await expect(mark).toHaveCount(0);
    await page.getByRole('switch', { name, checked: false }).tap();
    await expect(mark.first()).toBeAttached();
  }
  await tapButton(page, 'Done');

  await expect(getButton(page, 'Options · 4 on')).toBeVisible();
});

test('a full disk is reported, and Retry succeeds once there is space', async ({ page }) => {
  await openExport(page, buildSong(2));
  await setDiskFull(page, true);
  await page.getByRole('radio', { name: 'Letter' }).tap();
  await expect(page.getByText('Not enough space to create the PDF.')).toBeVisible();

  await setDiskFull(page, false);
  await tapButton(page, 'Retry');

  await expect(getFirstPage(page)).toBeVisible();
});

test('the chart file, MIDI and MusicXML are shared under the name of the chart', async ({
  page,
}) => {
  const content = buildSong(1, 'Funk 1/2');
  await openExport(page, content);
  const files = [];
  for (const format of ['Chart file', 'MIDI', 'MusicXML']) {
    await tapButton(page, 'Other formats');
    files.push(await shareFile(page, format));
  }

  const [chartFile, midi, musicXml] = files.map(({ bytes }) => bytes);
  expect(files.map(({ name }) => name)).toEqual([
    'Funk 1-2.flamacue',
    'Funk 1-2.mid',
    'Funk 1-2.musicxml',
  ]);
  expect(JSON.parse(chartFile.toString()).content).toEqual(content);
  expect(parseMidi(midi).tracks[0].filter(({ type }) => type === 'noteOn')).toHaveLength(15);
  expect(musicXml.toString().match(/<unpitched>/g)).toHaveLength(15);
});
