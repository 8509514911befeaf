import type { Page } from '@playwright/test';
import { subDays, subMinutes } from 'date-fns';

import type { ChartContent } from '@/src/chart/model';
import { buildChart, type MeasureSpec } from '@/test/chart-builders';
import { buildUpload } from '@/test/chart-uploads';

import { createUniqueEmail, signIn } from '../support/account';
import { test } from '../support/fixtures';
import { getChartCard } from '../support/library';
import { captureScreen } from '../support/screenshots';
import { seedCharts } from '../support/storage';
import { getButton, tapButton } from '../support/touch';

const FUNK = { hhClosed: 'x-x-x-x-x-x-x-x-', snare: '----a--g-g--a---', kick: 'x-x-------x--x--' };
const BOSSA = { subdivision: 8, hhClosed: 'xxxxxxxx', kick: 'x--xx--x' } satisfies MeasureSpec;
const CLAVE_THREE = { ...BOSSA, snare: 'r--r--r-' };
const CLAVE_TWO = { ...BOSSA, snare: '--r--r--' };
const FILL: MeasureSpec = {
  subdivision: 8,
  snare: 'ax',
  tom1: '--xx',
  tom2: '----xx',
  tom3: '------x',
};

function buildBossa(specs: MeasureSpec[], overrides: Partial<ChartContent> = {}): ChartContent {
  return buildChart(specs, { title: 'Bossa verse', bpm: 132, ...overrides });
}

/** Backs up `mine` after the server has stored `theirs`, or a tombstone for null, under its id. */
async function openConflict(
  page: Page,
  mine: ChartContent,
  theirs: ChartContent | null,
): Promise<void> {
  const otherChart = buildChart([FUNK, FUNK], { title: 'Saturday Funk', bpm: 96 });
  const [, id] = await seedCharts(page, [otherChart, mine], {
    updatedAt: subMinutes(Date.now(), 5).toISOString(),
  });
  await page.goto('/account');
  const api = await signIn(page, createUniqueEmail());
  const upload = buildUpload({ updatedAt: subDays(Date.now(), 3).toISOString() });
  if (theirs) await api.putChart(id, { ...upload, content: theirs });
  else await api.deleteChart(id, { version: upload.version, writeId: upload.writeId });

  await tapButton(page, 'Back up');
  await tapButton(page, '1 chart with a conflict');
  await getChartCard(page, mine.title).tap();
  await getButton(page, 'Later').waitFor();
}

test('both edited', async ({ page }) => {
  await openConflict(page, buildBossa([CLAVE_THREE, CLAVE_TWO]), buildBossa([CLAVE_THREE, FILL]));
  await captureScreen(page, 'conflict-both-edited');

  await tapButton(page, 'Keep both');
  await getChartCard(page, 'Bossa verse copy').waitFor();
  await captureScreen(page, 'conflict-kept-both');
});

test('several differences', async ({ page }) => {
  const verse = [CLAVE_THREE, CLAVE_TWO, CLAVE_THREE];
  await openConflict(
    page,
    buildBossa([...verse, CLAVE_TWO, ...verse, FILL]),
    buildBossa([...verse, { ...FILL, cue: 'Break' }, ...verse, FUNK], { bpm: 140 }),
  );
  await captureScreen(page, 'conflict-several-differences');
});

test('deleted elsewhere', async ({ page }) => {
  await openConflict(page, buildBossa([CLAVE_THREE, CLAVE_TWO]), null);
  await captureScreen(page, 'conflict-deleted-elsewhere');
});
