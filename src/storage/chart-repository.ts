import { MAX_TITLE_LENGTH, type ChartContent, type CreateId } from '@/src/chart/model';
import { setTitle } from '@/src/chart/edits/settings';
import { truncateText } from '@/src/chart/text';

import { createChartRecord, editRecord, type UnreadableChart } from './chart-record';
import { getTimestamp, type Clock } from './clock';
import type { FileStore } from './file-store';
import { createRecordStore, type ContentListener, type RecordStore } from './record-store';

const COPY_SUFFIX = ' copy';

export type ChartLookup =
  | { status: 'loaded'; content: ChartContent }
  | { status: 'notFound' }
  | ({ status: 'unreadable' } & UnreadableChart);

/** The user's operations on charts. None throws on a failed save: see `saveFailure`. */
export interface ChartRepository extends Pick<RecordStore, 'flush'> {
  records: RecordStore;
  /** Returns the id of the new chart. */
  createChart(content: ChartContent): string;
  loadChart(id: string): ChartLookup;
  /** Constant time. The save follows within 500 ms. */
  saveContent(id: string, content: ChartContent): void;
  /**
   * Reports each replacement or deletion of the content, but not `saveContent`. Reports at once when
   * one has happened since `loadedContent` was loaded. Returns an unsubscriber.
   */
  subscribeToChart(id: string, listener: ContentListener, loadedContent?: ChartContent): () => void;
  renameChart(id: string, title: string): void;
  /** Returns the id of the copy, or undefined when chart `id` is missing or unreadable. */
  duplicateChart(id: string): string | undefined;
  deleteChart(id: string): void;
  /** New charts belong to this user, and deleting one of this user's charts leaves a tombstone. */
  setSignedInUserId(userId: string | null): void;
  /** Reports each change that the user makes. Returns an unsubscriber. */
  subscribeToEdits(listener: () => void): () => void;
}

interface RepositoryOptions {
  fileStore: FileStore;
  clock: Clock;
  createId: CreateId;
}

/** Marks the title as a copy, shortening it where the suffix would exceed the length limit. */
export function markAsCopy(content: ChartContent): ChartContent {
  const title = truncateText(content.title, MAX_TITLE_LENGTH - COPY_SUFFIX.length);
  return { ...content, title: title + COPY_SUFFIX };
}

export function createChartRepository({
  fileStore,
  clock,
  createId,
}: RepositoryOptions): ChartRepository {
  const records = createRecordStore(fileStore, clock);
  const editListeners = new Set<() => void>();
  let signedInUserId: string | null = null;

  function notifyEdit(): void {
    editListeners.forEach((listener) => listener());
  }

  function finishOperation(): void {
    records.flush();
    notifyEdit();
  }

  function addChart(content: ChartContent, ownerId: string | null): string {
    const id = createId();
    records.putRecord(createChartRecord(id, ownerId, content, getTimestamp(clock)));
    finishOperation();
    return id;
  }

  function loadChart(id: string): ChartLookup {
    const lookup = records.openRecord(id);
    if (lookup.status !== 'loaded') return lookup;
    const { deletedAt, content } = lookup.record;
    return deletedAt ? { status: 'notFound' } : { status: 'loaded', content };
  }

  return {
    records,
    flush: records.flush,
    createChart: (content) => addChart(content, signedInUserId),
    loadChart,

    saveContent(id, content) {
      const lookup = records.openRecord(id);
      if (lookup.status !== 'loaded' || lookup.record.content === content) return;
      records.stageEdit(editRecord(lookup.record, content, getTimestamp(clock)));
      notifyEdit();
    },

    subscribeToChart(id, listener, loadedContent) {
      const unsubscribe = records.subscribeToChart(id, listener);
      const lookup = loadChart(id);
      const content = lookup.status === 'loaded' ? lookup.content : undefined;
      if (loadedContent && content !== loadedContent) listener(content);
      return unsubscribe;
    },

    renameChart(id, title) {
      const record = records.getRecord(id);
      if (!record) return;
      const content = setTitle(record.content, title);
      if (content === record.content) return;
      records.putRecord(editRecord(record, content, getTimestamp(clock)));
      finishOperation();
    },

    duplicateChart(id) {
      const record = records.getRecord(id);
      if (!record) return undefined;
      // The copy of a chart that is not in this account's backup must not be uploaded unasked.
      const ownerId = record.ownerId === signedInUserId ? signedInUserId : null;
      return addChart(markAsCopy(record.content), ownerId);
    },

    deleteChart(id) {
      const record = records.getRecord(id);
      if (!record) return;
      if (signedInUserId !== null && record.ownerId === signedInUserId) {
        records.putRecord({
          ...record,
          deletedAt: getTimestamp(clock),
          syncState: 'pending',
          conflict: null,
          syncError: null,
        });
      } else {
        records.removeRecord(id);
      }
      finishOperation();
    },

    setSignedInUserId(userId) {
      signedInUserId = userId;
    },

    subscribeToEdits(listener) {
      editListeners.add(listener);
      return () => void editListeners.delete(listener);
    },
  };
}
