import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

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
