import type { Page } from '@playwright/test';

import { buildChart } from '@/test/chart-builders';

import { recordAudio, waitForSounds } from './support/audio';
import { openEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { getButton, longPressElement, tapButton } from './support/touch';

const MEASURE_COUNT = 10;

/** Opens a chart of two pages, with one measure to a system, that repeats from its end. */
async function openStage(page: Page): Promise<void> {
  const specs = Array.from({ length: MEASURE_COUNT }, (_, index) => ({
    section: `Part ${index + 1}`,
    [index === 2 ? 'snare' : 'kick']: 'x',
    repeatEnd: index === MEASURE_COUNT - 1,
    repeatCount: 16,
  }));
  await recordAudio(page);
  await openEditor(page, buildChart(specs, { timeSig: '2/4', bpm: 200 }));
  await tapButton(page, 'Stage view');
  await getButton(page, 'Display').waitFor();
  await getButton(page, 'Measure 1').waitFor();
}

test('a tap turns the page, and a tap on the left turns it back', async ({ page }) => {
  await openStage(page);

  await page.touchscreen.tap(300, 400);
  await expect(getButton(page, 'Measure 10')).toBeInViewport({ ratio: 0.9 });
  await expect(getButton(page, 'Measure 1')).not.toBeInViewport();

  await page.touchscreen.tap(40, 400);
  await expect(getButton(page, 'Measure 1')).toBeInViewport();
});

test('scrolls with a click-only playback and follows the repeat', async ({ page }) => {
  await openStage(page);
  await tapButton(page, 'Sound: Kit');

  await tapButton(page, 'Play');

  expect(await waitForSounds(page, 3)).toEqual(['click@0', 'click@300', 'click@600']);
  await expect(getButton(page, 'Measure 10')).toBeInViewport();
  await expect(getButton(page, 'Measure 1')).toBeInViewport();
});

test('a long press chooses where Play starts', async ({ page }) => {
  await openStage(page);

  await longPressElement(getButton(page, 'Measure 3'));
  await tapButton(page, 'Play');

  expect(await waitForSounds(page, 2)).toEqual(['snare@0', 'kick@600']);
});
