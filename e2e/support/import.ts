import type { Page } from '@playwright/test';

import { tapButton } from './touch';

export async function chooseFile(
  page: Page,
  name: string,
  data: string | Uint8Array,
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Choose a file'),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(data) });
}

export async function previewText(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Tab or link' }).fill(text);
  await tapButton(page, 'Preview');
}
