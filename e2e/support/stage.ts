import type { Page } from '@playwright/test';

import type { ChartContent } from '@/src/chart/model';

import { seedCharts } from './storage';
import { getButton } from './touch';

export async function openStage(page: Page, content: ChartContent): Promise<void> {
  const [chartId] = await seedCharts(page, [content]);
  await page.goto(`/chart/${chartId}/stage`);
  await getButton(page, 'Measure 1').waitFor();
}
