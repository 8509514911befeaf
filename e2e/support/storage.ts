import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { BROWSER_STORAGE, type FileEntry } from '@/dev/browser/file-store';
import type { ChartContent } from '@/src/chart/model';
import { getChartPath } from '@/src/storage/chart-files';
import type { ChartRecord } from '@/src/storage/chart-record';
import { buildRecord } from '@/test/chart-records';

/** An empty page on the app's origin, which gives access to its storage without running it. */
const BLANK_PATH = '/blank-storage-page';

/** Stores charts before the app loads, and returns their ids. The Library lists them in order. */
export async function seedCharts(
  page: Page,
  contents: ChartContent[],
  overrides: Partial<ChartRecord> = {},
): Promise<string[]> {
  const nowMs = Date.now();
  const records = contents.map((content, index) =>
    buildRecord(content, { updatedAt: new Date(nowMs - index).toISOString(), ...overrides }),
  );
  const files = records.map((record) => [getChartPath(record.id), JSON.stringify(record)]);
  await seedFiles(page, Object.fromEntries(files));
  return records.map((record) => record.id);
}

/** Stores raw files. Navigates away from the app, so load it afterwards. */
export async function seedFiles(page: Page, textByPath: Record<string, string>): Promise<void> {
  const entries = Object.entries(textByPath).map(([path, text]): FileEntry => [
    path,
    { text, fingerprint: randomUUID() },
  ]);
  await page.route(`**${BLANK_PATH}`, (route) => route.fulfill({ contentType: 'text/html' }), {
    times: 1,
  });
  await page.goto(BLANK_PATH);
  const database = await openDatabase(page);
  await database.evaluate(
    (connection, { objectStoreName, entries }) =>
      new Promise((resolve, reject) => {
        const transaction = connection.transaction(objectStoreName, 'readwrite');
        const objectStore = transaction.objectStore(objectStoreName);
        for (const [path, file] of entries) objectStore.put(file, path);
        transaction.oncomplete = () => resolve(undefined);
        transaction.onabort = () => reject(transaction.error);
      }),
    { ...BROWSER_STORAGE, entries },
  );
}

/** Returns the chart's record as last committed to the browser's database. */
export async function readChartRecord(page: Page, id: string): Promise<ChartRecord | undefined> {
  const database = await openDatabase(page);
  const text = await database.evaluate(
    (connection, { objectStoreName, path }) =>
      new Promise<string | undefined>((resolve, reject) => {
        const objectStore = connection.transaction(objectStoreName).objectStore(objectStoreName);
        const request = objectStore.get(path);
        request.onsuccess = () => resolve(request.result?.text);
        request.onerror = () => reject(request.error);
      }),
    { ...BROWSER_STORAGE, path: getChartPath(id) },
  );
  return text === undefined ? undefined : JSON.parse(text);
}

/** Makes the loaded app's writes fail as on a full disk, or succeed again. */
export async function setDiskFull(page: Page, isFull: boolean): Promise<void> {
  await page.evaluate(
    ({ diskFullKey, isFull }) =>
      isFull ? localStorage.setItem(diskFullKey, 'true') : localStorage.removeItem(diskFullKey),
    { ...BROWSER_STORAGE, isFull },
  );
}

function openDatabase(page: Page) {
  return page.evaluateHandle(
    ({ databaseName, objectStoreName }) =>
      new Promise<IDBDatabase>((resolve, reject) => {
        const request = indexedDB.open(databaseName);
        request.onupgradeneeded = () => request.result.createObjectStore(objectStoreName);
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      }),
    BROWSER_STORAGE,
  );
}
