import { countBy } from 'es-toolkit';

import { useLibrary } from '@/src/context/library-context';
import { useSync } from '@/src/context/sync-context';
import type { SyncState } from '@/src/storage/chart-record';
import { getSyncBadge } from '@/src/storage/chart-summary';

/** Counts the charts by their badge, and a pending one with a `syncError` as `failed`. */
export function useSyncCounts(): Partial<Record<SyncState | 'failed', number>> {
  const userId = useSync((state) => state.account?.userId);
  const summaries = useLibrary((state) => state.summaries);
  return countBy(summaries, (summary) => {
    const badge = getSyncBadge(summary, userId);
    return badge === 'pending' && summary.syncError ? 'failed' : badge;
  });
}
