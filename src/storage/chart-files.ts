import { attempt, union } from 'es-toolkit';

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

interface ChartFileListing {
  /** Includes charts that exist only as the temporary file of an interrupted save. */
  ids: string[];
  interruptedIds: string[];
}

export function listChartFiles(fileStore: FileStore): ChartFileListing {
  const fileNames = fileStore.listFileNames(CHART_DIRECTORY);
  const listIds = (suffix: string): string[] =>
    fileNames.filter((name) => name.endsWith(suffix)).map((name) => name.slice(0, -suffix.length));
  const interruptedIds = listIds(CHART_EXTENSION + TEMPORARY_SUFFIX);
  return { ids: union(listIds(CHART_EXTENSION), interruptedIds), interruptedIds };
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
    if (validatedFingerprint && validatedFingerprint === getChartFingerprint(fileStore, id)) {
      // A power loss can zero the data of a file and leave its size and modification time.
      const [, record] = attempt(() => JSON.parse(text) as ChartRecord);
      if (record) return { status: 'loaded', record };
    }
    return parseChartRecord(id, text);
  } catch {
    return { status: 'unreadable', id, cause: 'readFailed' };
  }
}

export function getChartFingerprint(fileStore: FileStore, id: string): string | undefined {
  return fileStore.getFingerprint(getChartPath(id));
}

export function openChartFile(fileStore: FileStore, id: string): AtomicFile {
  return openAtomicFile(
    fileStore,
    getChartPath(id),
    (text) => parseChartRecord(id, text).status === 'loaded',
  );
}
