import { attempt, once } from 'es-toolkit';

import type { ChartContent } from '@/src/chart/model';

import { createAutosave } from './autosave';
import {
  getChartFingerprint,
  openChartFile,
  readChartFile,
  type RecordLookup,
} from './chart-files';
import type { ChartRecord } from './chart-record';
import { summarizeRecord, type ChartSummary } from './chart-summary';
import type { Clock } from './clock';
import type { FileStore } from './file-store';
import { createLibraryIndex, type LibraryIndex } from './library-index';
import { createLibraryStore, type LibraryStore } from './library-state';

/** `content` is undefined when the chart was deleted. */
export type ContentListener = (content: ChartContent | undefined) => void;

/**
 * A write-back cache over the chart files. A change takes effect in memory at once, and stays there
 * until a save succeeds.
 */
export interface RecordStore extends Pick<LibraryIndex, 'listSummaries' | 'listPendingSummaries'> {
  libraryStore: LibraryStore;
  /** Reconciles the index with the files, once. The summary lists are incomplete until then. */
  loadIndex(): Promise<void>;
  saveIndex(): void;
  /** Reads no file. Includes tombstones. */
  getSummary(id: string): ChartSummary | undefined;
  findRecord(id: string): RecordLookup;
  /** Returns undefined for a missing or unreadable chart. */
  getRecord(id: string): ChartRecord | undefined;
  /** Like `findRecord`, and caches the record while it is the last opened or has a subscriber. */
  openRecord(id: string): RecordLookup;
  /** Takes an edit from the Editor in constant time. Its summary follows with the save. */
  stageEdit(record: ChartRecord): void;
  putRecord(record: ChartRecord): void;
  removeRecord(id: string): void;
  /** Reports the content changes of `putRecord` and `removeRecord`. Returns an unsubscriber. */
  subscribeToChart(id: string, listener: ContentListener): () => void;
  /** Saves every change now. A failure sets `saveFailure` and is retried. */
  flush(): void;
  /** Like `flush`, and throws a StorageError unless every change is on disk. */
  commit(): void;
}

interface Subscription {
  id: string;
  listener: ContentListener;
}

interface UnsavedChange {
  /** Undefined for a removal. */
  record: ChartRecord | undefined;
  isSummarized: boolean;
}

export function createRecordStore(fileStore: FileStore, clock: Clock): RecordStore {
  const libraryStore = createLibraryStore();
  const index = createLibraryIndex(fileStore, clock, libraryStore);
  const unsavedChanges = new Map<string, UnsavedChange>();
  const subscriptions = new Set<Subscription>();
  const openRecords = new Map<string, ChartRecord | undefined>();

  const autosave = createAutosave({
    clock,
    save: saveChanges,
    onResult(saveFailure) {
      if (saveFailure !== libraryStore.getState().saveFailure) {
        libraryStore.setState({ saveFailure });
      }
    },
  });

  /** Tries every change, because a removal can free the space that another change needs. */
  function saveChanges(): void {
    const results = [...unsavedChanges].map(([id, change]) =>
      attempt(() => saveChange(id, change)),
    );
    for (const [error] of results) if (error) throw error;
  }

  function saveChange(id: string, change: UnsavedChange): void {
    if (!change.isSummarized) summarizeChange(id, change);
    const file = openChartFile(fileStore, id);
    if (change.record) file.write(JSON.stringify(change.record));
    else file.delete();
    unsavedChanges.delete(id);

    const entry = change.record && index.getEntry(id);
    index.setEntry(id, entry && { ...entry, fingerprint: getChartFingerprint(fileStore, id) });
  }

  function summarizeChange(id: string, change: UnsavedChange): void {
    change.isSummarized = true;
    const { record } = change;
    index.setEntry(id, record && { summary: summarizeRecord(record), fingerprint: undefined });
  }

  function stageChange(id: string, record: ChartRecord | undefined): UnsavedChange {
    const change = { record, isSummarized: false };
    unsavedChanges.set(id, change);
    if (openRecords.has(id)) openRecords.set(id, record);
    autosave.schedule();
    return change;
  }

  function replaceRecord(id: string, record: ChartRecord | undefined): void {
    const subscribers = listSubscriptions(id);
    const content = getLiveContent(record);
    const shouldNotify = subscribers.length > 0 && content !== getLiveContent(getRecord(id));
    summarizeChange(id, stageChange(id, record));
    if (shouldNotify) subscribers.forEach(({ listener }) => listener(content));
  }

  function findRecord(id: string): RecordLookup {
    const change = unsavedChanges.get(id);
    const record = change?.record ?? openRecords.get(id);
    if (record) return { status: 'loaded', record };
    if (change) return { status: 'notFound' };
    return readChartFile(fileStore, id, index.getEntry(id)?.fingerprint);
  }

  function getRecord(id: string): ChartRecord | undefined {
    const lookup = findRecord(id);
    return lookup.status === 'loaded' ? lookup.record : undefined;
  }

  function openRecord(id: string): RecordLookup {
    const lookup = findRecord(id);
    for (const openId of openRecords.keys()) {
      if (listSubscriptions(openId).length === 0) openRecords.delete(openId);
    }
    if (lookup.status === 'loaded') openRecords.set(id, lookup.record);
    return lookup;
  }

  function listSubscriptions(id: string): Subscription[] {
    return [...subscriptions].filter((subscription) => subscription.id === id);
  }

  return {
    libraryStore,
    listSummaries: index.listSummaries,
    listPendingSummaries: index.listPendingSummaries,
    loadIndex: once(index.reconcile),
    saveIndex: index.save,
    getSummary: (id) => index.getEntry(id)?.summary,
    findRecord,
    getRecord,
    openRecord,
    stageEdit: (record) => void stageChange(record.id, record),
    putRecord: (record) => replaceRecord(record.id, record),
    removeRecord: (id) => replaceRecord(id, undefined),
    subscribeToChart(id, listener) {
      const subscription = { id, listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
    flush: () => void autosave.flush(),
    commit() {
      const error = autosave.flush();
      if (error) throw error;
    },
  };
}

function getLiveContent(record: ChartRecord | undefined): ChartContent | undefined {
  return record?.deletedAt ? undefined : record?.content;
}
