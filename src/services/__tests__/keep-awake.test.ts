import { delay } from 'es-toolkit';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { acquireWakeLock } from '../keep-awake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it('deactivates its tag only after the activation has finished', async () => {
  const calls = [];
  activateKeepAwakeAsync.mockImplementation((tag) =>
    Promise.resolve().then(() => calls.push(`activate ${tag}`)),
  );
  deactivateKeepAwake.mockImplementation(async (tag) => calls.push(`deactivate ${tag}`));
  const releaseWakeLock = acquireWakeLock('stage');
  releaseWakeLock();
  await delay(0);
  expect(calls).toEqual(['activate stage', 'deactivate stage']);
});

it('still deactivates after a rejected activation', async () => {
  activateKeepAwakeAsync.mockRejectedValue(new Error('No current activity'));
  deactivateKeepAwake.mockRejectedValue(new Error('No current activity'));
  const releaseWakeLock = acquireWakeLock('stage');
  releaseWakeLock();
  await delay(0);
  expect(deactivateKeepAwake).toHaveBeenCalledWith('stage');
});
