import type { Page } from '@playwright/test';

import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { SONG } from '../support/song';
import { openStage } from '../support/stage';
import { getButton, longPressElement, tapButton } from '../support/touch';

test.beforeEach(({ page }) => openStage(page, SONG));

async function stepSize(page: Page, stepCount: number): Promise<void> {
  await tapButton(page, 'Display');
  for (let tapCount = 0; tapCount < Math.abs(stepCount); tapCount++) {
    await tapButton(page, `${stepCount > 0 ? 'Increase' : 'Decrease'} notation size`);
  }
  await tapButton(page, 'Done');
}

test('reading', async ({ page }) => {
  await captureScreen(page, 'stage-first-use');
  await tapButton(page, 'Got it');
  await captureScreen(page, 'stage-compact');

  await stepSize(page, 5);
  await captureScreen(page, 'stage-largest');
  await stepSize(page, -7);
  await captureScreen(page, 'stage-smallest');
  await stepSize(page, 2);

  await tapButton(page, 'Display');
  await captureScreen(page, 'stage-display');
  await page.getByRole('switch', { name: 'Compact' }).tap();
  await tapButton(page, 'Done');
  await tapButton(page, 'Sound: Kit');
  await tapButton(page, 'Sound: Click');
  await captureScreen(page, 'stage-written-out-silent');
});

test('playing', async ({ page }) => {
  await tapButton(page, 'Got it');
  await tapButton(page, 'Sound: Kit');
  await longPressElement(getButton(page, 'Measure 25'));
  await captureScreen(page, 'stage-start-measure');
  await page.getByRole('status').waitFor({ state: 'detached' });

  await tapButton(page, 'Play');
  await page.getByRole('timer', { name: 'Repeat: 2 of 4' }).waitFor();
  await captureScreen(page, 'stage-playing');
});
