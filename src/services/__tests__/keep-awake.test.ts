import { delay } from 'es-toolkit';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { acquireWakeLock } from '../keep-awake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

let activeTags;

beforeEach(() => {
  jest.resetAllMocks();
  activeTags = new Set();
  activateKeepAwakeAsync.mockImplementation((tag) =>
    Promise.resolve().then(() => activeTags.add(tag)),
  );
  deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
});

it('releases a lock whose activation has not finished', async () => {
  const releaseWakeLock = acquireWakeLock();
  releaseWakeLock();
  await delay(0);
  expect(activeTags.size).toBe(0);
});

it('keeps a lock that is acquired while an earlier one is being released', async () => {
  const releaseWakeLock = acquireWakeLock();
  releaseWakeLock();
  acquireWakeLock();
  await delay(0);
  expect(activeTags.size).toBe(1);
});

it('still deactivates after a rejected activation', async () => {
  activateKeepAwakeAsync.mockRejectedValue(new Error('No current activity'));
  deactivateKeepAwake.mockRejectedValue(new Error('No current activity'));
  const releaseWakeLock = acquireWakeLock('stage');
  releaseWakeLock();
  await delay(0);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
