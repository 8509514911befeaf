import type { ChartContent } from '@/src/chart/model';

import { createCursor, readSlot, type CursorOptions, type StartOptions } from './cursor';
import { mixSlot, type MixOptions } from './mix';
import { MAX_GRACE_SECONDS } from './note-hits';
import type { PlayedSlot } from './played-slot';
import type { Sampler } from './sampler';

/** From the start to the first slot, which leaves time for its grace hits. */
export const START_DELAY_SECONDS = MAX_GRACE_SECONDS + 0.02;
/** Every hit is scheduled at least 300 ms early, less one timer interval. */
const LOOK_AHEAD_SECONDS = MAX_GRACE_SECONDS + 0.3;

export type LiveOptions = CursorOptions & MixOptions;

export interface PlaybackSource extends StartOptions {
  /** Both are called on every `advance`, so changes apply from the next unscheduled slot. */
  getContent: () => ChartContent;
  getOptions: () => LiveOptions;
}

export interface SchedulerProgress {
  /** The slot that is sounding; undefined before the first. */
  audibleSlot: PlayedSlot | undefined;
  hasEnded: boolean;
}

export interface Scheduler {
  /** Schedules the look-ahead window that starts at `nowSeconds` on the audio clock. */
  advance(nowSeconds: number): SchedulerProgress;
}

export function createScheduler(
  source: PlaybackSource,
  sampler: Pick<Sampler, 'playHit' | 'playClick'>,
  startSeconds: number,
): Scheduler {
  let cursor = {
    ...createCursor(source.getContent(), source),
    timeSeconds: startSeconds + START_DELAY_SECONDS,
  };
  const upcomingSlots: PlayedSlot[] = [];
  let audibleSlot: PlayedSlot | undefined;

  function scheduleSlot(slot: PlayedSlot, options: MixOptions, nowSeconds: number): void {
    const { hits, clicks } = mixSlot(slot, options);
    // A source with a past start time plays at once, so overdue sounds would come as one burst.
    for (const hit of hits) if (hit.timeSeconds >= nowSeconds) sampler.playHit(hit);
    for (const click of clicks) if (click.timeSeconds >= nowSeconds) sampler.playClick(click);
  }

  return {
    advance(nowSeconds) {
      const content = source.getContent();
      const options = source.getOptions();
      while (cursor.timeSeconds < nowSeconds + LOOK_AHEAD_SECONDS) {
        const step = readSlot(content, cursor, options);
        if (!step) break;
        scheduleSlot(step.slot, options, nowSeconds);
        upcomingSlots.push(step.slot);
        cursor = step.nextCursor;
      }

      while (upcomingSlots.length > 0 && upcomingSlots[0].timeSeconds <= nowSeconds) {
        audibleSlot = upcomingSlots.shift();
      }
      return { audibleSlot, hasEnded: cursor.timeSeconds <= nowSeconds };
    },
  };
}
