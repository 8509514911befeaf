import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { OfflineAudioContext } from 'node-web-audio-api';

import type { AudioOutput } from '@/src/playback/audio-output';
import { SAMPLE_NAMES } from '@/src/playback/sample-bank';

import { createFakeAudio } from './fake-audio';

export const SAMPLE_RATE = 44_100;

export type DecodedSamples = Record<string, AudioBuffer>;

/** Decodes the samples that the app ships. */
export async function decodeSamples(): Promise<DecodedSamples> {
  const decoder = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  const samples: DecodedSamples = {};
  for (const name of SAMPLE_NAMES) {
    const bytes = readFileSync(join(__dirname, '../assets/samples', `${name}.wav`));
    samples[name] = await decoder.decodeAudioData(Uint8Array.from(bytes).buffer);
  }
  return samples;
}

interface OfflineAudio extends AudioOutput {
  renderFrames(): Promise<Float32Array>;
}

/** Builds a real audio graph against the fake clock, to be rendered once the clock has run. */
export function createOfflineAudio(samples: DecodedSamples, durationSeconds: number): OfflineAudio {
  const renderer = new OfflineAudioContext(
    1,
    Math.round(durationSeconds * SAMPLE_RATE),
    SAMPLE_RATE,
  );
  const stopCalls = new Map<AudioBufferSourceNode, () => void>();

  // In Web Audio the last call to stop() applies, but node-web-audio-api throws on a second call.
  function createBufferSource(): AudioBufferSourceNode {
    const source = renderer.createBufferSource();
    const stopSource = source.stop.bind(source);
    source.stop = (when) => stopCalls.set(source, () => stopSource(when));
    return source;
  }

  const context = Object.assign(createFakeAudio().context, {
    sampleRate: SAMPLE_RATE,
    destination: renderer.destination,
    createBuffer: renderer.createBuffer.bind(renderer),
    createBufferSource,
    createGain: renderer.createGain.bind(renderer),
  });
  return {
    getContext: () => context,
    loadSample: async (name) => samples[name],
    async renderFrames() {
      stopCalls.forEach((stopSource) => stopSource());
      return (await renderer.startRendering()).getChannelData(0).slice();
    },
  };
}
