import { exportChartFile } from '@/src/formats/chart-file';
import { exportMidi } from '@/src/formats/midi';

import { test } from '../support/fixtures';
import { chooseFile, previewText } from '../support/import';
import { captureScreen } from '../support/screenshots';
import { SONG } from '../support/song';
import { getButton, tapButton } from '../support/touch';

const TAB = `Title: Porch Light
Tempo: 92

Verse x4
HH|x-x-x-x-x-x-x-x-|x-x-x-x-x-x-x-o-|
SD|----O--g----O---|-g--O--g----O---|
BD|o-----o-o-------|o-o-------o--o--|

Chorus
CH|x---------------|--------------#-|
RD|--x-b-x-b-x-b-x-|b-x-b-----------|
T1|----------------|--------oo------|
SD|----O-------O---|----O-oo----f---|
FT|----------------|----------oo----|
BD|o--o----o-o-----|o--o----------o-|
TB|----x-------x---|----x-----------|`;

test.beforeEach(({ page }) => page.goto('/import'));

test('form', async ({ page }) => {
  await getButton(page, 'Choose a file').waitFor();
  await captureScreen(page, 'import-empty');

  await chooseFile(page, 'take 2.mid', exportMidi(SONG).slice(0, 200));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'import-file-error');

  await previewText(page, 'Try this one: https://gscribe.com/share/k3Jd8');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'import-text-error');
});

test('preview', async ({ page }) => {
  await chooseFile(page, 'song.flamacue', exportChartFile(SONG));
  await page.getByTestId('staff').locator('canvas').waitFor();
  await captureScreen(page, 'import-preview');
  await tapButton(page, 'Back');

  await previewText(page, TAB);
  await page.getByTestId('staff').locator('canvas').waitFor();
  await captureScreen(page, 'import-preview-warnings');

  // A tablet lists every warning without a sheet.
  if (await getButton(page, '2 more').isVisible()) {
    await tapButton(page, '2 more');
    await captureScreen(page, 'import-warnings');
    await tapButton(page, 'Done');
  }

  await tapButton(page, 'Back');
  await captureScreen(page, 'import-tab');
});
