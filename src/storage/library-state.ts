import sortedIndexBy from 'es-toolkit/compat/sortedIndexBy';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { UnreadableChart } from './chart-record';
import type { ChartSummary } from './chart-summary';
import type { SaveFailure } from './storage-error';

export interface LibraryState {
  /** True until the index is reconciled with the files; `summaries` then has the first rows only. */
  isLoading: boolean;
  /** Newest edit first, without tombstones. */
  summaries: readonly ChartSummary[];
  unreadableCharts: readonly UnreadableChart[];
  /** Set while a change exists only in memory because its save failed. */
  saveFailure: SaveFailure | null;
}

export type LibraryStore = StoreApi<LibraryState>;

export function createLibraryStore(): LibraryStore {
  return createStore<LibraryState>(() => ({
    isLoading: true,
    summaries: [],
    unreadableCharts: [],
    saveFailure: null,
  }));
}

export function getSortKey(summary: ChartSummary): number {
  return -Date.parse(summary.updatedAt);
}

/** Removes `previous` and inserts `next` in sort order. A change of sync state never moves a row. */
export function replaceSummary(
  summaries: readonly ChartSummary[],
  previous: ChartSummary | undefined,
  next: ChartSummary | undefined,
): readonly ChartSummary[] {
  const previousIndex = previous ? summaries.indexOf(previous) : -1;
  const others = previousIndex === -1 ? summaries : summaries.toSpliced(previousIndex, 1);
  if (!next || next.deletedAt) return others;

  const keepsIndex = previousIndex !== -1 && previous?.updatedAt === next.updatedAt;
  const index = keepsIndex ? previousIndex : sortedIndexBy(others, next, getSortKey);
  return others.toSpliced(index, 0, next);
}
