import type { TimeSig } from './model';
import { getBeatTicks } from './slot-grid';
import { TIME_SIGS } from './time-signatures';

/** Syllables by beat unit, then by tick offset within the beat. */
const SYLLABLES: Readonly<Record<4 | 8, Partial<Record<number, string>>>> = {
  4: { 80: 'ta', 120: 'e', 160: 'trip', 240: '&', 320: 'let', 360: 'a', 400: 'ta' },
  8: { 120: '&' },
};

/**
 * Returns what a drummer counts at `tick`: the beat number on a beat, otherwise a syllable.
 * Onsets between straight sixteenths have no syllable and return undefined.
 */
export function getCountSyllable(timeSig: TimeSig, tick: number): string | undefined {
  const beatTicks = getBeatTicks(timeSig);
  const offsetTicks = tick % beatTicks;
  if (offsetTicks === 0) return String(tick / beatTicks + 1);
  return SYLLABLES[TIME_SIGS[timeSig].beatUnit][offsetTicks];
}
