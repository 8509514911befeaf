import { useLibrary, useRepository } from '@/src/context/library-context';
import { getConflict, type Conflict } from '@/src/sync/conflicts';

/** Follows the conflict of chart `id` as newer versions arrive. Undefined when it has none. */
export function useConflict(id: string | null | undefined): Conflict | undefined {
  const { records } = useRepository();
  // Every change to a record replaces its summary.
  const summary = useLibrary((state) => state.summaries.find((candidate) => candidate.id === id));
  return summary && getConflict(records, summary);
}
