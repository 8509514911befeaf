import { buildChart } from '@/test/chart-builders';

import {
  expectPad,
  expectSelectedMeasure,
  getPad,
  goToNextMeasure,
  insertPattern,
  openEditor,
  selectRadio,
  tapPad,
  undoEdit,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { readChartRecord } from './support/storage';
import { dragTouch, getButton, getCenter, longPressElement, tapButton } from './support/touch';

const ROCK = {
  hhClosed: 'x-x- x-x- x-x- x-x-',
  snare: '---- x--- ---- x---',
  kick: 'x--- ---- x---',
};
/** The height of the smallest supported phone, less its status bar. */
const SMALL_PHONE = { width: 375, height: 647 };

test('six taps cycle a snare pad and redraw the staff each time @acceptance', async ({ page }) => {
  await openEditor(page, buildChart([{}, ROCK]));
  const captureStaff = async () =>
    (await page.getByTestId('staff').screenshot()).toString('base64');
  const staffImages = [await captureStaff()];

  for (const expectedValue of ['normal', 'accent', 'ghost', 'flam', 'rim click']) {
    await tapPad(page, 'Snare', '2 e');
    await expectPad(page, 'Snare', '2 e', expectedValue);
    await expect.poll(async () => staffImages.includes(await captureStaff())).toBe(false);
    staffImages.push(await captureStaff());
  }
  await tapPad(page, 'Snare', '2 e');

  await expectPad(page, 'Snare', '2 e', 'empty');
  await expect.poll(async () => staffImages.indexOf(await captureStaff())).toBe(0);
});

test('a coarser grid warns of the note that it removes, and Undo restores it @acceptance', async ({
  page,
}) => {
  await openEditor(page, buildChart([{ subdivision: 32, snare: 'x--a' }]));

  await selectRadio(page, '1/16');
  await expect(page.getByText('1 note will be removed.')).toBeVisible();
  await tapButton(page, 'Change');
  await expect(page.getByText('sixteenth', { exact: true })).toBeVisible();
  await expect(page.getByLabel(/^Snare, .*, accent$/)).toHaveCount(0);

  await undoEdit(page);
  await expect(page.getByText('thirty-second', { exact: true })).toBeVisible();
  await expectPad(page, 'Snare', '1 e + 1/32', 'accent');
});

test('an open hi-hat replaces the closed one on its slot @acceptance', async ({ page }) => {
  await openEditor(page, buildChart([{ hhClosed: '-x' }]));

  await tapPad(page, 'Open hi-hat', '1 e');

  await expectPad(page, 'Open hi-hat', '1 e', 'normal');
  await expectPad(page, 'Hi-hat', '1 e', 'empty');
});

test('a drag of the tempo dial stops at 300 BPM and is one undo step @acceptance', async ({
  page,
}) => {
  await openEditor(page, buildChart([{}], { bpm: 100 }));
  const dial = page.getByRole('slider', { name: 'Tempo' });
  const start = await getCenter(dial);

  await dragTouch(page, start, { x: start.x, y: 100 });
  await expect(dial).toHaveAttribute('aria-valuenow', '300');

  await undoEdit(page);
  await expect(dial).toHaveAttribute('aria-valuenow', '100');
});

test('a fast drag paints every pad that it crosses, as one undo step', async ({ page }) => {
  await openEditor(page, buildChart());
  await selectRadio(page, 'Ghost');
  const ghostPads = page.getByLabel(/, ghost$/);

  for (const rowName of ['Snare', 'Tom 1']) {
    const [start, end] = [
      await getCenter(getPad(page, rowName, '1')),
      await getCenter(getPad(page, rowName, '3 a')),
    ];
    await dragTouch(page, start, end, { stepCount: 3 });
  }
  await expect(ghostPads).toHaveCount(24);

  await undoEdit(page);
  await expect(ghostPads).toHaveCount(12);
});

test('a drag with Erase that starts on a note removes the notes that it crosses', async ({
  page,
}) => {
  await openEditor(page, buildChart([ROCK]));
  await selectRadio(page, 'Erase');

  await dragTouch(
    page,
    await getCenter(getPad(page, 'Hi-hat', '3')),
    await getCenter(getPad(page, 'Hi-hat', '4 a')),
  );

  await expect(page.getByLabel(/^Hi-hat, .*, normal$/)).toHaveCount(4);
  await expectPad(page, 'Hi-hat', '2 &', 'normal');
});

test('a note chosen by a long press is still there after a reload', async ({ page }) => {
  const chartId = await openEditor(page, buildChart());

  await longPressElement(getPad(page, 'Snare', '4'));
  await selectRadio(page, 'Drag');
  await expect
    .poll(async () => (await readChartRecord(page, chartId))?.content.measures.m1.notes)
    .toHaveLength(1);
  await page.reload();

  await expectPad(page, 'Snare', '4', 'drag');
});

test('a 500-measure chart scrolls by touch and takes an edit in its last measure', async ({
  page,
}) => {
  const chartId = await openEditor(page, buildChart(Array(500).fill(ROCK)));
  await expect(getButton(page, 'Measure 1')).toBeInViewport();
  const { x, y } = await getCenter(page.getByTestId('staff'));

  await dragTouch(page, { x, y: y + 90 }, { x, y: y - 90 });
  await expect(getButton(page, 'Measure 1')).not.toBeInViewport();
  await page.mouse.move(x, y);
  await page.mouse.wheel(0, 100_000);
  await tapButton(page, 'Measure 500');
  await expectSelectedMeasure(page, 500, 500);
  await tapPad(page, 'Crash', '1');

  await expect
    .poll(async () => (await readChartRecord(page, chartId))?.content.measures.m500.notes)
    .toContainEqual({ piece: 'crash', slot: 0, articulation: 'normal' });
});

test('the staff scrolls to the last of sixteen inserted measures', async ({ page }) => {
  await openEditor(page, buildChart());

  await insertPattern(page, 'Pop rock', { measureCount: 16 });

  await expect(getButton(page, 'Measure 16')).toBeInViewport({ ratio: 0.95 });
});

test('a zoomed grid scrolls by touch, and starts the next measure at its first beat', async ({
  page,
}) => {
  await openEditor(page, buildChart());
  await page.getByRole('switch', { name: 'Zoom' }).tap();
  const firstPad = getPad(page, 'Ride', '1');

  await dragTouch(page, await getCenter(getPad(page, 'Ride', '2 e')), await getCenter(firstPad));
  await expect(firstPad).not.toBeInViewport();
  await goToNextMeasure(page);

  await expect(firstPad).toBeInViewport();
  await expect(getButton(page, 'Beat 1')).toBeInViewport({ ratio: 0.95 });
});

test('the staff, all nine rows and the toolbar fit every screen size together', async ({
  page,
}) => {
  await openEditor(page, buildChart([ROCK]));
  const parts = [
    getButton(page, 'Measure 1'),
    page.getByRole('switch', { name: 'Zoom' }),
    getPad(page, 'Crash', '1'),
    getPad(page, 'Kick', '4 a'),
    getButton(page, 'Grooves'),
    page.getByRole('toolbar'),
  ];

  for (const viewport of [
    SMALL_PHONE,
    { width: 667, height: 375 },
    { width: 820, height: 1180 },
    { width: 1180, height: 820 },
  ]) {
    await page.setViewportSize(viewport);
    for (const part of parts) await expect(part).toBeInViewport({ ratio: 0.98 });
  }
});

test('while dragging paints, the counts and the row labels scroll the grid', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await openEditor(page, buildChart([{ timeSig: '5/4', cowbell: 'x', hhPedal: 'x' }]));
  await selectRadio(page, 'Accent');
  await expect(getButton(page, 'Hi-hat foot row')).toBeInViewport({ ratio: 0.9 });
  const lastPad = getPad(page, 'Cowbell', '5 a');
  await expect(lastPad).not.toBeInViewport();

  for (const [startName, endName] of [
    ['Beat 4', 'Beat 1'],
    ['Hi-hat row', 'Kick row'],
  ]) {
    await dragTouch(
      page,
      await getCenter(getButton(page, startName)),
      await getCenter(getButton(page, endName)),
    );
  }

  await expect(lastPad).toBeInViewport({ ratio: 0.9 });
  await expect(getButton(page, 'Beat 5')).toBeInViewport({ ratio: 0.9 });
  await expect(getButton(page, 'Cowbell row')).toBeInViewport({ ratio: 0.9 });
  await expect(getButton(page, 'Undo')).toBeDisabled();
});
