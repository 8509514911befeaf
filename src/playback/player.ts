import { noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Articulation, Piece } from '@/src/chart/model';

import { DRIVER_TIMEOUT_MS } from './audio-driver';
import type { AudioOutput } from './audio-output';
import { createAudioSession } from './audio-session';
import { NO_REPEAT_PASSES, type RepeatPasses } from './measure-order';
import { listPreviewHits } from './note-hits';
import type { PlayedSlot } from './played-slot';
import type { Sampler } from './sampler';
import { createScheduler, type PlaybackSource, type Scheduler } from './scheduler';

/** One display frame. The timer only triggers work; every time comes from the audio clock. */
const TIMER_INTERVAL_MS = 16;

export type PlaybackStatus = 'stopped' | 'countingIn' | 'playing' | 'failed';

/** Changes twice per measure and once per count-in beat, so it can drive React renders. */
export interface PlayerState {
  /** Identifies what is playing, or what failed to play. */
  sourceKey: string | null;
  status: PlaybackStatus;
  /** The start measure until the first slot sounds. */
  measureIndex: number | null;
  /** The measure that playback moves to, from about 350 ms before it does. */
  upcomingMeasureIndex: number | null;
  repeatPasses: RepeatPasses;
  /** Counted from 1. */
  countInBeat: number | null;
  /** The tempo that is heard, after practice speed and the trainer. */
  bpm: number | null;
}

export interface Playhead {
  measureIndex: number;
  slot: number;
  /** Written ticks from the start of the measure. */
  tick: number;
}

export interface Player {
  store: StoreApi<PlayerState>;
  /** The sounding slot; null when stopped or counting in. */
  playheadStore: StoreApi<Playhead | null>;
  /** Decodes the samples and starts the driver, so that the next sound has no delay. */
  prepareAudio(): void;
  /** Replaces whatever is playing. A failure sets the status and never rejects. */
  play(sourceKey: string, source: PlaybackSource): Promise<void>;
  /** Stops and clears a failure. With `sourceKey`, any other source is left alone. */
  stop(sourceKey?: string): void;
  /** Stops and releases the audio hardware, for an interruption or the background. */
  suspend(): void;
  /** Plays one note, unless a source is playing. */
  previewNote(piece: Piece, articulation: Articulation): void;
}

const STOPPED: PlayerState = {
  sourceKey: null,
  status: 'stopped',
  measureIndex: null,
  upcomingMeasureIndex: null,
  repeatPasses: NO_REPEAT_PASSES,
  countInBeat: null,
  bpm: null,
};

export function isRunning(status: PlaybackStatus): boolean {
  return status === 'playing' || status === 'countingIn';
}

export function createPlayer(output: AudioOutput): Player {
  const session = createAudioSession(output);
  const store = createStore(() => STOPPED);
  const playheadStore = createStore<Playhead | null>(() => null);
  let timer: ReturnType<typeof setInterval> | undefined;
  /** Lets a request that waited for the audio session see that a later one has replaced it. */
  let latestRequestId = 0;

  function endPlayback(finalState: PlayerState): void {
    latestRequestId += 1;
    clearInterval(timer);
    session.markIdle();
    playheadStore.setState(null, true);
    store.setState(finalState, true);
  }

  function stop(sourceKey?: string): void {
    if (sourceKey !== undefined && sourceKey !== store.getState().sourceKey) return;
    session.fadeOutVoices();
    endPlayback(STOPPED);
  }

  function suspend(): void {
    session.suspend();
    endPlayback(STOPPED);
  }

  function publishSlot(
    { measureIndex, slot, tick, repeatPasses, bpm, countInBeat }: PlayedSlot,
    upcomingMeasureIndex: number | null = null,
  ): void {
    const isCountingIn = countInBeat !== undefined;
    setStateIfChanged(playheadStore, isCountingIn ? null : { measureIndex, slot, tick });
    setStateIfChanged<PlayerState>(store, {
      sourceKey: store.getState().sourceKey,
      status: isCountingIn ? 'countingIn' : 'playing',
      measureIndex,
      upcomingMeasureIndex,
      repeatPasses,
      countInBeat: countInBeat ?? null,
      bpm,
    });
  }

  function failPlayback(): void {
    session.suspend();
    endPlayback({ ...STOPPED, sourceKey: store.getState().sourceKey, status: 'failed' });
  }

  function runScheduler(scheduler: Scheduler): void {
    const context = output.getContext();
    let suspendedMs = 0;

    function advancePlayback(): void {
      // Creating nodes on a context that is not rendering eventually blocks the JS thread.
      if (context.state !== 'running') {
        suspendedMs += TIMER_INTERVAL_MS;
        if (suspendedMs > DRIVER_TIMEOUT_MS) failPlayback();
        return;
      }
      suspendedMs = 0;
      const { audibleSlot, upcomingMeasureIndex, hasEnded } = scheduler.advance(
        context.currentTime,
      );
      if (hasEnded) endPlayback(STOPPED);
      else if (audibleSlot) publishSlot(audibleSlot, upcomingMeasureIndex);
    }

    timer = setInterval(advancePlayback, TIMER_INTERVAL_MS);
    advancePlayback();
  }

  async function play(sourceKey: string, source: PlaybackSource): Promise<void> {
    stop();
    const requestId = latestRequestId;
    const status = source.countInBars > 0 ? 'countingIn' : 'playing';
    store.setState({ sourceKey, status, measureIndex: source.startMeasureIndex });
    try {
      await session.activate((sampler) => {
        if (requestId !== latestRequestId) return;
        runScheduler(createScheduler(source, sampler, output.getContext().currentTime));
      });
    } catch {
      if (requestId === latestRequestId) failPlayback();
    }
  }

  function activateIfStopped(onReady: (sampler: Sampler) => void): void {
    if (isRunning(store.getState().status)) return;
    const requestId = ++latestRequestId;
    const activation = session.activate((sampler) => {
      if (requestId === latestRequestId) onReady(sampler);
    });
    // Editing works without sound; Play is what reports an audio failure.
    activation.catch(noop);
    session.markIdle();
  }

  function previewNote(piece: Piece, articulation: Articulation): void {
    activateIfStopped((sampler) => {
      const hits = listPreviewHits(piece, articulation, output.getContext().currentTime);
      for (const hit of hits) sampler.playHit(hit);
    });
  }

  return {
    store,
    playheadStore,
    prepareAudio: () => activateIfStopped(noop),
    play,
    stop,
    suspend,
    previewNote,
  };
}

function setStateIfChanged<State>(store: StoreApi<State>, state: State): void {
  if (!shallow(store.getState(), state)) store.setState(state, true);
}
