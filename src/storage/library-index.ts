import { attempt, sortBy, union } from 'es-toolkit';

import { CHART_DIRECTORY, getChartFingerprint, listChartFiles, readChartFile } from './chart-files';
import type { UnreadableChart } from './chart-record';
import { summarizeRecord, type ChartSummary } from './chart-summary';
import { forEachInTimeSlices, type Clock } from './clock';
import type { FileStore } from './file-store';
import {
  INDEX_PATHS,
  parseIndexLine,
  readIndexLines,
  writeIndexFiles,
  type IndexEntry,
} from './index-file';
import { getSortKey, replaceSummary, type LibraryStore } from './library-state';

export interface LibraryIndex {
  getEntry(id: string): IndexEntry | undefined;
  /** An undefined `entry` removes the chart. */
  setEntry(id: string, entry: IndexEntry | undefined): void;
  /** Includes tombstones. */
  listSummaries(): ChartSummary[];
  /** Includes tombstones. The cost does not depend on the number of charts in other states. */
  listPendingSummaries(): ChartSummary[];
  /** Loads the remaining rows of the index and corrects it from the chart files. */
  reconcile(): Promise<void>;
  /** Writes the index if an entry has changed. */
  save(): void;
}

/** Publishes the first rows to `store` before it returns. */
export function createLibraryIndex(
  fileStore: FileStore,
  clock: Clock,
  store: LibraryStore,
): LibraryIndex {
  const entries = new Map<string, IndexEntry>();
  const pendingSummaries = new Map<string, ChartSummary>();
  let hasUnsavedChanges = false;

  function storeEntry(id: string, entry: IndexEntry | undefined): void {
    if (entry) entries.set(id, entry);
    else entries.delete(id);
    if (entry?.summary.syncState === 'pending') pendingSummaries.set(id, entry.summary);
    else pendingSummaries.delete(id);
  }

  function loadLine(line: string): void {
    const entry = parseIndexLine(line);
    if (entry && !entries.has(entry.summary.id)) storeEntry(entry.summary.id, entry);
  }

  function listSortedEntries(): IndexEntry[] {
    return sortBy([...entries.values()], [(entry) => getSortKey(entry.summary)]);
  }

  function listSummaries(): ChartSummary[] {
    return listSortedEntries().map((entry) => entry.summary);
  }

  function listVisibleSummaries(): ChartSummary[] {
    return listSummaries().filter((summary) => !summary.deletedAt);
  }

  function isEntryCurrent(id: string, interruptedIds: string[] = []): boolean {
    const entry = entries.get(id);
    if (!entry) return false;
    const isUnsaved = entry.fingerprint === undefined;
    if (isUnsaved) return true;
    return !interruptedIds.includes(id) && entry.fingerprint === getChartFingerprint(fileStore, id);
  }

  async function reconcile(): Promise<void> {
    const remainingLines = readIndexLines(fileStore, INDEX_PATHS.remainingRows);
    await forEachInTimeSlices(clock, remainingLines, loadLine);

    const unreadableCharts: UnreadableChart[] = [];
    const [, files] = attempt(() => listChartFiles(fileStore));
    if (!files) unreadableCharts.push({ id: CHART_DIRECTORY, cause: 'readFailed' });

    await forEachInTimeSlices(clock, union([...entries.keys()], files?.ids ?? []), (id) => {
      if (isEntryCurrent(id, files?.interruptedIds)) return;
      const lookup = readChartFile(fileStore, id);
      if (lookup.status === 'loaded') {
        const fingerprint = getChartFingerprint(fileStore, id);
        storeEntry(id, { summary: summarizeRecord(lookup.record), fingerprint });
        hasUnsavedChanges = true;
        return;
      }
      if (lookup.status === 'unreadable') unreadableCharts.push(lookup);
      if (entries.has(id)) setEntry(id, undefined);
    });

    store.setState({ isLoading: false, summaries: listVisibleSummaries(), unreadableCharts });
    save();
  }

  function setEntry(id: string, entry: IndexEntry | undefined): void {
    const { isLoading, summaries, unreadableCharts } = store.getState();
    // Reconciliation replaces entries without publishing them.
    const previous = isLoading
      ? summaries.find((summary) => summary.id === id)
      : entries.get(id)?.summary;
    storeEntry(id, entry);
    hasUnsavedChanges = true;
    if (previous === entry?.summary) return;
    store.setState({ summaries: replaceSummary(summaries, previous, entry?.summary) });
    // A failed read can be transient.
    if (unreadableCharts.some((chart) => chart.id === id)) {
      store.setState({ unreadableCharts: unreadableCharts.filter((chart) => chart.id !== id) });
    }
  }

  function save(): void {
    // Before reconciliation ends, the index files have entries that are not in memory yet.
    if (!hasUnsavedChanges || store.getState().isLoading) return;
    writeIndexFiles(fileStore, listSortedEntries());
    hasUnsavedChanges = false;
  }

  readIndexLines(fileStore, INDEX_PATHS.firstRows).forEach(loadLine);
  store.setState({ summaries: listVisibleSummaries() });

  return {
    getEntry: (id) => entries.get(id),
    setEntry,
    listSummaries,
    listPendingSummaries: () => [...pendingSummaries.values()],
    reconcile,
    save,
  };
}
