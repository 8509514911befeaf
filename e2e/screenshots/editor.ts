import { fillRow } from '@/src/chart/edits/row-fills';
import { createTuplets } from '@/src/data/pattern';
import { buildChart, buildHairpin, type MeasureSpec } from '@/test/chart-builders';

import { getPad, goToNextMeasure, openEditor, selectRadio, tapPad } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { setDiskFull } from '../support/storage';
import { getButton, longPressElement, tapButton } from '../support/touch';

const FUNK: MeasureSpec = {
  hhOpen: '---- ---- ---- --x-',
  hhClosed: 'x-x- x-x- x-x- x---',
  snare: '---- a--g ---g f---',
  kick: 'x-x- ---- --x- -x--',
};
const RIDE: MeasureSpec = {
  ride: 'x-x- x-x- x-x- x-x-',
  snare: '---- a--- ---- a---',
  kick: 'x--- ---- x-x- ----',
};
const FILL: MeasureSpec = {
  tom1: '---- xxxx ---- ----',
  tom2: '---- ---- xx-- ----',
  snare: 'axxx ---- ---- ----',
  tom3: '---- ---- --xx ----',
  kick: '---- ---- ---- x---',
};
const FUNK_CHART = buildChart(
  [
    { ...FUNK, repeatStart: true },
    { ...FUNK, repeatEnd: true, repeatCount: 3 },
    RIDE,
    FILL,
    ...Array(5).fill([FUNK, FUNK, RIDE, FILL]).flat(),
  ],
  { title: 'Saturday Funk', bpm: 96, hairpins: [buildHairpin('cresc', ['m4', 0], ['m4', 12])] },
);

test('empty chart', async ({ page }) => {
  await openEditor(page, buildChart([{}, {}], { title: 'New groove', bpm: 100 }));
  await captureScreen(page, 'editor-empty');

  await setDiskFull(page, true);
  await tapPad(page, 'Kick', '1');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'editor-save-failure');

  await page.goto('/chart/00000000-0000-4000-8000-000000000000');
  await page.getByText('Chart not found').waitFor();
  await captureScreen(page, 'editor-not-found');
});

test('tools, zoom and dialogs', async ({ page }) => {
  await openEditor(page, FUNK_CHART);
  await goToNextMeasure(page);
  await captureScreen(page, 'editor');

  await selectRadio(page, '1/8');
  await captureScreen(page, 'editor-coarser-grid-warning');
  await tapButton(page, 'Cancel');

  await selectRadio(page, 'Ghost');
  await page.getByRole('switch', { name: 'Zoom' }).tap();
  await captureScreen(page, 'editor-zoomed-ghost-tool');

  await longPressElement(page.getByRole('slider', { name: 'Tempo' }));
  await captureScreen(page, 'editor-tempo-entry');
});

test('menus', async ({ page }) => {
  await openEditor(page, FUNK_CHART);
  await longPressElement(getPad(page, 'Snare', '2'));
  await captureScreen(page, 'editor-pad-menu');

  await tapButton(page, 'Done');
  await tapButton(page, 'Snare row');
  await captureScreen(page, 'editor-row-menu');

  await tapButton(page, 'Done');
  await tapButton(page, 'Beat 3');
  await captureScreen(page, 'editor-beat-menu');
});

test('playback', async ({ page }) => {
  // A note on every slot, so that the capture always shows one that sounds.
  await openEditor(page, { ...fillRow(FUNK_CHART, 0, 'hhClosed', 'sixteenths'), bpm: 60 });
  await page.getByRole('switch', { name: 'Loop' }).tap();
  await page.getByRole('switch', { name: 'Count-in' }).tap();
  await tapButton(page, 'Play');
  await expect(getButton(page, 'Stop')).toHaveText(/\d/);
  await captureScreen(page, 'editor-counting-in');

  await expect(getButton(page, 'Stop')).toHaveText('');
  await captureScreen(page, 'editor-playing');
});

test('audio failure', async ({ page }) => {
  await page.addInitScript(() => {
    AudioContext.prototype.resume = () => Promise.reject(new Error('Audio session is unavailable'));
  });
  await openEditor(page, FUNK_CHART);
  await tapButton(page, 'Play');
  await getButton(page, 'Dismiss').waitFor();
  await captureScreen(page, 'editor-audio-failure');
});

test('grids', async ({ page }) => {
  const measuresByName: Record<string, MeasureSpec> = {
    articulations: {
      crash: 'a--- ---- ---- ----',
      ride: '---- b--- x--- b---',
      snare: 'x-a- g-f- r-F- d-/z',
      kick: 'x--- ---- x--- ----',
    },
    'thirty-seconds': {
      subdivision: 32,
      hhClosed: 'x-x-xxx- x-x-x-x- x-x-xxxx --------',
      snare: '-------- a-----g- -------- xxxx----',
      tom3: '-------- -------- -------- ----xxxx',
      kick: 'x-----x- -------- x---x--- --------',
    },
    'seven-eight': {
      timeSig: '7/8',
      hhClosed: 'x-x- x-x- x-x-x-',
      snare: '---- a--g ----a-',
      kick: 'x--x ---- x-x---',
    },
    triplets: {
      tuplets: [...createTuplets(3, [2]), ...createTuplets(6, [3])],
      hhClosed: 'x-x- x-x- --- ------',
      tom1: '---- ---- --- x--x--',
      snare: '---- a--- fxx ------',
      tom3: '---- ---- --- -x--x-',
      kick: 'x--x ---- --- --x--x',
    },
  };
  await openEditor(page, buildChart(Object.values(measuresByName), { title: 'Reading study' }));
  for (const name of Object.keys(measuresByName)) {
    await captureScreen(page, `editor-${name}`);
    await goToNextMeasure(page);
  }
});

test('optional rows and stickings', async ({ page }) => {
  const paradiddle: MeasureSpec = {
    cowbell: 'x-xx -x-- x-xx -x--',
    snare: '-g-- a-gg -g-- a-gg',
    kick: 'x--x ---- x-x- ----',
    hhPedal: '--x- --x- --x- --x-',
    sticking: 'RLRR LRLL RLRR LRLL',
  };
  await openEditor(
    page,
    buildChart([{ ...paradiddle, section: 'Exercise 1' }, paradiddle], {
      title: 'Paradiddle grooves for the left foot, week 3',
    }),
  );
  await captureScreen(page, 'editor-optional-rows');

  await tapButton(page, 'Sticking row');
  await captureScreen(page, 'editor-sticking-menu');

  await tapButton(page, 'Swap hands');
  await captureScreen(page, 'editor-stickings');
});

test('collection', async ({ page }) => {
  await openEditor(page, FUNK_CHART);
  await tapButton(page, 'Grooves');
  for (const tab of ['Grooves', 'Fills', 'Rudiments']) {
    await selectRadio(page, tab);
    await captureScreen(page, `collection-${tab.toLowerCase()}`);
  }
});
