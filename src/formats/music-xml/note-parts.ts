import type { Note } from '@/src/chart/model';
import type { BeamState, NoteValue } from '@/src/engraving/rhythm';
import { getNoteheadShape, STAFF_STEPS, type NoteheadShape } from '@/src/engraving/staff-positions';

import { getInstrumentId } from './instruments';
import { createElement, type OptionalElement, type XmlElement } from './xml';

export const NOTE_TYPES: Readonly<Record<NoteValue, string>> = {
  1: 'whole',
  2: 'half',
  4: 'quarter',
  8: 'eighth',
  16: '16th',
  32: '32nd',
};

const BEAM_VALUES: Readonly<Record<BeamState, string>> = {
  begin: 'begin',
  continue: 'continue',
  end: 'end',
  forwardHook: 'forward hook',
  backwardHook: 'backward hook',
};

const NOTEHEAD_VALUES: Readonly<Record<NoteheadShape, string>> = {
  oval: 'normal',
  x: 'x',
  diamond: 'diamond',
  triangle: 'triangle',
};

const STEP_NAMES = 'CDEFGAB';
/** Diatonic steps from C0 to E4, the bottom line under a percussion clef. */
const BOTTOM_LINE_STEP = 30;

export const VOICE = createElement('voice', 1);
export const STEM = createElement('stem', 'up');

export function createUnpitched({ piece }: Note): XmlElement {
  const step = BOTTOM_LINE_STEP + STAFF_STEPS[piece];
  return createElement('unpitched', [
    createElement('display-step', STEP_NAMES[step % STEP_NAMES.length]),
    createElement('display-octave', Math.floor(step / STEP_NAMES.length)),
  ]);
}

export function createInstrument(note: Note): XmlElement {
  return createElement('instrument', [], { id: getInstrumentId(note) });
}

export function createNotehead(note: Note): OptionalElement {
  const shape = getNoteheadShape(note);
  const isGhost = note.articulation === 'ghost';
  if (shape === 'oval' && !isGhost) return undefined;
  return createElement('notehead', NOTEHEAD_VALUES[shape], isGhost ? { parentheses: 'yes' } : {});
}

export function createBeams(beams: readonly BeamState[]): XmlElement[] {
  return beams.map((state, index) =>
    createElement('beam', BEAM_VALUES[state], { number: index + 1 }),
  );
}
