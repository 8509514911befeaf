import { test as base, expect, type Page } from '@playwright/test';

/** Chromium's own messages: requests that the tests make fail, and its software WebGL driver. */
const BROWSER_LOG = /^Failed to load resource|GL Driver Message/;

/** Returns a list that collects the page's console warnings, console errors and uncaught exceptions. */
export function collectPageErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type()) && !BROWSER_LOG.test(message.text()))
      errors.push(message.text());
  });
  return errors;
}

export const test = base.extend({
  page: async ({ page }, runTest, { project }) => {
    const session = await page.context().newCDPSession(page);
    const insets = project.metadata.safeAreaInsets ?? {};
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    // Under `npm run dev`, this keeps Fast Refresh from reloading the app during a test.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    const errors = collectPageErrors(page);
    await runTest(page);
    expect(errors, 'console errors').toEqual([]);
  },
});

export { expect };
