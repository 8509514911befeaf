import { readdirSync } from 'node:fs';

import { AppState, Platform } from 'react-native';
import { AudioContext, AudioManager } from 'react-native-audio-api';

import { SAMPLE_NAMES } from '@/src/playback/sample-bank';

import { createDeviceAudio } from '../audio';
import { SAMPLE_ASSETS } from '../audio-samples';

jest.mock('react-native-audio-api', () => ({
  AudioContext: jest.fn(() => ({
    sampleRate: 48_000,
    decodeAudioData: jest.fn(),
    close: jest.fn(),
  })),
  AudioManager: {
    setAudioSessionOptions: jest.fn(),
    observeAudioInterruptions: jest.fn(),
    addSystemEventListener: jest.fn(),
  },
}));

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      downloadAsync: async () => ({ uri: 'assets_kick', localUri: 'file:///cache/kick.wav' }),
    }),
  },
}));

const nativeListeners = new Map();

beforeEach(() => {
  jest.clearAllMocks();
  function addListener(eventName, listener) {
    nativeListeners.set(eventName, listener);
    return { remove: () => nativeListeners.delete(eventName) };
  }
  AudioManager.addSystemEventListener.mockImplementation(addListener);
  jest.spyOn(AppState, 'addEventListener').mockImplementation(addListener);
});

it('creates one context, on first use', () => {
  const audio = createDeviceAudio();
  expect(AudioContext).not.toHaveBeenCalled();
  expect(audio.getContext()).toBe(audio.getContext());
});

it('replaces a closed context with one at the same sample rate', async () => {
  const audio = createDeviceAudio();
  const firstContext = audio.getContext();
  await audio.closeContext();
  expect(firstContext.close).toHaveBeenCalled();
  expect(audio.getContext()).not.toBe(firstContext);
  expect(AudioContext).toHaveBeenLastCalledWith({ sampleRate: 48_000 });
});

it('ignores the silent switch and mixes with other apps before the context exists', () => {
  createDeviceAudio().getContext();
  const { setAudioSessionOptions } = AudioManager;
  expect(setAudioSessionOptions).toHaveBeenCalledWith({
    iosCategory: 'playback',
    iosMode: 'default',
    iosOptions: ['mixWithOthers'],
  });
  expect(setAudioSessionOptions.mock.invocationCallOrder[0]).toBeLessThan(
    AudioContext.mock.invocationCallOrder[0],
  );
});

it('observes interruptions on iOS and leaves audio focus alone on Android', () => {
  createDeviceAudio().getContext();
  expect(AudioManager.observeAudioInterruptions.mock.calls).toEqual(
    Platform.OS === 'ios' ? [[true]] : [],
  );
});

it('decodes the local file of a sample through the playing context', async () => {
  const audio = createDeviceAudio();
  await audio.loadSample('kick-hard-1');
  expect(audio.getContext().decodeAudioData).toHaveBeenCalledWith('file:///cache/kick.wav');
});

it('bundles exactly the samples that the sampler uses', () => {
  const fileNames = readdirSync('assets/samples').filter((name) => name.endsWith('.wav'));
  expect(new Set(Object.keys(SAMPLE_ASSETS))).toEqual(new Set(SAMPLE_NAMES));
  expect(new Set(fileNames)).toEqual(new Set(SAMPLE_NAMES.map((name) => `${name}.wav`)));
});

it.each([
  ['change', 'background', 1],
  ['change', 'inactive', 0],
  ['interruption', { type: 'began' }, 1],
  ['interruption', { type: 'ended' }, 0],
  ['routeChange', { reason: 'OldDeviceUnavailable' }, 1],
  ['routeChange', { reason: 'NewDeviceAvailable' }, 0],
])('reports the event %s %j as %i interruptions', (eventName, event, expectedCount) => {
  const listener = jest.fn();
  createDeviceAudio().subscribeToInterruptions(listener);
  nativeListeners.get(eventName)(event);
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it('removes every native listener on unsubscribe', () => {
  const unsubscribe = createDeviceAudio().subscribeToInterruptions(jest.fn());
  unsubscribe();
  expect([...nativeListeners.keys()]).toEqual([]);
});
