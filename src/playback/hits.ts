import { listMeasures } from '@/src/chart/measures';
import type { ChartContent } from '@/src/chart/model';

import { generateSlots, type CursorOptions, type StartOptions } from './cursor';
import { MAX_GRACE_SECONDS, type Hit } from './note-hits';

/**
 * Yields the hits of a chart in time order, lazily. Time 0 is the first count-in click, or the
 * first slot when `countInBars` is 0, so a grace hit on that slot has a negative time. A loop ends
 * after a pass without a hit.
 */
export function* generateHits(
  content: ChartContent,
  options: StartOptions & CursorOptions,
): Iterable<Hit> {
  const hasNotes = listMeasures(content).some((measure) => measure.notes.length > 0);
  // A grace hit can precede hits of earlier slots, so hits wait until no later slot can do that.
  const pendingHits: Hit[] = [];
  let lastPassIndexWithHit = -1;

  for (const slot of generateSlots(content, options)) {
    if (slot.countInBeat === undefined) {
      if (!hasNotes || slot.passIndex > lastPassIndexWithHit + 1) break;
      if (slot.hits.length > 0) lastPassIndexWithHit = slot.passIndex;
    }
    pendingHits.push(...slot.hits);
    pendingHits.sort((a, b) => a.timeSeconds - b.timeSeconds);
    const settledSeconds = slot.timeSeconds + slot.durationSeconds - MAX_GRACE_SECONDS;
    const settledCount = pendingHits.findLastIndex((hit) => hit.timeSeconds <= settledSeconds) + 1;
    yield* pendingHits.splice(0, settledCount);
  }
  yield* pendingHits;
}
