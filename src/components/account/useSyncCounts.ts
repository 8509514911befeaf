import { countBy } from 'es-toolkit';

import { useLibrary } from '@/src/context/library-context';
import { useSync } from '@/src/context/sync-context';
import type { SyncState } from '@/src/storage/chart-record';
import { getSyncBadge } from '@/src/storage/chart-summary';

/** Counts the Library's charts by their badge. A badge that no chart has is absent. */
export function useSyncCounts(): Partial<Record<SyncState, number>> {
  const userId = useSync((state) => state.account?.userId);
  const summaries = useLibrary((state) => state.summaries);
  return countBy(summaries, (summary) => getSyncBadge(summary, userId));
}
