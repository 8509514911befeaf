import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { listMeasures } from '@/src/chart/measures';
import type { ChartContent } from '@/src/chart/model';
import { createPreviewChart } from '@/src/data/preview-chart';
import { buildChart } from '@/test/chart-builders';
import { findPattern } from '@/test/patterns';

import { CHART_REQUESTS, createUniqueEmail, signIn } from '../support/account';
import { test } from '../support/fixtures';
import { getChartCard } from '../support/library';
import { captureScreen } from '../support/screenshots';
import { seedCharts, seedFiles } from '../support/storage';
import { longPressElement, tapButton } from '../support/touch';

const MS_PER_MINUTE = 60_000;
const MEASURE_COUNT = 16;
const LONG_TITLE =
  'Wedding set, second half: the medley with the long drum break before last chorus';

const CHARTS = [
  { title: 'Friday funk', groove: 'Ghost-note funk', bpm: 96, minutesAgo: 2, state: 'synced' },
  { title: 'Week 4 lesson', groove: 'Pop rock', bpm: 84, minutesAgo: 50, state: 'pending' },
  { title: 'Trio set', groove: 'Jazz ride', bpm: 168, minutesAgo: 1500, state: 'conflict' },
  { title: 'Last dance', groove: 'Six-eight ballad', bpm: 150, minutesAgo: 4000, state: 'local' },
  { title: 'Bridge idea', groove: 'Seven-eight rock', bpm: 240, minutesAgo: 9000, state: 'synced' },
  { title: 'Café gig', groove: 'Bossa nova', bpm: 132, minutesAgo: 20_000, state: 'synced' },
  { title: 'Warm-up', groove: 'Half-time shuffle', bpm: 86, minutesAgo: 30_000, state: 'synced' },
  { title: 'Encore', groove: 'Reggae one drop', bpm: 76, minutesAgo: 50_000, state: 'synced' },
] as const;

function buildGrooveChart(grooveName: string, overrides: Partial<ChartContent>): ChartContent {
  const groove = createPreviewChart(findPattern(grooveName));
  const grooveMeasures = listMeasures(groove);
  const ids = range(MEASURE_COUNT).map(String);
  return buildChart([], {
    timeSig: groove.timeSig,
    measureOrder: ids,
    measures: Object.fromEntries(
      ids.map((id, index) => [id, { ...grooveMeasures[index % grooveMeasures.length], id }]),
    ),
    ...overrides,
  });
}

/** Opens a signed-in Library with every badge. The server is blocked, so the badges stay. */
async function openPopulatedLibrary(page: Page): Promise<void> {
  await page.goto('/account');
  const [response] = await Promise.all([
    page.waitForResponse('**/auth/google'),
    signIn(page, createUniqueEmail()),
  ]);
  const { userId } = await response.json();
  await page.route(CHART_REQUESTS, (route) => route.abort());

  for (const { title, groove, bpm, minutesAgo, state } of CHARTS) {
    const content = buildGrooveChart(groove, { title, bpm });
    const updatedAt = new Date(Date.now() - minutesAgo * MS_PER_MINUTE).toISOString();
    await seedCharts(page, [content], {
      updatedAt,
      syncState: state,
      ownerId: state === 'local' ? null : userId,
      conflict: state === 'conflict' ? { version: 2, updatedAt, content } : null,
    });
  }
  await page.goto('/');
  await getChartCard(page, CHARTS[0].title).waitFor();
}

test('empty', async ({ page }) => {
  await page.goto('/');
  await page.getByText('No charts yet').waitFor();
  await captureScreen(page, 'library-empty');
});

test('loading', async ({ page }) => {
  const content = buildChart(range(200).map(() => ({ snare: 'xxxx xxxx xxxx xxxx' })));
  await seedCharts(page, Array(20).fill(content));
  // Charts are indexed in time slices; without zero-delay timers the second slice never starts.
  await page.addInitScript(() => {
    const setRealTimeout = window.setTimeout;
    window.setTimeout = (handler, delayMs) =>
      (delayMs !== 0 || 'axe' in window) && setRealTimeout(handler, delayMs);
  });
  await page.goto('/');
  await page.getByLabel('Loading charts').waitFor();
  await captureScreen(page, 'library-loading');
});

test('populated', async ({ page }) => {
  await openPopulatedLibrary(page);
  await captureScreen(page, 'library');

  await longPressElement(getChartCard(page, CHARTS[0].title));
  await captureScreen(page, 'library-actions');

  await tapButton(page, 'Rename');
  await captureScreen(page, 'library-rename');

  await tapButton(page, 'Cancel');
  await longPressElement(getChartCard(page, CHARTS[0].title));
  await tapButton(page, 'Delete');
  await captureScreen(page, 'library-delete');

  await tapButton(page, 'Cancel');
  await page.getByRole('searchbox').fill('polka');
  await captureScreen(page, 'library-no-match');
});

test('long title and unreadable chart', async ({ page }) => {
  const content = createPreviewChart(findPattern('Linear funk'));
  await seedFiles(page, { 'charts/00000000-0000-4000-8000-000000000099.json': '{"formatVer' });
  await seedCharts(page, [{ ...content, title: LONG_TITLE }]);
  await page.goto('/');
  await page.getByText('Its file is damaged').waitFor();
  await captureScreen(page, 'library-long-title-and-unreadable');
});
