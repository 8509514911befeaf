export type CancelTimer = () => void;

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTimeMs(): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export function getTimestamp(clock: Clock): string {
  return new Date(clock.getTimeMs()).toISOString();
}

const TIME_SLICE_MS = 12;

/** Like `forEach`, but yields to the event loop between time slices so that the UI stays live. */
export async function forEachInTimeSlices<Item>(
  clock: Clock,
  items: readonly Item[],
  visitItem: (item: Item) => void,
): Promise<void> {
  let sliceStartMs = clock.getTimeMs();
  for (const item of items) {
    if (clock.getTimeMs() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise<void>((resolve) => clock.startTimer(resolve, 0));
      sliceStartMs = clock.getTimeMs();
    }
    visitItem(item);
  }
}
