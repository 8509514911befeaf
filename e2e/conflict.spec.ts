import type { Page } from '@playwright/test';

import { buildChart } from '@/test/chart-builders';

import {
  CHART_REQUESTS,
  createUniqueEmail,
  expectBadge,
  signIn,
  syncNow,
  test,
} from './support/account';
import { expectPad, tapPad } from './support/editor';
import { expect } from './support/fixtures';
import { getChartCard } from './support/library';
import { seedCharts } from './support/storage';
import { longPressElement, tapButton } from './support/touch';

const TITLE = 'Bossa verse';

async function addNote(page: Page, rowName: string) {
  await getChartCard(page, TITLE).tap();
  await tapPad(page, rowName, '1');
  await tapButton(page, 'Back');
}

async function expectVersion(page: Page, title: string, author: 'phone' | 'tablet') {
  await expectBadge(page, title, 'Synced');
  await getChartCard(page, title).tap();
  await expectPad(page, 'Snare', '1', author === 'phone' ? 'normal' : 'empty');
  await expectPad(page, 'Kick', '1', author === 'tablet' ? 'normal' : 'empty');
  await tapButton(page, 'Back');
}

/** Uploads the tablet's change, reconnects the phone and opens the resulting conflict there. */
async function openConflict(phone: Page, tablet: Page) {
  await syncNow(tablet);
  await phone.unroute(CHART_REQUESTS);
  await syncNow(phone);
  await expectBadge(phone, TITLE, 'Conflict');
  await getChartCard(phone, TITLE).tap();
}

// Both devices hold the chart, and the phone has added a snare note that it cannot upload.
test.beforeEach(async ({ page, tablet }) => {
  const email = createUniqueEmail();
  await seedCharts(page, [buildChart([{}, {}], { title: TITLE })]);
  await Promise.all([page.goto('/account'), tablet.goto('/account')]);
  await signIn(page, email);
  await tapButton(page, 'Back up');
  await tapButton(page, 'Back');
  await expectBadge(page, TITLE, 'Synced');
  await signIn(tablet, email);
  await tapButton(tablet, 'Back');
  await page.route(CHART_REQUESTS, (route) => route.abort());
  await addNote(page, 'Snare');
});

test.describe('a chart edited on both devices @acceptance', () => {
  test.beforeEach(async ({ page, tablet }) => {
    await addNote(tablet, 'Kick');
    await openConflict(page, tablet);
    await expect(page.getByText('Measure 1 is different.')).toBeVisible();
  });

  test("Keep mine replaces the tablet's version", async ({ page, tablet }) => {
    await tapButton(page, 'Keep mine');

    await expectBadge(page, TITLE, 'Synced');
    await syncNow(tablet);
    await expectVersion(tablet, TITLE, 'phone');
  });

  test("Keep theirs replaces the phone's version", async ({ page }) => {
    await tapButton(page, 'Keep theirs');

    await expectVersion(page, TITLE, 'tablet');
  });

  test('Keep both gives both devices both versions', async ({ page, tablet }) => {
    await tapButton(page, 'Keep both');

    await expectVersion(page, TITLE, 'tablet');
    await expectBadge(page, `${TITLE} copy`, 'Synced');
    await syncNow(tablet);
    await expectVersion(tablet, `${TITLE} copy`, 'phone');
  });
});

test('Keep mine restores a chart that the tablet deleted', async ({ page, tablet }) => {
  await longPressElement(getChartCard(tablet, TITLE));
  await tapButton(tablet, 'Delete');
  await expect(tablet.getByText(`Delete “${TITLE}”?`)).toBeVisible();
  await tapButton(tablet, 'Delete');
  await openConflict(page, tablet);
  await expect(page.getByText('deleted on another device')).toBeVisible();

  await tapButton(page, 'Keep mine');

  await expectBadge(page, TITLE, 'Synced');
  await syncNow(tablet);
  await expectVersion(tablet, TITLE, 'phone');
});
