import type { AudioContext, SampleBuffer } from './audio-output';

const DURATION_SECONDS = 0.06;
const DECAY_SECONDS = 0.012;
const PEAK_AMPLITUDE = 0.3;

/** Synthesises a metronome click: a sine wave that decays to zero. */
export function createClickBuffer(context: AudioContext, frequencyHz: number): SampleBuffer {
  const { sampleRate } = context;
  const length = Math.round(DURATION_SECONDS * sampleRate);
  const frames = Float32Array.from({ length }, (_, frameIndex) => {
    const seconds = frameIndex / sampleRate;
    const envelope = Math.exp(-seconds / DECAY_SECONDS) * (1 - frameIndex / length);
    return PEAK_AMPLITUDE * envelope * Math.sin(2 * Math.PI * frequencyHz * seconds);
  });
  const buffer = context.createBuffer(1, length, sampleRate);
  buffer.copyToChannel(frames, 0);
  return buffer;
}
