import { createPreviewChart } from '@/src/data/preview-chart';
import { findPattern } from '@/test/patterns';

import { openEditor, selectRadio } from '../support/editor';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { longPressElement, tapButton } from '../support/touch';

test('new chart', async ({ page }) => {
  await page.goto('/');
  await tapButton(page, 'New chart');
  await captureScreen(page, 'chart-settings-new');

  await tapButton(page, 'Create chart');
  await captureScreen(page, 'chart-settings-invalid-title');

  await longPressElement(page.getByRole('slider', { name: /Tempo/ }));
  await page.getByRole('textbox').fill('400');
  await page.getByRole('textbox').press('Enter');
  await captureScreen(page, 'chart-settings-invalid-tempo');
});

test('existing chart', async ({ page }) => {
  const content = createPreviewChart(findPattern('Ghost-note funk'));
  await openEditor(page, { ...content, swing: { subdivision: 16, percent: 20 } });
  await tapButton(page, /Chart settings/);
  await tapButton(page, 'More time signatures');
  await captureScreen(page, 'chart-settings-existing');

  await selectRadio(page, '3/4');
  await tapButton(page, 'Apply');
  await captureScreen(page, 'chart-settings-time-signature-confirmation');
});
