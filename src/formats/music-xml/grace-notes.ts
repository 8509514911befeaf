import { maxBy } from 'es-toolkit';

import type { Note } from '@/src/chart/model';
import { GRACE_COUNTS } from '@/src/engraving/chord/grace-notes';
import type { BeamState, NoteValue } from '@/src/engraving/rhythm';

import {
  createBeams,
  createInstrument,
  createNotehead,
  createUnpitched,
  NOTE_TYPES,
  STEM,
  VOICE,
} from './note-parts';
import { createElement, type XmlElement } from './xml';

interface GraceStem {
  value: NoteValue;
  slash: 'yes' | 'no';
  beams: readonly BeamState[];
}

/** By grace count: none, a flam, a drag. */
const GRACE_STEMS: readonly (readonly GraceStem[])[] = [
  [],
  [{ value: 8, slash: 'yes', beams: [] }],
  [
    { value: 16, slash: 'no', beams: ['begin', 'begin'] },
    { value: 16, slash: 'no', beams: ['end', 'end'] },
  ],
];

/** Returns the note of `chord` that its first grace note is slurred to, if it has grace notes. */
export function findSlurredNote(chord: readonly Note[]): Note | undefined {
  return maxBy(chord.filter(getGraceCount), getGraceCount);
}

/** The grace notes of a chord share stems, and a flam joins the second stem of a drag. */
export function createGraceNotes(chord: readonly Note[]): XmlElement[] {
  const slurredNote = findSlurredNote(chord);
  if (!slurredNote) return [];
  return GRACE_STEMS[getGraceCount(slurredNote)].flatMap((stem, stemIndex, stems) =>
    chord
      .filter((note) => getGraceCount(note) >= stems.length - stemIndex)
      .map((note, noteIndex) =>
        createGraceNote(note, stem, noteIndex === 0, stemIndex === 0 && note === slurredNote),
      ),
  );
}

function getGraceCount(note: Note): number {
  return GRACE_COUNTS[note.articulation] ?? 0;
}

function createGraceNote(
  note: Note,
  { value, slash, beams }: GraceStem,
  isFirstOnStem: boolean,
  startsSlur: boolean,
): XmlElement {
  const children = [
    createElement('grace', [], { slash }),
    !isFirstOnStem && createElement('chord'),
    createUnpitched(note),
    createInstrument(note),
    VOICE,
    createElement('type', NOTE_TYPES[value]),
    STEM,
    createNotehead(note),
    ...createBeams(isFirstOnStem ? beams : []),
    startsSlur &&
      createElement('notations', [
        createElement('slur', [], { type: 'start', placement: 'below' }),
      ]),
  ];
  return createElement('note', children);
}
