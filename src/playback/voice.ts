import type { AudioContext, SampleBuffer } from './audio-output';

/** One sample, playing or scheduled. Times are on the audio clock. */
export interface Voice {
  readonly startSeconds: number;
  /** When its fade starts, or `endSeconds` if it plays to the end of the sample. */
  releaseSeconds: number;
  endSeconds: number;
  /** Fades out from `timeSeconds` and stops. Does nothing if it is released by then. */
  release(timeSeconds: number, fadeSeconds: number): void;
  /** Stops at once, without a fade. A voice that has not started never sounds. */
  stop(): void;
}

/**
 * react-native-audio-api frees a source only after it has rendered to its end, and retains one that
 * has an `onEnded` callback. Nodes are therefore stopped, never disconnected, and have no callback.
 */
export function startVoice(
  context: AudioContext,
  sample: SampleBuffer,
  startSeconds: number,
  velocity: number,
): Voice {
  const source = context.createBufferSource();
  const gainNode = context.createGain();
  source.buffer = sample;
  gainNode.gain.value = velocity;
  source.connect(gainNode);
  gainNode.connect(context.destination);
  source.start(startSeconds);

  const voice: Voice = {
    startSeconds,
    releaseSeconds: startSeconds + sample.duration,
    endSeconds: startSeconds + sample.duration,
    release(timeSeconds, fadeSeconds) {
      if (timeSeconds >= voice.releaseSeconds) return;
      const hasLaterFade = voice.releaseSeconds < voice.endSeconds;
      if (hasLaterFade) gainNode.gain.cancelScheduledValues(timeSeconds);
      voice.releaseSeconds = timeSeconds;
      voice.endSeconds = timeSeconds + fadeSeconds;
      gainNode.gain.setValueAtTime(velocity, timeSeconds);
      gainNode.gain.linearRampToValueAtTime(0, voice.endSeconds);
      source.stop(voice.endSeconds);
    },
    stop: () => source.stop(context.currentTime),
  };
  return voice;
}
