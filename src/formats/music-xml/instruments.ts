import { uniqBy } from 'es-toolkit';

import { ARTICULATION_NAMES, PIECE_ORDER, PIECES } from '@/src/chart/kit';
import type { Note } from '@/src/chart/model';

import { DRUM_CHANNEL, getNoteNumber } from '../midi/drum-map';
import { createElement, type XmlElement } from './xml';

export const PART_ID = 'P1';

type Sound = Pick<Note, 'piece' | 'articulation'>;

/** One sound for each General MIDI note that a chart can play. */
const SOUNDS: readonly Sound[] = uniqBy(
  PIECE_ORDER.flatMap((piece) =>
    PIECES[piece].articulations.map((articulation) => ({ piece, articulation })),
  ),
  getInstrumentId,
);

export function getInstrumentId({ piece, articulation }: Sound): string {
  return `${PART_ID}-I${getNoteNumber(piece, articulation)}`;
}

export function createPartList(): XmlElement {
  const scorePart = [
    createElement('part-name', 'Drum Set', { 'print-object': 'no' }),
    ...SOUNDS.map(createScoreInstrument),
    ...SOUNDS.map(createMidiInstrument),
  ];
  return createElement('part-list', [createElement('score-part', scorePart, { id: PART_ID })]);
}

function createScoreInstrument(sound: Sound): XmlElement {
  const suffix =
    sound.articulation === 'normal' ? '' : ` ${ARTICULATION_NAMES[sound.articulation]}`;
  const name = createElement('instrument-name', `${PIECES[sound.piece].name}${suffix}`);
  return createElement('score-instrument', [name], { id: getInstrumentId(sound) });
}

/** MusicXML counts channels and note numbers from 1. */
function createMidiInstrument(sound: Sound): XmlElement {
  const children = [
    createElement('midi-channel', DRUM_CHANNEL + 1),
    createElement('midi-unpitched', getNoteNumber(sound.piece, sound.articulation) + 1),
  ];
  return createElement('midi-instrument', children, { id: getInstrumentId(sound) });
}
