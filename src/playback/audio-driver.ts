import { delay } from 'es-toolkit';

import type { AudioContext, AudioOutput } from './audio-output';

/** How long a context can read as suspended while its driver starts or changes its output. */
export const DRIVER_TIMEOUT_MS = 2000;
const POLL_INTERVAL_MS = 10;

/**
 * Resolves with a context that is rendering. A context that fails to start is replaced once:
 * Android never restarts a stream whose output device changed while it was paused.
 */
export async function startDriver(output: AudioOutput): Promise<AudioContext> {
  try {
    return await resumeContext(output.getContext());
  } catch {
    await output.closeContext();
    return resumeContext(output.getContext());
  }
}

/** On Android, `resume` resolves before the stream has started. */
async function resumeContext(context: AudioContext): Promise<AudioContext> {
  await context.resume();
  for (let elapsedMs = 0; context.state !== 'running'; elapsedMs += POLL_INTERVAL_MS) {
    if (elapsedMs >= DRIVER_TIMEOUT_MS) {
      throw new Error(`AudioContext state is "${context.state}" ${elapsedMs} ms after resume`);
    }
    await delay(POLL_INTERVAL_MS);
  }
  return context;
}
