import { Asset } from 'expo-asset';
import { AppState, Platform } from 'react-native';
import { AudioContext, AudioManager } from 'react-native-audio-api';

import type { AudioOutput } from '@/src/playback/audio-output';

import { SAMPLE_ASSETS } from './audio-samples';

export interface AudioService extends AudioOutput {
  /**
   * Calls `listener` when sound must stop: in the background, for a call or alarm, or when
   * headphones are unplugged. Returns a function that unsubscribes.
   */
  subscribeToInterruptions(listener: () => void): () => void;
}

export function createDeviceAudio(): AudioService {
  let context: AudioContext | undefined;
  /** Undefined selects the device's rate. */
  let sampleRate: number | undefined;

  function getContext(): AudioContext {
    context ??= createContext(sampleRate);
    return context;
  }

  return {
    getContext,
    async closeContext() {
      const closingContext = context;
      context = undefined;
      sampleRate ??= closingContext?.sampleRate;
      await closingContext?.close();
    },
    async loadSample(sampleName) {
      const asset = await Asset.fromModule(SAMPLE_ASSETS[sampleName]).downloadAsync();
      // Only the context's own decoder resamples to the context's rate.
      return getContext().decodeAudioData(asset.localUri ?? asset.uri);
    },
    subscribeToInterruptions,
  };
}

function createContext(sampleRate: number | undefined): AudioContext {
  // The playback category ignores the silent switch. It must be set before the context exists.
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playback',
    iosMode: 'default',
    iosOptions: ['mixWithOthers'],
  });
  // On Android this would take audio focus and stop the music that the user plays along to.
  if (Platform.OS === 'ios') AudioManager.observeAudioInterruptions(true);
  return new AudioContext({ sampleRate });
}

function subscribeToInterruptions(listener: () => void): () => void {
  const subscriptions = [
    AppState.addEventListener('change', (state) => {
      if (state === 'background') listener();
    }),
    AudioManager.addSystemEventListener('interruption', ({ type }) => {
      if (type === 'began') listener();
    }),
    AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
      if (reason === 'OldDeviceUnavailable') listener();
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription?.remove());
}
