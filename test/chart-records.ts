import { randomUUID } from 'node:crypto';

import type { ChartContent } from '@/src/chart/model';
import { getChartPath } from '@/src/storage/chart-files';
import { createChartRecord, type ChartRecord } from '@/src/storage/chart-record';
import type { FileStore } from '@/src/storage/file-store';

/** Builds the record of a local chart that was created just now. */
export function buildRecord(
  content: ChartContent,
  overrides: Partial<ChartRecord> = {},
): ChartRecord {
  const record = createChartRecord(randomUUID(), null, content, new Date().toISOString());
  return { ...record, ...overrides };
}

/** Writes a chart file and returns the chart's id. */
export function seedChart(
  fileStore: FileStore,
  content: ChartContent,
  overrides?: Partial<ChartRecord>,
): string {
  const record = buildRecord(content, overrides);
  fileStore.writeFile(getChartPath(record.id), JSON.stringify(record));
  return record.id;
}

export function readRecord(fileStore: FileStore, id: string): ChartRecord | undefined {
  const text = fileStore.readFile(getChartPath(id));
  return text === undefined ? undefined : JSON.parse(text);
}
