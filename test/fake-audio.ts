import { noop } from 'es-toolkit';

import type { AudioContext, GainNode, SampleBuffer, SourceNode } from '@/src/playback/audio-output';
import type { AudioService } from '@/src/services/audio';

const SAMPLE_DURATION_SECONDS = 2;

interface StartedSource {
  /** A sample name, or "click" for a synthesised buffer. */
  sampleName: string;
  gain: number;
  startSeconds: number;
  /** Undefined for a source that plays to the end of its sample. */
  stopSeconds?: number;
}

export interface FakeAudio extends AudioService {
  /** Its clock follows `Date.now()`, so Jest's fake timers drive it. */
  context: AudioContext & { state: string };
  startedSources: StartedSource[];
  /** While true, samples fail to load and the context fails to resume. */
  isFailing: boolean;
  listSampleNames(): string[];
  emitInterruption(): void;
}

/** Records the sources that are started, and renders nothing. */
export function createFakeAudio(): FakeAudio {
  const createdAtMs = Date.now();
  const sampleNames = new WeakMap<SampleBuffer, string>();
  const listeners = new Set<() => void>();

  function createBuffer(sampleName: string, duration: number): SampleBuffer {
    const buffer = { duration, copyToChannel: noop };
    sampleNames.set(buffer, sampleName);
    return buffer;
  }

  function createBufferSource(): SourceNode {
    const record: StartedSource = { sampleName: '', gain: 1, startSeconds: 0 };
    return {
      buffer: null,
      connect: (gainNode) => (record.gain = (gainNode as GainNode).gain.value),
      start(when) {
        record.sampleName = sampleNames.get(this.buffer!)!;
        record.startSeconds = when;
        audio.startedSources.push(record);
      },
      stop: (when) => (record.stopSeconds = when),
    };
  }

  function throwIfFailing(): void {
    if (audio.isFailing) throw new Error('The audio device is unavailable');
  }

  const audio: FakeAudio = {
    startedSources: [],
    isFailing: false,
    context: {
      get currentTime() {
        return (Date.now() - createdAtMs) / 1000;
      },
      sampleRate: 8000,
      state: 'suspended',
      destination: {},
      createBuffer: (_channelCount, length, sampleRate) =>
        createBuffer('click', length / sampleRate),
      createBufferSource,
      createGain: () => ({
        gain: {
          value: 1,
          setValueAtTime: noop,
          linearRampToValueAtTime: noop,
          cancelScheduledValues: noop,
        },
        connect: noop,
      }),
      async resume() {
        throwIfFailing();
        audio.context.state = 'running';
      },
      async suspend() {
        audio.context.state = 'suspended';
      },
    },
    getContext: () => audio.context,
    async closeContext() {
      audio.context.state = 'suspended';
    },
    async loadSample(sampleName) {
      throwIfFailing();
      return createBuffer(sampleName, SAMPLE_DURATION_SECONDS);
    },
    subscribeToInterruptions(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    listSampleNames: () => audio.startedSources.map((source) => source.sampleName),
    emitInterruption: () => listeners.forEach((listener) => listener()),
  };
  return audio;
}
