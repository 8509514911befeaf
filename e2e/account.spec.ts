import { buildChart } from '@/test/chart-builders';

import { createUniqueEmail, expectBadge, signIn, syncNow, test } from './support/account';
import { expectPad, tapPad } from './support/editor';
import { expect } from './support/fixtures';
import { getChartCard } from './support/library';
import { seedCharts } from './support/storage';
import { tapButton } from './support/touch';

test('an offline edit goes from pending to synced and reaches the tablet @acceptance', async ({
  page,
  tablet,
}) => {
  const email = createUniqueEmail();
  await seedCharts(page, [buildChart([{}], { title: 'Verse' })]);
  await Promise.all([page.goto('/account'), tablet.goto('/account')]);
  await signIn(page, email);
  await tapButton(page, 'Back up');
  await tapButton(page, 'Back');
  await expectBadge(page, 'Verse', 'Synced');
  await getChartCard(page, 'Verse').tap();
  await page.waitForLoadState('networkidle');

  await page.context().setOffline(true);
  await tapPad(page, 'Snare', '2');
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().includes('/charts')),
    tapButton(page, 'Back'),
  ]);
  await expectBadge(page, 'Verse', 'Pending');
  await page.context().setOffline(false);
  await expectBadge(page, 'Verse', 'Synced');

  await signIn(tablet, email);
  await tapButton(tablet, 'Back');
  await getChartCard(tablet, 'Verse').tap();
  await expectPad(tablet, 'Snare', '2', 'normal');
});

test('deleting the account keeps local copies and leaves nothing on the server @acceptance', async ({
  page,
  tablet,
}) => {
  const email = createUniqueEmail();
  const titles = ['Intro', 'Verse', 'Chorus'];
  await seedCharts(
    page,
    titles.map((title) => buildChart([{}], { title })),
  );
  await Promise.all([page.goto('/account'), tablet.goto('/account')]);
  const api = await signIn(page, email);
  await tapButton(page, 'Back up');
  await expect(page.getByText('3 charts synced')).toBeVisible();
  await signIn(tablet, email);
  await expect(tablet.getByText('3 charts synced')).toBeVisible();

  await tapButton(page, 'Delete account');
  await page.getByRole('textbox').fill('DELETE');
  await tapButton(page, 'Delete');
  await tapButton(page, 'Keep local copies');

  await expect(page.getByText('Sign in with Google')).toBeVisible();
  await tapButton(page, 'Back');
  for (const title of titles) await expectBadge(page, title, 'Local');
  await expect(api.listCharts(undefined)).rejects.toMatchObject({ kind: 'unauthorized' });

  await tapButton(tablet, 'Sync now');
  await expect(tablet.getByText('Backup is paused')).toBeVisible();
  const recreatedApi = await signIn(tablet, email);
  await expect(tablet.getByText('Back up 3 charts?')).toBeVisible();
  expect((await recreatedApi.listCharts(undefined)).charts).toEqual([]);
});

test('the test account restores its charts, and its session survives a restart', async ({
  page,
}) => {
  await page.goto('/account');
  await tapButton(page, 'Sign in with Google');
  await tapButton(page, 'drummer@example.com');
  await expect(page.getByText('d•••@example.com')).toBeVisible();
  await expect(page.getByText('12 charts synced')).toBeVisible();
  await tapButton(page, 'Back');

  await page.reload();
  await syncNow(page);

  await expectBadge(page, 'Saturday Funk', 'Synced');
});
