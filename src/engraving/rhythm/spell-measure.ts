import type { Measure, Note, TimeSig } from '@/src/chart/model';
import { TICKS_PER_EIGHTH, TICKS_PER_QUARTER, type SlotGrid } from '@/src/chart/slot-grid';
import { TIME_SIGS } from '@/src/chart/time-signatures';

import { beamBeat, type BeamedValue } from './beat-beams';
import {
  replaceDotWithRest,
  spellDottedQuarterBeat,
  spellQuarterBeat,
  spellTripletBeat,
} from './beat-values';
import type { BeatValue, NoteValue, SpelledEvent } from './types';

/** A kind of beat, divided into the shortest values that it can hold. */
interface BeatType {
  divisionCount: number;
  divisionTicks: number;
  spellPattern: (pattern: string) => BeatValue[];
  cache: Map<number, BeamedValue[]>;
}

const QUARTER_BEAT = createBeatType(TICKS_PER_QUARTER, 8, spellQuarterBeat);
const DOTTED_QUARTER_BEAT = createBeatType(3 * TICKS_PER_EIGHTH, 12, spellDottedQuarterBeat);
const TRIPLET_BEAT = createBeatType(TICKS_PER_QUARTER, 6, spellTripletBeat);

/** Indexes of the beats that merge with the previous beat into one rest when both are empty. */
const MERGING_BEAT_INDEXES: Readonly<Partial<Record<TimeSig, readonly number[]>>> = {
  '4/4': [1, 3],
  '5/4': [1, 4],
  '12/8': [1, 3],
};

/**
 * Turns the notes of a measure into written chords and rests, in time order. The result depends on
 * the onsets alone, so the same rhythm on a finer grid is spelled identically.
 */
export function spellMeasure(measure: Pick<Measure, 'notes'>, grid: SlotGrid): SpelledEvent[] {
  if (measure.notes.length === 0) return [createRest(0, grid.durationTicks, 1, false)];

  const { slots, timeSig } = grid;
  const notesBySlot = groupNotesBySlot(measure.notes, slots.length);
  const events: SpelledEvent[] = [];
  let slot = 0;
  let endTick = 0;
  let emptyBeatCount = 0;
  TIME_SIGS[timeSig].groupEighths.forEach((eighthCount, beatIndex) => {
    const beatTicks = eighthCount * TICKS_PER_EIGHTH;
    const startTick = endTick;
    endTick += beatTicks;
    const straightType = eighthCount === 3 ? DOTTED_QUARTER_BEAT : QUARTER_BEAT;
    const type = slots[slot].isTriplet ? TRIPLET_BEAT : straightType;

    const chords: Chord[] = [];
    for (; slot < slots.length && slots[slot].tick < endTick; slot++) {
      const notes = notesBySlot[slot];
      if (notes)
        chords.push({ division: (slots[slot].tick - startTick) / type.divisionTicks, notes });
    }

    emptyBeatCount = chords.length === 0 ? emptyBeatCount + 1 : 0;
    if (emptyBeatCount > 1 && MERGING_BEAT_INDEXES[timeSig]?.includes(beatIndex)) {
      events.pop();
      events.push(createRest(startTick - beatTicks, 2 * beatTicks, 2, eighthCount === 3));
    } else {
      appendBeatEvents(events, getBeatValues(type, chords), chords, startTick);
    }
  });
  return events;
}

interface Chord {
  /** The onset, in divisions from the start of the beat. */
  division: number;
  notes: Note[];
}

function groupNotesBySlot(notes: readonly Note[], slotCount: number): (Note[] | undefined)[] {
  const notesBySlot = new Array<Note[] | undefined>(slotCount);
  for (let index = 0; index < notes.length; index++) {
    const note = notes[index];
    const slotNotes = notesBySlot[note.slot];
    if (slotNotes) slotNotes.push(note);
    else notesBySlot[note.slot] = [note];
  }
  return notesBySlot;
}

function getBeatValues(type: BeatType, chords: readonly Chord[]): BeamedValue[] {
  // Two bits for each division: one for a diddle and one for any other onset.
  let cacheKey = 0;
  for (let chordIndex = 0; chordIndex < chords.length; chordIndex++) {
    const { division, notes } = chords[chordIndex];
    cacheKey |= (notes.some(isDiddle) ? 2 : 1) << (2 * division);
  }

  let values = type.cache.get(cacheKey);
  if (!values) {
    values = beamBeat(listValues(type, chords));
    type.cache.set(cacheKey, values);
  }
  return values;
}

function appendBeatEvents(
  events: SpelledEvent[],
  values: readonly BeamedValue[],
  chords: readonly Chord[],
  startTick: number,
): void {
  let chordIndex = 0;
  for (let index = 0; index < values.length; index++) {
    const { tick, durationTicks, value, isDotted, isRest, beams, tuplet } = values[index];
    const notes = isRest ? [] : chords[chordIndex++].notes;
    events.push({ tick: startTick + tick, durationTicks, value, isDotted, notes, beams, tuplet });
  }
}

function listValues(type: BeatType, chords: readonly Chord[]): BeatValue[] {
  const notesByDivision = new Map(chords.map(({ division, notes }) => [division, notes]));
  const symbols = Array.from({ length: type.divisionCount }, (_, division) =>
    notesByDivision.has(division) ? 'x' : '-',
  );
  return type.spellPattern(symbols.join('')).flatMap((value) => {
    // A slash on a dotted note would read as three strokes.
    const hasDiddle = notesByDivision.get(value.tick / type.divisionTicks)?.some(isDiddle);
    return value.isDotted && hasDiddle ? replaceDotWithRest(value) : value;
  });
}

function isDiddle(note: Note): boolean {
  return note.articulation === 'diddle';
}

function createBeatType(
  beatTicks: number,
  divisionCount: number,
  spellPattern: BeatType['spellPattern'],
): BeatType {
  return {
    divisionCount,
    divisionTicks: beatTicks / divisionCount,
    spellPattern,
    cache: new Map(),
  };
}

function createRest(
  tick: number,
  durationTicks: number,
  value: NoteValue,
  isDotted: boolean,
): SpelledEvent {
  return { tick, durationTicks, value, isDotted, notes: [], beams: [], tuplet: undefined };
}
