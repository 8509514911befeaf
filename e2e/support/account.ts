import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createApiClient, type ApiClient } from '@/src/api/api-client';

import { collectPageErrors, expect, test as base } from './fixtures';
import { getChartCard } from './library';
import { getButton, tapButton } from './touch';

export const CHART_REQUESTS = /\/charts(\/|\?|$)/;

const TABLET_VIEWPORT = { width: 820, height: 1180 };

/** Adds a second device, which has its own storage. */
export const test = base.extend<{ tablet: Page }>({
  tablet: async ({ browser }, runTest) => {
    const context = await browser.newContext({ viewport: TABLET_VIEWPORT });
    const page = await context.newPage();
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    const errors = collectPageErrors(page);
    await runTest(page);
    await context.close();
    expect(errors, 'console errors on the tablet').toEqual([]);
  },
});

export function createUniqueEmail(): string {
  return `tester-${randomUUID()}@example.com`;
}

export async function chooseAccount(page: Page, email: string): Promise<void> {
  await tapButton(page, 'Sign in with Google');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await tapButton(page, 'Continue');
}

/**
 * Signs in from the Account screen and waits for the first pull. Returns an API client with the
 * same session.
 */
export async function signIn(page: Page, email: string): Promise<ApiClient> {
  const [response] = await Promise.all([
    page.waitForResponse('**/auth/google'),
    page.waitForResponse(CHART_REQUESTS),
    chooseAccount(page, email),
  ]);
  const { idToken } = await response.json();
  return createApiClient({ baseUrl: new URL(response.url()).origin, getToken: () => idToken });
}

/** Goes from the Library to the Account screen, syncs, and returns. */
export async function syncNow(page: Page): Promise<void> {
  await tapButton(page, 'Account');
  await Promise.all([page.waitForResponse(CHART_REQUESTS), tapButton(page, 'Sync now')]);
  await expect(getButton(page, 'Sync now')).toBeEnabled();
  await tapButton(page, 'Back');
}

export async function expectBadge(page: Page, title: string, expectedBadge: string): Promise<void> {
  await expect(getChartCard(page, title).getByText(expectedBadge, { exact: true })).toBeVisible();
}
