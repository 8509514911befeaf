import { range } from 'es-toolkit';

import { TICKS_PER_EIGHTH, TICKS_PER_QUARTER } from '@/src/chart/slot-grid';

import type { BeamState, BeatValue, NoteValue } from './types';

export interface BeamedValue extends BeatValue {
  readonly beams: readonly BeamState[];
}

/** The number of beams, or of flags on an unbeamed note. */
export const BEAM_COUNTS: Readonly<Record<NoteValue, number>> = {
  1: 0,
  2: 0,
  4: 0,
  8: 1,
  16: 2,
  32: 3,
};

/** Beams the values of one beat, and removes the bracket of a tuplet that the beam delimits. */
export function beamBeat(values: readonly BeatValue[]): BeamedValue[] {
  const group = values.filter(({ isRest, value }) => !isRest && BEAM_COUNTS[value] > 0);
  const isTupletDelimited = group.at(0)?.tuplet?.isFirst && group.at(-1)?.tuplet?.isLast;
  return values.map((value) => ({
    ...value,
    beams: group.length > 1 && group.includes(value) ? listBeamStates(group, value) : [],
    tuplet: value.tuplet && { ...value.tuplet, hasBracket: !isTupletDelimited },
  }));
}

function listBeamStates(group: readonly BeatValue[], note: BeatValue): BeamState[] {
  const index = group.indexOf(note);
  const isFirst = index === 0;
  const isLast = index === group.length - 1;
  const leftCount = isFirst ? 0 : countSharedBeams(group, group[index - 1], note);
  const rightCount = isLast ? 0 : countSharedBeams(group, note, group[index + 1]);
  return range(BEAM_COUNTS[note.value]).map((level) => {
    if (level < leftCount) return level < rightCount ? 'continue' : 'end';
    if (level < rightCount) return 'begin';
    const startsPair = note.tick % (TICKS_PER_QUARTER / 2 ** level) === 0;
    return isFirst || (startsPair && !isLast) ? 'forwardHook' : 'backwardHook';
  });
}

function countSharedBeams(group: readonly BeatValue[], left: BeatValue, right: BeatValue): number {
  const crossesRest = left.tick + left.durationTicks < right.tick;
  if (crossesRest || startsSubgroup(group, right)) return 1;
  return Math.min(BEAM_COUNTS[left.value], BEAM_COUNTS[right.value]);
}

/** True at the middle of a sextuplet, and between two eighths of four thirty-seconds each. */
function startsSubgroup(group: readonly BeatValue[], note: BeatValue): boolean {
  if (note.tick % TICKS_PER_EIGHTH !== 0) return false;
  const adjacentEighthNotes = group.filter(
    ({ tick }) => tick >= note.tick - TICKS_PER_EIGHTH && tick < note.tick + TICKS_PER_EIGHTH,
  );
  return note.tuplet?.noteCount === 6 || adjacentEighthNotes.length === 8;
}
