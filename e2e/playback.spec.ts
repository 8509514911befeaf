import { buildChart } from '@/test/chart-builders';

import { getRemainingSoundSeconds, listSounds, recordAudio, waitForSounds } from './support/audio';
import { goToNextMeasure, openEditor, tapPad } from './support/editor';
import { expect, test } from './support/fixtures';
import { getButton, longPressElement, tapButton } from './support/touch';

/** A 4/4 measure lasts one second. */
const TEMPO = { bpm: 240 };
const COUNT_IN = ['hh-closed@0', 'hh-closed@250', 'hh-closed@500', 'hh-closed@750'];

test.beforeEach(({ page }) => recordAudio(page));

test('plays a x3 repeat three times and then the next measure @acceptance', async ({ page }) => {
  const specs = [
    { kick: 'x', repeatStart: true },
    { snare: 'x', repeatEnd: true, repeatCount: 3 },
    { crash: 'x' },
  ];
  await openEditor(page, buildChart(specs, TEMPO));

  await tapButton(page, 'Play');
  await waitForSounds(page, 7);

  await expect(getButton(page, 'Play')).toBeVisible();
  expect(await listSounds(page)).toEqual([
    'kick@0',
    'snare@1000',
    'kick@2000',
    'snare@3000',
    'kick@4000',
    'snare@5000',
    'crash@6000',
  ]);
});

test('counts in one bar, then loops from the selected measure @acceptance', async ({ page }) => {
  await openEditor(page, buildChart([{ kick: 'x' }, { snare: 'x' }, { tom1: 'x' }], TEMPO));
  await page.getByRole('switch', { name: 'Count-in' }).tap();
  await page.getByRole('switch', { name: 'Loop' }).tap();
  await goToNextMeasure(page);

  await tapButton(page, 'Play');

  expect(await waitForSounds(page, 8)).toEqual([
    ...COUNT_IN,
    'snare@1000',
    'tom1@2000',
    'snare@3000',
    'tom1@4000',
  ]);
});

test('remembers a two-bar count-in, set by a long press', async ({ page }) => {
  await openEditor(page, buildChart([{ kick: 'x' }], { ...TEMPO, timeSig: '2/4' }));
  await longPressElement(page.getByRole('switch', { name: 'Count-in' }));
  await expect(page.getByRole('switch', { name: 'Count-in' })).toBeChecked();

  await page.reload();
  await tapButton(page, 'Play');

  expect(await waitForSounds(page, 5)).toEqual([...COUNT_IN, 'kick@1000']);
});

test('plays a note that is entered during a loop', async ({ page }) => {
  await openEditor(page, buildChart([{ kick: 'x' }], TEMPO));
  await page.getByRole('switch', { name: 'Loop' }).tap();
  await tapButton(page, 'Play');

  await tapPad(page, 'Snare', '2');

  await expect.poll(() => listSounds(page)).toContainEqual(expect.stringMatching(/^snare@\d*250$/));
});

test('silences a ringing cymbal on Stop', async ({ page }) => {
  await openEditor(page, buildChart([{ crash: 'x', repeatEnd: true, repeatCount: 16 }]));
  await tapButton(page, 'Play');
  await waitForSounds(page, 1);

  await tapButton(page, 'Stop');

  await expect(getButton(page, 'Play')).toBeVisible();
  expect(await getRemainingSoundSeconds(page)).toBeLessThan(0.02);
});

test('stops when the app goes to the background', async ({ page }) => {
  await openEditor(page, buildChart([{ crash: 'x', repeatEnd: true, repeatCount: 16 }]));
  await tapButton(page, 'Play');
  await waitForSounds(page, 1);

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await expect(getButton(page, 'Play')).toBeVisible();
  expect(await getRemainingSoundSeconds(page)).toBeLessThanOrEqual(0);
});
