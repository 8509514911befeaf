import { getFirstPage, openExport } from '../support/export';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { SONG } from '../support/song';
import { setDiskFull } from '../support/storage';
import { getButton, tapButton } from '../support/touch';

test.beforeEach(({ page }) => openExport(page, SONG));

test('pages, options and other formats', async ({ page }) => {
  await captureScreen(page, 'export-several-pages');

  // In landscape, a side panel holds the controls that are otherwise in sheets.
  const hasSheets = await getButton(page, 'Options').isVisible();
  if (hasSheets) await tapButton(page, 'Options');
  for (const name of ['Compact', 'Drum key']) await page.getByRole('switch', { name }).tap();
  await getFirstPage(page).getByText('Snare', { exact: true }).waitFor();
  await captureScreen(page, 'export-options');

  await page.getByRole('switch', { name: 'Drum key' }).tap();
  if (hasSheets) await tapButton(page, 'Done');
  await page.getByText('Page 1 of 1').waitFor();
  await captureScreen(page, 'export-one-page');

  if (hasSheets) await tapButton(page, 'Other formats');
  await getButton(page, 'MusicXML').scrollIntoViewIfNeeded();
  await captureScreen(page, 'export-other-formats');
});

test('failures and generating', async ({ page }) => {
  await setDiskFull(page, true);
  await page.getByRole('radio', { name: 'Letter' }).tap();
  await page.getByText('Not enough space').waitFor();
  await captureScreen(page, 'export-not-enough-space');

  await setDiskFull(page, false);
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('Simulated print failure');
    };
  });
  await tapButton(page, 'Retry');
  await page.getByText('couldn’t be created').waitFor();
  await captureScreen(page, 'export-failure');

  // Generation starts after a timeout, so it stays pending while long timeouts never expire.
  await page.evaluate(() => {
    window.setTimeout = new Proxy(window.setTimeout, {
      apply: (target, _, [handler, delayMs]) => (delayMs > 20 ? 0 : target(handler, delayMs)),
    });
  });
  await tapButton(page, 'Retry');
  await page.getByText('Creating PDF').waitFor();
  await captureScreen(page, 'export-generating');
});
