import { debounce, noop } from 'es-toolkit';

import type { AudioOutput } from './audio-output';
import { loadSampleBank } from './sample-bank';
import { createSampler, type Sampler } from './sampler';

/** A running context drains the battery even when silent; a suspended one delays the next sound. */
const IDLE_TIMEOUT_MS = 60_000;

/** Owns the sampler and decides when the audio context runs. */
export interface AudioSession {
  /** Starts decoding the samples. A failure is retried, and reported, by `activate`. */
  preloadSamples(): void;
  /**
   * Calls `onReady` once sound can be scheduled. On a running context the call is synchronous, so
   * the sound of a tap does not wait for the render that the tap causes.
   */
  activate(onReady: (sampler: Sampler) => void): Promise<void>;
  /** Lets sounding voices ring out, and suspends the context after a timeout. */
  markIdle(): void;
  fadeOutVoices(): void;
  /** Silences everything and suspends the context at once. */
  suspend(): void;
}

export function createAudioSession(output: AudioOutput): AudioSession {
  let sampler: Sampler | undefined;
  let samplerPromise: Promise<Sampler> | undefined;
  let isActive = false;
  const suspendAfterTimeout = debounce(suspend, IDLE_TIMEOUT_MS);

  function loadSampler(): Promise<Sampler> {
    samplerPromise ??= loadSampleBank(output).then(
      (bank) => (sampler = createSampler(output.getContext(), bank)),
      (error: unknown) => {
        samplerPromise = undefined;
        throw error;
      },
    );
    return samplerPromise;
  }

  function suspend(): void {
    suspendAfterTimeout.cancel();
    if (!isActive) return;
    isActive = false;
    sampler?.stopAll();
    output.getContext().suspend().catch(noop);
  }

  return {
    preloadSamples: () => void loadSampler().catch(noop),
    async activate(onReady) {
      suspendAfterTimeout.cancel();
      const context = output.getContext();
      if (isActive && sampler && context.state === 'running') return onReady(sampler);
      isActive = true;
      const [loadedSampler] = await Promise.all([loadSampler(), context.resume()]);
      onReady(loadedSampler);
    },
    markIdle() {
      if (isActive) suspendAfterTimeout();
    },
    fadeOutVoices: () => sampler?.fadeOutAll(),
    suspend,
  };
}
