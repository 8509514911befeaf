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
/**
 * A voice costs react-native-audio-api up to 13 events. Its queue holds 1024 between two renders
 * and drops the rest, so a denser window is spread over several calls of `advance`.
 */
export const MAX_VOICES_PER_ADVANCE = 64;

export type LiveOptions = CursorOptions & MixOptions;

export interface PlaybackSource extends StartOptions {
  /** Both are called on every `advance`, so changes apply from the next unscheduled slot. */
  getContent: () => ChartContent;
  getOptions: () => LiveOptions;
}

interface SchedulerProgress {
  /** The slot that is sounding; undefined before the first. */
  audibleSlot: PlayedSlot | undefined;
  /** The next measure other than the sounding one, once it is in the look-ahead window. */
  upcomingMeasureIndex: number | undefined;
  hasEnded: boolean;
}

export interface Scheduler {
  /** Schedules the look-ahead window that starts at `nowSeconds` on the audio clock. */
  advance(nowSeconds: number): SchedulerProgress;
}

export function createScheduler(
  source: PlaybackSource,
  sampler: Pick<Sampler, 'playHit' | 'skipHit' | 'playClick'>,
  startSeconds: number,
): Scheduler {
  let cursor = {
    ...createCursor(source.getContent(), source),
    timeSeconds: startSeconds + START_DELAY_SECONDS,
  };
  const upcomingSlots: PlayedSlot[] = [];
  let audibleSlot: PlayedSlot | undefined;

  /** Returns the number of voices that it started. */
  function scheduleSlot(slot: PlayedSlot, options: MixOptions, nowSeconds: number): number {
    const sounds = mixSlot(slot, options);
    // A source with a past start time plays at once, so overdue sounds would come as one burst.
    const hits = sounds.hits.filter((hit) => hit.timeSeconds >= nowSeconds);
    const clicks = sounds.clicks.filter((click) => click.timeSeconds >= nowSeconds);
    for (const hit of slot.hits) {
      if (hits.includes(hit)) sampler.playHit(hit);
      else sampler.skipHit(hit);
    }
    for (const click of clicks) sampler.playClick(click);
    return hits.length + clicks.length;
  }

  return {
    advance(nowSeconds) {
      const content = source.getContent();
      const options = source.getOptions();
      const windowEndSeconds = nowSeconds + LOOK_AHEAD_SECONDS;
      let voiceCount = 0;
      while (cursor.timeSeconds < windowEndSeconds && voiceCount < MAX_VOICES_PER_ADVANCE) {
        const step = readSlot(content, cursor, options);
        if (!step) break;
        voiceCount += scheduleSlot(step.slot, options, nowSeconds);
        upcomingSlots.push(step.slot);
        cursor = step.nextCursor;
      }

      while (upcomingSlots.length > 0 && upcomingSlots[0].timeSeconds <= nowSeconds) {
        audibleSlot = upcomingSlots.shift();
      }
      const upcomingSlot = upcomingSlots.find(
        (slot) => slot.measureIndex !== audibleSlot?.measureIndex,
      );
      return {
        audibleSlot,
        upcomingMeasureIndex: upcomingSlot?.measureIndex,
        hasEnded: cursor.timeSeconds <= nowSeconds,
      };
    },
  };
}
