import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { FORMAT_VERSION } from '@/src/chart/model';

import { completeSummary, storedSummarySchema, type ChartSummary } from './chart-summary';
import type { FileStore } from './file-store';

/** One entry per line, newest edit first. The first render reads `firstRows` only. */
export const INDEX_PATHS = {
  firstRows: 'index/first-rows.jsonl',
  remainingRows: 'index/remaining-rows.jsonl',
};

/** Enough rows to fill a tablet's screen. */
const FIRST_ROW_COUNT = 12;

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

export function readIndexLines(fileStore: FileStore, path: string): string[] {
  const [, text] = attempt(() => fileStore.readFile(path));
  return text ? text.split('\n') : [];
}

export function parseIndexLine(line: string): IndexEntry | null {
  const [, entry] = attempt(() => lineSchema.parse(JSON.parse(line)));
  return entry;
}

export function writeIndexFiles(fileStore: FileStore, entries: readonly IndexEntry[]): void {
  const lines = entries.map((entry) => JSON.stringify({ formatVersion: FORMAT_VERSION, ...entry }));
  attempt(() => {
    fileStore.writeFile(INDEX_PATHS.firstRows, lines.slice(0, FIRST_ROW_COUNT).join('\n'));
    fileStore.writeFile(INDEX_PATHS.remainingRows, lines.slice(FIRST_ROW_COUNT).join('\n'));
  });
}
