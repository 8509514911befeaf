import { uniq } from 'es-toolkit';

import { openAtomicFile, TEMPORARY_SUFFIX, type AtomicFile } from './atomic-file';
import { parseChartRecord, type ChartRecord, type ParsedRecord } from './chart-record';
import type { FileStore } from './file-store';

export const CHART_DIRECTORY = 'charts';
const CHART_EXTENSION = '.json';
const CHART_ID_PATTERN = /^[\w-]+$/;

export type RecordLookup = ParsedRecord | { status: 'notFound' };

export function getChartPath(id: string): string {
  return `${CHART_DIRECTORY}/${id}${CHART_EXTENSION}`;
}

/** Includes charts that exist only as the temporary file of an interrupted save. */
export function listChartFileIds(fileStore: FileStore): string[] {
  const ids = fileStore
    .listFileNames(CHART_DIRECTORY)
    .map((name) => name.replace(TEMPORARY_SUFFIX, ''))
    .filter((name) => name.endsWith(CHART_EXTENSION))
    .map((name) => name.slice(0, -CHART_EXTENSION.length));
  return uniq(ids);
}

/**
 * Reads chart `id` after recovering an interrupted save. Never throws. Validation costs far more
 * than parsing, so it is skipped when the file still has `validatedFingerprint`.
 */
export function readChartFile(
  fileStore: FileStore,
  id: string,
  validatedFingerprint?: string,
): RecordLookup {
  // An id from a deep link must not address a file outside the chart directory.
  if (!CHART_ID_PATTERN.test(id)) return { status: 'notFound' };
  try {
    openChartFile(fileStore, id).recover();
    const text = fileStore.readFile(getChartPath(id));
    if (text === undefined) return { status: 'notFound' };
    return isChartFileUnchanged(fileStore, id, validatedFingerprint)
      ? { status: 'loaded', record: JSON.parse(text) as ChartRecord }
      : parseChartRecord(id, text);
  } catch {
    return { status: 'unreadable', id, cause: 'readFailed' };
  }
}

export function getChartFingerprint(fileStore: FileStore, id: string): string | undefined {
  return fileStore.getFingerprint(getChartPath(id));
}

/** False when the file was written since `fingerprint` was taken, or its last save is incomplete. */
export function isChartFileUnchanged(
  fileStore: FileStore,
  id: string,
  fingerprint: string | undefined,
): boolean {
  return (
    fingerprint !== undefined &&
    getChartFingerprint(fileStore, id) === fingerprint &&
    fileStore.getFingerprint(getChartPath(id) + TEMPORARY_SUFFIX) === undefined
  );
}

export function openChartFile(fileStore: FileStore, id: string): AtomicFile {
  return openAtomicFile(
    fileStore,
    getChartPath(id),
    (text) => parseChartRecord(id, text).status === 'loaded',
  );
}
