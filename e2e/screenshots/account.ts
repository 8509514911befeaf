import type { Page, Route } from '@playwright/test';

import { buildChart } from '@/test/chart-builders';

import { CHART_REQUESTS, chooseAccount, createUniqueEmail, signIn } from '../support/account';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { seedCharts } from '../support/storage';
import { tapButton } from '../support/touch';

const TITLES = ['Saturday Funk', 'Bossa verse', 'Paradiddle warm-up'];

async function captureState(page: Page, name: string, expectedText: string): Promise<void> {
  await page.getByText(expectedText).waitFor();
  await captureScreen(page, `account-${name}`);
}

async function openAccount(page: Page): Promise<void> {
  await seedCharts(
    page,
    TITLES.map((title) => buildChart([{}], { title })),
  );
  await page.goto('/account');
}

/** Returns the route of the first matching request that `action` causes, without answering it. */
async function stallRequest(
  page: Page,
  url: string | RegExp,
  action: () => Promise<void>,
): Promise<Route> {
  return new Promise((resolve, reject) => {
    page.route(url, resolve, { times: 1 }).then(action).catch(reject);
  });
}

test('sign-in', async ({ page }) => {
  const email = createUniqueEmail();
  await openAccount(page);
  await captureState(page, 'guest', 'Sign in with Google');

  const route = await stallRequest(page, '**/auth/google', () => chooseAccount(page, email));
  await captureState(page, 'signing-in', 'Signing in…');
  await route.abort();
  await captureState(page, 'sign-in-failure', 'Sign-in didn’t finish');

  await signIn(page, email);
  await captureState(page, 'upload-offer', 'Back up 3 charts?');
  await tapButton(page, 'Not now');
  await captureState(page, 'upload-declined', '3 charts not backed up');
});

test('sync', async ({ page }) => {
  await openAccount(page);
  await signIn(page, createUniqueEmail());

  const route = await stallRequest(page, CHART_REQUESTS, () => tapButton(page, 'Back up'));
  await captureState(page, 'syncing', 'Syncing…');
  await page.context().setOffline(true);
  await route.abort();
  await captureState(page, 'offline', 'No connection');
  await tapButton(page, 'Sign out');
  await captureState(page, 'sign-out-confirmation', 'Sign out before syncing?');
  await tapButton(page, 'Cancel');

  await page.context().setOffline(false);
  await captureState(page, 'signed-in', '3 charts synced');
});

test('expired session', async ({ page }) => {
  await openAccount(page);
  const api = await signIn(page, createUniqueEmail());
  await tapButton(page, 'Back up');
  await page.getByText('3 charts synced').waitFor();
  await api.deleteAccount();
  await tapButton(page, 'Sync now');
  await captureState(page, 'sign-in-again', 'Backup is paused');
});

test('deletion', async ({ page }) => {
  await openAccount(page);
  await signIn(page, createUniqueEmail());
  await tapButton(page, 'Back up');
  await page.getByText('3 charts synced').waitFor();

  await tapButton(page, 'Delete account');
  await page.getByRole('textbox').fill('DEL');
  await captureState(page, 'type-delete', 'Delete your account?');

  await page.getByRole('textbox').fill('DELETE');
  await page.route('**/account', (route) => route.abort(), { times: 1 });
  await tapButton(page, 'Delete');
  await captureState(page, 'deletion-failure', 'could not be confirmed');

  await tapButton(page, 'Delete');
  await captureState(page, 'keep-local-copies', 'Account deleted');
});

test('a build without backup', async ({ page }) => {
  await page.goto('/account?no-backup');
  await captureState(page, 'backup-unavailable', 'Backup is unavailable');
});
