import type { Locator, Page } from '@playwright/test';

import { tapButton } from './touch';

interface NewChartOptions {
  title?: string;
  timeSig?: string;
  subdivision?: string;
}

/** Creates a chart from the Library and waits for its Editor. The defaults are 4/4, 100 BPM and 1/16. */
export async function createChart(
  page: Page,
  { title = 'Test chart', timeSig, subdivision }: NewChartOptions = {},
): Promise<void> {
  await tapButton(page, 'New chart');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  for (const name of [timeSig, subdivision]) {
    if (name) await page.getByRole('radio', { name, exact: true }).tap();
  }
  await tapButton(page, 'Create chart');
  await page.waitForURL(/\/chart\//);
}

/** A card's label reads "Title, 4/4, 96 BPM, 24 measures, edited 2 min ago, Synced". */
export function getChartCard(page: Page, title: string): Locator {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}
