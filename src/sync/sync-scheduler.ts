import type { CancelTimer, Clock } from '@/src/storage/clock';

/** After the last retry, only a new trigger starts a run. */
export const RETRY_DELAYS_MS = [5_000, 15_000, 60_000, 300_000];

export interface SyncScheduler {
  /** Starts a run, or one more after the run in progress. Resolves when no run is left. */
  runNow(): Promise<void>;
  /** Debounced: replaces the scheduled run. */
  runAfter(delayMs: number): void;
  /** Starts the scheduled run, if there is one, without its remaining delay. */
  flushScheduledRun(): void;
  cancelScheduledRun(): void;
}

/** Runs `run` one call at a time, and retries it while it resolves to `failed`. */
export function createSyncScheduler(
  clock: Clock,
  run: () => Promise<'finished' | 'failed'>,
): SyncScheduler {
  let cancelTimer: CancelTimer | undefined;
  let runsInProgress: Promise<void> | undefined;
  let isRunRequested = false;
  let retryCount = 0;

  function cancelScheduledRun(): void {
    cancelTimer?.();
    cancelTimer = undefined;
  }

  function scheduleRun(delayMs: number): void {
    cancelScheduledRun();
    cancelTimer = clock.startTimer(requestRun, delayMs);
  }

  function requestRun(): Promise<void> {
    cancelScheduledRun();
    isRunRequested = true;
    return (runsInProgress ??= runWhileRequested());
  }

  async function runWhileRequested(): Promise<void> {
    let hasFailed = false;
    try {
      while (isRunRequested) {
        isRunRequested = false;
        hasFailed = (await run()) === 'failed';
      }
    } finally {
      runsInProgress = undefined;
    }
    if (hasFailed && !cancelTimer && retryCount < RETRY_DELAYS_MS.length) {
      scheduleRun(RETRY_DELAYS_MS[retryCount]);
      retryCount += 1;
    }
  }

  return {
    runNow() {
      retryCount = 0;
      return requestRun();
    },
    runAfter(delayMs) {
      retryCount = 0;
      scheduleRun(delayMs);
    },
    flushScheduledRun() {
      if (cancelTimer) void requestRun();
    },
    cancelScheduledRun,
  };
}
