import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { MAX_MEASURE_COUNT } from '@/src/chart/model';
import { buildChart, buildHairpin, type MeasureSpec } from '@/test/chart-builders';

import { dragRow, getGripCenter, openReorderSheet, tapMeasureAction } from '../support/arrange';
import { getMeasureHeading, goToNextMeasure, openEditor, selectRadio } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { getButton, tapButton } from '../support/touch';

const VERSE = { hhClosed: 'x-x-x-x-x-x-x-x-', snare: '----a--g-g--a---', kick: 'x-x-------x-----' };
const CHORUS = { ride: 'b-x-b-x-b-x-b-x-', snare: '----a-------a---', kick: 'x-----x-x-------' };
const FILL = { snare: 'axxx', tom1: '----xxxx', tom2: '--------xxxx', tom3: '------------xxa-' };
const MEASURES: MeasureSpec[] = [
  { ...VERSE, section: 'Verse', cue: 'bass comes in', repeatStart: true },
  { ...VERSE, ending: 1, repeatEnd: true, repeatCount: 4 },
  { ...FILL, ending: 2 },
  { crash: 'a', kick: 'x', cue: 'let it ring' },
  { ...CHORUS, section: 'Chorus' },
  CHORUS,
  CHORUS,
  FILL,
  { ...VERSE, section: 'Guitar solo over the verse' },
  FILL,
  { ...CHORUS, section: 'Outro', repeatStart: true },
  { ...FILL, repeatEnd: true },
];
const CHART = buildChart(MEASURES, {
  title: 'Saturday Funk',
  bpm: 96,
  hairpins: [buildHairpin('cresc', ['m2', 8], ['m3', 15])],
});

async function openSecondMeasure(page: Page) {
  await openEditor(page, CHART);
  await goToNextMeasure(page);
}

test('measure menu and its dialogs', async ({ page }) => {
  await openEditor(page, CHART);
  await tapButton(page, 'Measure menu');
  await captureScreen(page, 'measure-menu');

  await tapButton(page, 'Other…');
  await page.getByRole('textbox').fill('Horn shout');
  await captureScreen(page, 'measure-section-name');
  await tapButton(page, 'Save');

  await tapMeasureAction(page, 'Cue');
  await captureScreen(page, 'measure-cue');
});

test('time signature of a measure', async ({ page }) => {
  await openSecondMeasure(page);
  await tapMeasureAction(page, /^Time signature/);
  await tapButton(page, 'More time signatures');
  await captureScreen(page, 'measure-time-signature');

  await selectRadio(page, '2/4');
  await captureScreen(page, 'measure-time-signature-confirmation');
});

test('repeats, endings and hairpins', async ({ page }) => {
  await openSecondMeasure(page);
  await tapButton(page, 'Measure menu');
  await getButton(page, 'Add diminuendo').scrollIntoViewIfNeeded();
  await captureScreen(page, 'measure-repeat');

  await tapButton(page, 'Crescendo');
  await captureScreen(page, 'hairpin-range');
  await tapButton(page, 'Cancel');

  await tapMeasureAction(page, 'Add diminuendo');
  await tapButton(page, 'Decrease first measure');
  await tapButton(page, 'Increase last measure');
  await captureScreen(page, 'hairpin-replacement');
});

test('range selection and sections', async ({ page }) => {
  await openEditor(page, CHART);
  await getMeasureHeading(page).tap();
  await tapButton(page, 'Increase last measure');
  await captureScreen(page, 'range-selection');

  await tapButton(page, 'Repeat');
  await captureScreen(page, 'range-repeat');
  await tapButton(page, 'Done');

  await getMeasureHeading(page).tap();
  await tapButton(page, 'Sections');
  await captureScreen(page, 'sections');
});

test('Reorder sheet', async ({ page }) => {
  await openEditor(page, buildChart(MEASURES.slice(0, 6), { title: CHART.title }));
  await openReorderSheet(page);
  await captureScreen(page, 'reorder');

  const start = await getGripCenter(page, 3);
  await dragRow(page, start, start.y - 100, {
    beforeRelease: () => captureScreen(page, 'reorder-dragging'),
  });
});

test('chart at the measure limit', async ({ page }) => {
  const measures = range(MAX_MEASURE_COUNT).map((index) => [VERSE, VERSE, CHORUS, FILL][index % 4]);
  await openEditor(page, buildChart(measures, { title: 'The whole set' }));
  await getMeasureHeading(page).tap();
  await captureScreen(page, 'range-measure-limit');

  await tapButton(page, 'Sections');
  await captureScreen(page, 'sections-empty');
  await tapButton(page, 'Done');

  await tapButton(page, 'Measure menu');
  await expect(getButton(page, 'Insert')).toBeDisabled();
  await captureScreen(page, 'measure-limit');

  await tapButton(page, 'Reorder');
  await expect(page.getByRole('list')).toBeInViewport({ ratio: 0.99 });
  await captureScreen(page, 'reorder-long-chart');
});
