import { noop } from 'es-toolkit';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/**
 * Keeps the screen on until the returned function is called; each holder needs its own `tag`.
 * Both native calls reject on Android without an activity, when there is no screen to keep on.
 */
export function acquireWakeLock(tag: string): () => void {
  const activation = activateKeepAwakeAsync(tag).catch(noop);
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(noop);
}
