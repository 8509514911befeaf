import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { FORMAT_VERSION } from '@/src/chart/model';

import { completeSummary, storedSummarySchema, type ChartSummary } from './chart-summary';
import type { FileStore } from './file-store';

/** One entry per line, newest edit first, so the first rows are parsed without the others. */
export const INDEX_PATH = 'library-index.jsonl';

export interface IndexEntry {
  summary: ChartSummary;
  /** Of the validated file that `summary` describes; undefined while the chart is unsaved. */
  fingerprint: string | undefined;
}

const lineSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  fingerprint: z.string(),
  summary: storedSummarySchema.transform(completeSummary),
});

// The index is only a cache, so each function treats a failure as a cache miss.

export function readIndexText(fileStore: FileStore): string {
  const [, text] = attempt(() => fileStore.readFile(INDEX_PATH));
  return text ?? '';
}

export function parseIndexLine(line: string): IndexEntry | null {
  const [, entry] = attempt(() => lineSchema.parse(JSON.parse(line)));
  return entry;
}

export function writeIndexFile(fileStore: FileStore, entries: readonly IndexEntry[]): void {
  const lines = entries.map((entry) => JSON.stringify({ formatVersion: FORMAT_VERSION, ...entry }));
  attempt(() => fileStore.writeFile(INDEX_PATH, lines.join('\n')));
}
