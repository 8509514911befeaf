import { sortBy } from 'es-toolkit';

import type { Articulation, Note, Sticking } from '@/src/chart/model';
import type { SpelledEvent, TupletMembership } from '@/src/engraving/rhythm';
import { STAFF_STEPS } from '@/src/engraving/staff-positions';

import { createGraceNotes, findSlurredNote } from './grace-notes';
import {
  createBeams,
  createInstrument,
  createNotehead,
  createUnpitched,
  NOTE_TYPES,
  STEM,
  VOICE,
} from './note-parts';
import { createElement, createGroup, type OptionalElement, type XmlElement } from './xml';

const ABOVE = { placement: 'above' };
const ACCENT = createElement('articulations', [createElement('accent', [], ABOVE)]);
const OPEN_CIRCLE = createElement('technical', [createElement('open-string', [], ABOVE)]);
const DIDDLE = createElement('ornaments', [createElement('tremolo', 1, { type: 'single' })]);
const BUZZ = createElement('ornaments', [createElement('tremolo', 0, { type: 'unmeasured' })]);

/** Returns the `note` elements of one chord or rest, with its grace notes first. */
export function createNotes(
  event: SpelledEvent,
  stickings: readonly Sticking[] = [],
): XmlElement[] {
  if (event.notes.length === 0) return [createRest(event)];

  const chord = sortBy(event.notes, [(note) => STAFF_STEPS[note.piece]]);
  const slurredNote = findSlurredNote(chord);
  const sticking = stickings.find(({ slot }) => slot === chord[0].slot);

  const chordNotes = chord.map((note, noteIndex) => {
    // What belongs to the stem is written on the first note of the chord.
    const isFirst = noteIndex === 0;
    return createElement('note', [
      !isFirst && createElement('chord'),
      createUnpitched(note),
      createElement('duration', event.durationTicks),
      createInstrument(note),
      VOICE,
      ...createWrittenValue(event),
      STEM,
      createNotehead(note),
      ...createBeams(isFirst ? event.beams : []),
      createGroup('notations', [
        note === slurredNote && createElement('slur', [], { type: 'stop' }),
        ...(isFirst ? [createTuplet(event.tuplet), ...createStemMarks(chord)] : []),
      ]),
      isFirst && sticking && createElement('lyric', [createElement('text', sticking.hand)]),
    ]);
  });
  return [...createGraceNotes(chord), ...chordNotes];
}

function createRest(event: SpelledEvent): XmlElement {
  const duration = createElement('duration', event.durationTicks);
  if (event.value === 1) {
    return createElement('note', [createElement('rest', [], { measure: 'yes' }), duration, VOICE]);
  }
  return createElement('note', [
    createElement('rest'),
    duration,
    VOICE,
    ...createWrittenValue(event),
    createGroup('notations', [createTuplet(event.tuplet)]),
  ]);
}

function createWrittenValue({ value, isDotted, tuplet }: SpelledEvent): OptionalElement[] {
  return [
    createElement('type', NOTE_TYPES[value]),
    isDotted && createElement('dot'),
    tuplet &&
      createElement('time-modification', [
        createElement('actual-notes', tuplet.noteCount),
        createElement('normal-notes', (tuplet.noteCount * 2) / 3),
        createElement('normal-type', NOTE_TYPES[tuplet.unit]),
      ]),
  ];
}

function createTuplet(tuplet: TupletMembership | undefined): OptionalElement {
  if (tuplet?.isFirst) {
    return createElement('tuplet', [], {
      type: 'start',
      bracket: tuplet.hasBracket ? 'yes' : 'no',
      ...ABOVE,
    });
  }
  return tuplet?.isLast && createElement('tuplet', [], { type: 'stop' });
}

function createStemMarks(chord: readonly Note[]): OptionalElement[] {
  const hasArticulation = (articulation: Articulation): boolean =>
    chord.some((note) => note.articulation === articulation);
  return [
    (hasArticulation('accent') || hasArticulation('accentedFlam')) && ACCENT,
    chord.some(({ piece }) => piece === 'hhOpen') && OPEN_CIRCLE,
    hasArticulation('buzz') ? BUZZ : hasArticulation('diddle') && DIDDLE,
  ];
}
