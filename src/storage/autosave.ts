import type { CancelTimer, Clock } from './clock';
import { StorageError, type SaveFailure } from './storage-error';

/** Leaves half of the 500 ms save deadline for a late timer and the write itself. */
const SAVE_DELAY_MS = 250;
export const RETRY_DELAY_MS = 2000;

export interface Autosave {
  /** Throttled: a later call does not postpone a save that is already scheduled. */
  schedule(): void;
  /** Saves now. After a failure it returns the error and schedules a retry. */
  flush(): StorageError | undefined;
}

interface AutosaveOptions {
  clock: Clock;
  /** Throws a StorageError on failure. */
  save: () => void;
  onResult: (failure: SaveFailure | null) => void;
}

export function createAutosave({ clock, save, onResult }: AutosaveOptions): Autosave {
  let cancelTimer: CancelTimer | undefined;

  function scheduleFlush(delayMs: number): void {
    cancelTimer ??= clock.startTimer(flush, delayMs);
  }

  function flush(): StorageError | undefined {
    cancelTimer?.();
    cancelTimer = undefined;
    try {
      save();
    } catch (error) {
      if (!(error instanceof StorageError)) throw error;
      onResult(error.failure);
      scheduleFlush(RETRY_DELAY_MS);
      return error;
    }
    onResult(null);
    return undefined;
  }

  return { schedule: () => scheduleFlush(SAVE_DELAY_MS), flush };
}
