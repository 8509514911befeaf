import { minBy, pull } from 'es-toolkit';

import type { Clock } from '@/src/storage/clock';

export interface FakeClock extends Clock {
  /** Runs the timers that become due, in order. */
  advance(durationMs: number): void;
  /** Changes the wall clock, as a user can in the system settings. Timers are unaffected. */
  setOffset(offsetMs: number): void;
}

const START_TIME_MS = Date.UTC(2026, 0, 1);

export function createFakeClock(): FakeClock {
  const timers: { dueMs: number; callback: () => void }[] = [];
  let elapsedMs = 0;
  let offsetMs = 0;

  return {
    getTimeMs: () => START_TIME_MS + elapsedMs + offsetMs,
    startTimer(callback, delayMs) {
      const timer = { dueMs: elapsedMs + delayMs, callback };
      timers.push(timer);
      return () => void pull(timers, [timer]);
    },
    advance(durationMs) {
      const endMs = elapsedMs + durationMs;
      for (;;) {
        const timer = minBy(timers, ({ dueMs }) => dueMs);
        if (!timer || timer.dueMs > endMs) break;
        pull(timers, [timer]);
        elapsedMs = timer.dueMs;
        timer.callback();
      }
      elapsedMs = endMs;
    },
    setOffset(nextOffsetMs) {
      offsetMs = nextOffsetMs;
    },
  };
}
