import { range } from 'es-toolkit';

import { buildChart } from '@/test/chart-builders';

import { recordAudio, waitForSounds } from './support/audio';
import { expect, test } from './support/fixtures';
import { SONG } from './support/song';
import { openStage } from './support/stage';
import { getButton, longPressElement, tapButton } from './support/touch';

/** Two pages with one measure to a system, repeated from the end. */
const TWO_PAGE_CHART = buildChart(
  range(1, 11).map((measureNumber) => ({
    section: `Part ${measureNumber}`,
    [measureNumber === 3 ? 'snare' : 'kick']: 'x',
    repeatEnd: measureNumber === 10,
    repeatCount: 16,
  })),
  { timeSig: '2/4', bpm: 200 },
);

test.beforeEach(({ page }) => recordAudio(page));

test('a tap turns the page, and a tap on the left turns it back', async ({ page }) => {
  await openStage(page, TWO_PAGE_CHART);
  await tapButton(page, 'Got it');

  await page.touchscreen.tap(300, 400);
  await expect(getButton(page, 'Measure 10')).toBeInViewport({ ratio: 0.9 });
  await expect(getButton(page, 'Measure 1')).not.toBeInViewport();

  await page.touchscreen.tap(40, 400);
  await expect(getButton(page, 'Measure 1')).toBeInViewport();
});

test('keeps the top measure of a song through a rotation', async ({ page }) => {
  await openStage(page, SONG);
  const chorus = getButton(page, 'Measure 25');
  await chorus.evaluate((element) => element.scrollIntoView());
  await getButton(page, 'Measure 1').waitFor({ state: 'detached' });

  await page.setViewportSize({ width: 844, height: 390 });

  // In landscape the chorus fits one system, which moves its last measure to the right.
  await expect
    .poll(async () => (await getButton(page, 'Measure 28').boundingBox())?.x)
    .toBeGreaterThan(390);
  await expect(chorus).toBeInViewport({ ratio: 0.9 });
});

test('scrolls with a click-only playback and follows the repeat', async ({ page }) => {
  await openStage(page, TWO_PAGE_CHART);
  await tapButton(page, 'Sound: Kit');

  await tapButton(page, 'Play');

  expect(await waitForSounds(page, 3)).toEqual(['click@0', 'click@300', 'click@600']);
  // A busy machine slows the recorded audio clock, so the wait is counted in clicks.
  await waitForSounds(page, 12);
  await expect(getButton(page, 'Measure 10')).toBeInViewport();
  await waitForSounds(page, 20);
  await expect(getButton(page, 'Measure 10')).not.toBeInViewport();
});

test('a long press chooses where Play starts, and another returns to the top', async ({ page }) => {
  await openStage(page, TWO_PAGE_CHART);

  await longPressElement(getButton(page, 'Measure 2'));
  await longPressElement(getButton(page, 'Measure 2'));
  await expect(page.getByText('Play starts at the top')).toBeVisible();

  await longPressElement(getButton(page, 'Measure 3'));
  await tapButton(page, 'Play');
  expect(await waitForSounds(page, 2)).toEqual(['snare@0', 'kick@600']);
});
