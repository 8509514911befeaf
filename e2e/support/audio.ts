import type { Page } from '@playwright/test';
import { sortBy } from 'es-toolkit';

interface ScheduledSound {
  /** A sample's name without layer and take, such as "hh-closed", or "click". */
  name: string;
  /** On the audio clock. */
  startSeconds: number;
  endSeconds: number;
  /** How long before `startSeconds` it was scheduled. */
  leadSeconds: number;
  /** `startSeconds` on the page's `performance` clock. */
  startTimestampMs: number;
}

interface AudioRecording {
  sounds: ScheduledSound[];
  context?: BaseAudioContext;
}

declare const window: Window & { audioRecording: AudioRecording };

/** Records every source that the app starts on its AudioContext. Call it before the app loads. */
export async function recordAudio(page: Page, { hidesStalls = true } = {}): Promise<void> {
  if (hidesStalls) await page.addInitScript(limitClockSteps);
  await page.addInitScript(() => {
    const recording: AudioRecording = (window.audioRecording = { sounds: [] });
    const urls = new WeakMap<object, string | undefined>();
    const soundsBySource = new WeakMap<object, ScheduledSound>();

    const { arrayBuffer } = Response.prototype;
    Response.prototype.arrayBuffer = async function () {
      const bytes = await arrayBuffer.call(this);
      urls.set(bytes, decodeURIComponent(this.url));
      return bytes;
    };

    const { decodeAudioData } = BaseAudioContext.prototype;
    BaseAudioContext.prototype.decodeAudioData = async function (bytes) {
      const buffer = await decodeAudioData.call(this, bytes);
      urls.set(buffer, urls.get(bytes));
      return buffer;
    };

    const { start, stop } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function (startSeconds = 0, ...rest) {
      const name = urls.get(this.buffer!)?.match(/([\w-]+)-(soft|medium|hard)-\d/)?.[1] ?? 'click';
      const leadSeconds = startSeconds - this.context.currentTime;
      const sound = {
        name,
        startSeconds,
        endSeconds: startSeconds + this.buffer!.duration,
        leadSeconds,
        startTimestampMs: performance.now() + leadSeconds * 1000,
      };
      soundsBySource.set(this, sound);
      recording.sounds.push(sound);
      recording.context = this.context;
      start.call(this, startSeconds, ...rest);
    };
    AudioBufferSourceNode.prototype.stop = function (endSeconds = 0) {
      soundsBySource.get(this)!.endSeconds = endSeconds;
      stop.call(this, endSeconds);
    };
  });
}

/** Waits for `count` sounds, and returns them as "kick@500": milliseconds from the first. */
export async function waitForSounds(page: Page, count: number): Promise<string[]> {
  await page.waitForFunction((minCount) => window.audioRecording.sounds.length >= minCount, count);
  return (await listSounds(page)).slice(0, count);
}

export function readRecordedSounds(page: Page): Promise<ScheduledSound[]> {
  return page.evaluate(() => window.audioRecording.sounds);
}

export async function listSounds(page: Page): Promise<string[]> {
  const sounds = sortBy(await readRecordedSounds(page), ['startSeconds']);
  return sounds.map(
    ({ name, startSeconds }) =>
      `${name}@${Math.round((startSeconds - sounds[0].startSeconds) * 1000)}`,
  );
}

/** Returns how much longer the scheduled sounds last. */
export function getRemainingSoundSeconds(page: Page): Promise<number> {
  return page.evaluate(() => {
    const { sounds, context } = window.audioRecording;
    return Math.max(...sounds.map((sound) => sound.endSeconds)) - context!.currentTime;
  });
}

/** The app drops hits that a long stall made overdue, so the clock hides a busy machine's stalls. */
function limitClockSteps(): void {
  const maxStepSeconds = 0.05;
  const { get: getTime } = Object.getOwnPropertyDescriptor(
    BaseAudioContext.prototype,
    'currentTime',
  )!;
  let previousSeconds = 0;
  let reportedSeconds = 0;
  Object.defineProperty(BaseAudioContext.prototype, 'currentTime', {
    get() {
      const seconds = getTime!.call(this);
      reportedSeconds += Math.min(seconds - previousSeconds, maxStepSeconds);
      previousSeconds = seconds;
      return reportedSeconds;
    },
  });
}
