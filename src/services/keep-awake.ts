import { noop } from 'es-toolkit';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let lockCount = 0;

/**
 * Keeps the screen on until the returned function is called. Both native calls reject on Android
 * without an activity, when there is no screen to keep on.
 */
export function acquireWakeLock(): () => void {
  // A release is asynchronous, so with a shared tag it could end a lock that was acquired after it.
  const tag = `wake-lock-${++lockCount}`;
  const activation = activateKeepAwakeAsync(tag).catch(noop);
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(noop);
}
