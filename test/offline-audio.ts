import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { memoize } from 'es-toolkit';
import { OfflineAudioContext } from 'node-web-audio-api';

import type { AudioOutput } from '@/src/playback/audio-output';

import { createFakeAudio } from './fake-audio';

export const SAMPLE_RATE = 44_100;

/** Decodes one of the samples that the app ships. */
export const decodeSample = memoize((sampleName: string): Promise<AudioBuffer> => {
  const bytes = readFileSync(join(__dirname, '../assets/samples', `${sampleName}.wav`));
  return new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(Uint8Array.from(bytes).buffer);
});

interface OfflineAudio extends AudioOutput {
  /** The most sources that were scheduled or sounding at one time. */
  getMaxLiveSourceCount(): number;
  renderFrames(): Promise<Float32Array>;
}

/** Builds a real audio graph against the fake clock, to be rendered once the clock has run. */
export function createOfflineAudio(durationSeconds: number): OfflineAudio {
  const audio = createFakeAudio();
  const frameCount = Math.round(durationSeconds * SAMPLE_RATE);
  const renderer = new OfflineAudioContext(1, frameCount, SAMPLE_RATE);
  const stopCalls = new Map<AudioBufferSourceNode, () => void>();
  const endTimes = new Map<AudioBufferSourceNode, number>();
  let maxLiveSourceCount = 0;

  function createBufferSource(): AudioBufferSourceNode {
    const source = renderer.createBufferSource();
    const startSource = source.start.bind(source);
    const stopSource = source.stop.bind(source);
    source.start = (when = 0) => {
      const nowSeconds = audio.context.currentTime;
      // As on a running context, a source that is scheduled too late sounds late.
      startSource(Math.max(when, nowSeconds));
      endTimes.set(source, when + source.buffer!.duration);
      const liveCount = [...endTimes.values()].filter((seconds) => seconds > nowSeconds).length;
      maxLiveSourceCount = Math.max(maxLiveSourceCount, liveCount);
    };
    // In Web Audio the last call to stop() applies, but node-web-audio-api throws on a second call.
    source.stop = (when = 0) => {
      stopCalls.set(source, () => stopSource(when));
      endTimes.set(source, when);
    };
    return source;
  }

  Object.assign(audio.context, {
    sampleRate: SAMPLE_RATE,
    destination: renderer.destination,
    createBuffer: renderer.createBuffer.bind(renderer),
    createBufferSource,
    createGain: renderer.createGain.bind(renderer),
  });
  return {
    ...audio,
    loadSample: decodeSample,
    getMaxLiveSourceCount: () => maxLiveSourceCount,
    async renderFrames() {
      stopCalls.forEach((stopSource) => stopSource());
      return (await renderer.startRendering()).getChannelData(0).slice();
    },
  };
}
