import type { Note } from '@/src/chart/model';

/** The denominator of a written value: 4 is a quarter. Only a whole-measure rest has the value 1. */
export type NoteValue = 1 | 2 | 4 | 8 | 16 | 32;

/** A hook is a partial beam that points to the next note (forward) or the previous (backward). */
export type BeamState = 'begin' | 'continue' | 'end' | 'forwardHook' | 'backwardHook';

export interface TupletMembership {
  /** The printed number: 3 in the time of 2, or 6 in the time of 4. */
  readonly noteCount: 3 | 6;
  /** The value that `noteCount` counts. */
  readonly unit: 8 | 16;
  readonly isFirst: boolean;
  readonly isLast: boolean;
  readonly hasBracket: boolean;
}

/** A chord or a rest as it is written. */
export interface SpelledEvent {
  /** Onset, in ticks from the start of the measure. */
  readonly tick: number;
  /** Real duration, with the dot and the tuplet ratio applied. */
  readonly durationTicks: number;
  readonly value: NoteValue;
  readonly isDotted: boolean;
  /** The notes on the stem, in no particular order. Empty for a rest. */
  readonly notes: readonly Note[];
  /** One state for each beam, from the primary beam inward. Empty for rests and unbeamed notes. */
  readonly beams: readonly BeamState[];
  readonly tuplet: TupletMembership | undefined;
}

/** An event within one beat, before notes are attached. `tick` counts from the start of the beat. */
export interface BeatValue extends Omit<SpelledEvent, 'notes' | 'beams'> {
  readonly isRest: boolean;
}
