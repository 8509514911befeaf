import type { Page } from '@playwright/test';

import { listMeasures } from '@/src/chart/measures';
import { buildChart, buildMeasure, type MeasureSpec } from '@/test/chart-builders';

import { insertPattern, openEditor, selectRadio, startTouchCount, tapPad } from './support/editor';
import { expect, test } from './support/fixtures';
import { readChartRecord } from './support/storage';
import { tapButton } from './support/touch';

const ROCK = {
  hhClosed: 'x-x- x-x- x-x- x-x-',
  snare: '---- x--- ---- x---',
  kick: 'x--- ---- x--- ----',
};

async function expectSavedMeasures(page: Page, chartId: string, specs: MeasureSpec[]) {
  const expectedMeasures = specs.map((spec) => ({ ...buildMeasure(spec), id: expect.any(String) }));
  await expect
    .poll(async () => listMeasures((await readChartRecord(page, chartId))!.content))
    .toEqual(expectedMeasures);
}

test('an eighth-note rock beat takes 2 touches @touch-count', async ({ page }) => {
  const chartId = await openEditor(page, buildChart());
  const getTouchCount = await startTouchCount(page);

  await insertPattern(page, 'Eighth-note rock');

  await expectSavedMeasures(page, chartId, [ROCK, {}]);
  expect(await getTouchCount()).toBe(2);
});

test('four measures with a crash and a two-beat fill take 10 touches @touch-count', async ({
  page,
}) => {
  const chartId = await openEditor(page, buildChart());
  const getTouchCount = await startTouchCount(page);

  await insertPattern(page, 'Eighth-note rock', { measureCount: 4 });
  await insertPattern(page, 'Down the toms', { tab: 'Fills' });
  await tapButton(page, 'Measure 1');
  await tapPad(page, 'Crash', '1');
  await selectRadio(page, 'Erase');
  await tapPad(page, 'Hi-hat', '1');

  await expectSavedMeasures(page, chartId, [
    { ...ROCK, crash: 'x', hhClosed: '--x- x-x- x-x- x-x-' },
    ROCK,
    ROCK,
    {
      hhClosed: 'x-x- x-x- ---- ----',
      tom1: '---- ---- --xx ----',
      tom2: '---- ---- ---- xx--',
      snare: '---- x--- xx-- ----',
      tom3: '---- ---- ---- --xx',
      kick: 'x--- ---- ---- ----',
    },
  ]);
  expect(await getTouchCount()).toBe(10);
});

test('a paradiddle with accents and stickings takes 9 touches without the collection @touch-count', async ({
  page,
}) => {
  const chartId = await openEditor(page, buildChart());
  const getTouchCount = await startTouchCount(page);

  await tapButton(page, 'Snare row');
  await tapButton(page, 'Sixteenths');
  await selectRadio(page, 'Accent');
  await tapPad(page, 'Snare', '1', '2', '3', '4');
  await tapButton(page, 'Snare row');
  await tapButton(page, 'Paradiddle');

  await expectSavedMeasures(page, chartId, [
    { snare: 'axxx axxx axxx axxx', sticking: 'RLRR LRLL RLRR LRLL' },
    {},
  ]);
  expect(await getTouchCount()).toBe(9);
});
