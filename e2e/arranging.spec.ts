import type { Page } from '@playwright/test';

import { countPlayedMeasures } from '@/src/chart/repeats';
import { buildChart, listHairpinTexts } from '@/test/chart-builders';

import { expectSaved, nameSection, selectRange, tapMeasureAction } from './support/arrange';
import {
  expectPad,
  expectSelectedMeasure,
  getMeasureHeading,
  openEditor,
  selectRadio,
  undoEdit,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { getChartCard } from './support/library';
import { seedCharts } from './support/storage';
import { getButton, tapButton } from './support/touch';

const CHART = buildChart([{ kick: 'x' }, { snare: 'a' }, { ride: 'x' }], { title: 'Source' });

async function saveText(page: Page, text: string) {
  await page.getByRole('textbox').fill(text);
  await tapButton(page, 'Save');
}

test('measures are duplicated, inserted and deleted, and Undo works after a visit to Export', async ({
  page,
}) => {
  await openEditor(page, CHART);

  await tapMeasureAction(page, 'Duplicate');
  await expectSelectedMeasure(page, 2, 4);
  await expectPad(page, 'Kick', '1', 'normal');

  await tapMeasureAction(page, 'Insert');
  await expectSelectedMeasure(page, 3, 5);
  await expectPad(page, 'Kick', '1', 'empty');

  await tapMeasureAction(page, 'Delete');
  await expectSelectedMeasure(page, 3, 4);
  await expectPad(page, 'Snare', '1', 'accent');

  await tapButton(page, 'Export');
  await expect(page.getByRole('heading', { name: 'Export' })).toBeVisible();
  await tapButton(page, 'Back');
  await undoEdit(page);
  await expectSelectedMeasure(page, 3, 5);
});

test('a range repeats x5 with a first ending, and Undo restores a removed repeat', async ({
  page,
}) => {
  const chartId = await openEditor(page, CHART);
  await selectRange(page, 1, 2);
  await tapButton(page, 'Repeat');
  await page.getByRole('switch', { name: 'Repeat these measures' }).tap();
  for (const count of [3, 4, 5]) {
    await tapButton(page, 'Increase times played');
    await expect(page.getByText(`×${count}`)).toBeVisible();
  }
  await tapButton(page, 'Done');
  await expectSaved(page, chartId, countPlayedMeasures, 11);

  await tapButton(page, 'Measure menu');
  await selectRadio(page, 'First ending');
  await expectSaved(page, chartId, countPlayedMeasures, 10);
  await page.getByRole('switch', { name: 'Ends here' }).tap();
  await expect(page.getByRole('alert')).toContainText('A first ending takes effect when');
  await expectSaved(page, chartId, countPlayedMeasures, 3);

  await undoEdit(page);
  await expect(page.getByText('×5')).toBeVisible();
});

test('a hairpin is narrowed to slots, replaced by another and removed', async ({ page }) => {
  const chartId = await openEditor(page, CHART);

  await tapMeasureAction(page, 'Add crescendo');
  await tapButton(page, 'Increase last measure');
  await tapButton(page, 'Increase start beat');
  await tapButton(page, 'Decrease end beat');
  await tapButton(page, 'Add crescendo');
  await expectSaved(page, chartId, listHairpinTexts, ['cresc 1:1-2:14']);

  await selectRange(page, 2, 3);
  await tapButton(page, 'Diminuendo');
  await expect(page.getByRole('alert')).toHaveText('This replaces the crescendo in measures 1–2.');
  await tapButton(page, 'Add diminuendo');
  await expect(page.getByRole('status')).toHaveText('Removed the crescendo in measures 1–2.');
  await expectSaved(page, chartId, listHairpinTexts, ['dim 2:0-3:15']);

  await tapMeasureAction(page, 'Remove diminuendo');
  await expectSaved(page, chartId, listHairpinTexts, []);
});

test('copied measures paste into another chart with their time signature', async ({ page }) => {
  await seedCharts(page, [CHART, buildChart([{ crash: 'x' }], { title: 'Waltz', timeSig: '3/4' })]);
  await page.goto('/');
  await getChartCard(page, 'Source').tap();
  await selectRange(page, 1, 2);
  await tapButton(page, 'Copy');
  await tapButton(page, 'Back');

  await getChartCard(page, 'Waltz').tap();
  await tapMeasureAction(page, 'Paste');

  await expectSelectedMeasure(page, 3, 3);
  await expectPad(page, 'Snare', '1', 'accent');
  await tapButton(page, 'Measure menu');
  await expect(getButton(page, 'Time signature, 4/4')).toBeVisible();
});

test('sections are named, duplicated with their cues, moved and jumped to', async ({ page }) => {
  await openEditor(page, CHART);
  await nameSection(page, 'Verse');
  await tapMeasureAction(page, 'Cue');
  await saveText(page, 'cross-stick');
  await tapButton(page, 'Measure 3');
  await tapMeasureAction(page, 'Other…');
  await saveText(page, 'Horn shout');

  await getMeasureHeading(page).tap();
  await tapButton(page, 'Sections');
  await tapButton(page, 'Duplicate Verse');
  await tapButton(page, 'Move Horn shout up');
  await expect(getButton(page, /^Go to /)).toContainText(['Verse', 'Horn shout', 'Verse']);
  await tapButton(page, 'Go to Verse, measures 4–5');

  await expectSelectedMeasure(page, 4, 5);
  await tapMeasureAction(page, 'Cue');
  await expect(page.getByRole('textbox')).toHaveValue('cross-stick');
});
