import type { Subdivision, TimeSig } from './model';
import { TIME_SIGS } from './time-signatures';

export const SUBDIVISIONS: readonly Subdivision[] = [4, 8, 16, 32];

export const NOTE_LENGTH_NAMES: Readonly<Record<Subdivision, string>> = {
  4: 'quarter',
  8: 'eighth',
  16: 'sixteenth',
  32: 'thirty-second',
};

/** False when `subdivision` gives a fractional slot count, such as 1/4 in 7/8. */
export function isSubdivisionValid(timeSig: TimeSig, subdivision: Subdivision): boolean {
  const { beatCount, beatUnit } = TIME_SIGS[timeSig];
  return (beatCount * subdivision) % beatUnit === 0;
}

/** Returns `subdivision`, or eighths when `timeSig` cannot be divided by it. */
export function fitSubdivision(timeSig: TimeSig, subdivision: Subdivision): Subdivision {
  return isSubdivisionValid(timeSig, subdivision) ? subdivision : 8;
}
