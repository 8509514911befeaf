import { delay, noop } from 'es-toolkit';

import { createFakeAudio } from '@/test/fake-audio';

import { DRIVER_TIMEOUT_MS } from '../audio-driver';
import { createAudioSession } from '../audio-session';

const DRIVER_START_MS = 50;

let audio;
let session;

beforeEach(() => {
  jest.useFakeTimers();
  audio = createFakeAudio();
  session = createAudioSession(audio);
  jest.spyOn(audio, 'closeContext');
  jest.spyOn(audio, 'loadSample');
  // As on Android, the promise resolves before the stream has started.
  jest.spyOn(audio.context, 'resume').mockImplementation(async () => {
    setTimeout(() => (audio.context.state = 'running'), DRIVER_START_MS);
  });
});

afterEach(() => jest.useRealTimers());

/** Resolves with the context's state when the session was ready, or with the error. */
async function activateSession() {
  let result;
  session.activate(() => (result = audio.context.state)).catch((error) => (result = error));
  await jest.advanceTimersByTimeAsync(3 * DRIVER_TIMEOUT_MS);
  return result;
}

it('is ready only once the driver is running', async () => {
  expect(await activateSession()).toBe('running');
});

it('does not resume a driver that is still starting', async () => {
  void session.activate(noop);
  await jest.advanceTimersByTimeAsync(DRIVER_START_MS / 2);
  await activateSession();
  expect(audio.context.resume).toHaveBeenCalledTimes(1);
});

it('suspends a driver that was still starting', async () => {
  void session.activate(noop);
  await jest.advanceTimersByTimeAsync(DRIVER_START_MS / 2);
  session.suspend();
  await jest.advanceTimersByTimeAsync(DRIVER_TIMEOUT_MS);
  expect(audio.context.state).toBe('suspended');
});

it('does not start the driver when it is suspended while the samples load', async () => {
  const activation = session.activate(noop);
  session.suspend();
  await expect(activation).rejects.toThrow('inactive');
  expect(audio.context.resume).not.toHaveBeenCalled();
});

it('resumes after a suspension that is still in progress', async () => {
  await activateSession();
  audio.context.suspend = () => delay(20).then(() => (audio.context.state = 'suspended'));
  session.suspend();
  await jest.advanceTimersByTimeAsync(10);
  await activateSession();
  expect(audio.context.state).toBe('running');
});

it.each([
  ['rejects resume', () => Promise.reject(new Error('Failed to resume audio context.'))],
  ['never starts', () => Promise.resolve()],
])('replaces a context that %s', async (_name, resume) => {
  audio.context.resume.mockImplementationOnce(resume);
  expect(await activateSession()).toBe('running');
  expect(audio.closeContext).toHaveBeenCalledTimes(1);
});

it('fails when the replacement does not start either', async () => {
  audio.context.resume.mockResolvedValue();
  expect((await activateSession()).message).toMatch('state is "suspended"');
});

it('keeps the decoded samples through a suspension', async () => {
  await activateSession();
  audio.loadSample.mockClear();
  session.suspend();
  await jest.advanceTimersByTimeAsync(0);
  await activateSession();
  expect(audio.loadSample).not.toHaveBeenCalled();
});
