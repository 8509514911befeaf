import { test as uncheckedTest } from '@playwright/test';

import { buildChart } from '@/test/chart-builders';

import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { seedCharts } from '../support/storage';

test('unknown route', async ({ page }) => {
  await page.goto('/no-such-route');
  await page.getByRole('button').first().waitFor();
  await captureScreen(page, 'app-unknown-route');
});

test('about', async ({ page }) => {
  await page.goto('/about');
  await page.getByText('Bravura').first().waitFor();
  await captureScreen(page, 'about');
});

// The fixtures' `test` would fail on the exception that this one causes.
uncheckedTest('error boundary', async ({ page }) => {
  await seedCharts(page, [buildChart()]);
  await page.goto('/');
  await page.getByRole('searchbox').waitFor();
  await page.evaluate(() => Reflect.deleteProperty(String.prototype, 'normalize'));
  await page.getByRole('searchbox').fill('rock');
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'app-error');
});
