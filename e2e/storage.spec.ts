import { getChartPath } from '@/src/storage/chart-files';
import { buildChart } from '@/test/chart-builders';
import { buildRecord } from '@/test/chart-records';

import { expectPad, openEditor, tapPad } from './support/editor';
import { expect, test } from './support/fixtures';
import { getChartCard } from './support/library';
import { seedFiles, setDiskFull } from './support/storage';

test('a note survives a reload right after the tap', async ({ page }) => {
  await openEditor(page, buildChart());
  await tapPad(page, 'Snare', '2');
  await page.reload();
  await expectPad(page, 'Snare', '2', 'normal');
});

test('the Editor warns about a full disk and saves by itself once there is space', async ({
  page,
}) => {
  await openEditor(page, buildChart());
  await setDiskFull(page, true);
  await tapPad(page, 'Kick', '1');
  const banner = page.getByText('Not enough space to save.').filter({ visible: true });
  await expect(banner).toBeVisible();

  await setDiskFull(page, false);
  await expect(banner).toBeHidden();
  await page.reload();
  await expectPad(page, 'Kick', '1', 'normal');
});

test('a chart whose save was interrupted is recovered at launch', async ({ page }) => {
  const record = buildRecord(buildChart([{}], { title: 'Interrupted' }));
  await seedFiles(page, { [`${getChartPath(record.id)}.tmp`]: JSON.stringify(record) });
  await page.goto('/');
  await expect(getChartCard(page, 'Interrupted')).toBeVisible();
});
