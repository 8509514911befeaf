import { debounce, limitAsync, noop } from 'es-toolkit';

import { startDriver } from './audio-driver';
import type { AudioOutput } from './audio-output';
import { loadSampleBank, type SampleBank } from './sample-bank';
import { createSampler, type Sampler } from './sampler';

/** A running context drains the battery even when silent; a suspended one delays the next sound. */
export const IDLE_TIMEOUT_MS = 5 * 60_000;

/** Owns the sampler and decides when the audio context runs. */
export interface AudioSession {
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
  let isActive = false;
  let bank: SampleBank | undefined;
  /** Defined from the start of the driver until the context is suspended. */
  let sampler: Sampler | undefined;
  const suspendAfterTimeout = debounce(suspend, IDLE_TIMEOUT_MS);

  // One transition at a time: native calls run on a thread pool in any order, and a second `resume`
  // while an Android stream is starting silences that stream permanently.
  const updateDriver = limitAsync(() => (isActive ? startSampler() : suspendContext()), 1);

  function getRunningSampler(): Sampler | undefined {
    return sampler && output.getContext().state === 'running' ? sampler : undefined;
  }

  async function startSampler(): Promise<void> {
    try {
      bank ??= await loadSampleBank(output);
      if (!isActive || getRunningSampler()) return;
      sampler?.stopAll();
      sampler = undefined;
      sampler = createSampler(await startDriver(output), bank);
    } catch (error) {
      // Activations that are already queued then fail without another attempt.
      isActive = false;
      throw error;
    }
  }

  async function suspendContext(): Promise<void> {
    if (!sampler) return;
    sampler = undefined;
    await output.getContext().suspend();
  }

  function suspend(): void {
    suspendAfterTimeout.cancel();
    isActive = false;
    sampler?.stopAll();
    updateDriver().catch(noop);
  }

  return {
    async activate(onReady) {
      suspendAfterTimeout.cancel();
      isActive = true;
      if (!getRunningSampler()) await updateDriver();
      if (!sampler) throw new Error('The audio session became inactive before its driver started');
      onReady(sampler);
    },
    markIdle() {
      if (isActive) suspendAfterTimeout();
    },
    fadeOutVoices: () => sampler?.fadeOutAll(),
    suspend,
  };
}
