// The subset of Web Audio that playback uses.

export interface SampleBuffer {
  readonly duration: number;
  copyToChannel(source: Float32Array<ArrayBuffer>, channelNumber: number): void;
}

export interface SourceNode {
  buffer: SampleBuffer | null;
  connect(destination: object): unknown;
  start(when: number): void;
  stop(when: number): void;
}

export interface GainNode {
  readonly gain: {
    value: number;
    setValueAtTime(value: number, startTime: number): unknown;
    linearRampToValueAtTime(value: number, endTime: number): unknown;
    cancelScheduledValues(cancelTime: number): unknown;
  };
  connect(destination: object): unknown;
}

export interface AudioContext {
  readonly currentTime: number;
  readonly sampleRate: number;
  readonly state: string;
  readonly destination: object;
  createBuffer(channelCount: number, length: number, sampleRate: number): SampleBuffer;
  createBufferSource(): SourceNode;
  createGain(): GainNode;
  resume(): Promise<void>;
  suspend(): Promise<void>;
}

export interface AudioOutput {
  /** Returns the app's single context, which the first call creates. */
  getContext(): AudioContext;
  /** The next `getContext` creates another at the same sample rate, so samples stay valid. */
  closeContext(): Promise<void>;
  /** Decodes a bundled sample, such as "kick-hard-1", at the context's sample rate. */
  loadSample(sampleName: string): Promise<SampleBuffer>;
}
