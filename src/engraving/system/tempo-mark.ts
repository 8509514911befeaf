import type { Swing } from '@/src/chart/model';

import { getUnionBounds } from '../bounds';
import { createGlyph, type DisplayItem } from '../display-list';
import { createText, estimateTextWidth } from '../text';
import { CLEF, SYMBOL_GAP } from './staff-symbols';

export interface Tempo {
  bpm: number;
  /** The note value that `bpm` counts. */
  beatUnit: 4 | 8;
}

const TIME_SIG_X = CLEF.width + SYMBOL_GAP.width;
const NOTE_GLYPHS = { 4: 'metNoteQuarterUp', 8: 'metNote8thUp', 16: 'metNote16thUp' } as const;
const NOTE_SCALE = 0.8;
/** Rests the note's head on the text baseline. */
const NOTE_Y = -0.42;
const NOTE_TEXT_GAP = 0.6;
const SWING_GAP = 2;
const LIGHT_SWING_RATIO = 7 / 4;
const HARD_SWING_RATIO = 9 / 4;

/** Draws the tempo and the swing, each if it is given, on the baseline y = 0. */
export function drawTempoMark(tempo?: Tempo, swing?: Swing): DisplayItem[] {
  const items: DisplayItem[] = [];
  if (tempo) {
    items.push(createNote(tempo.beatUnit, TIME_SIG_X));
    items.push(
      createText('tempo', `= ${tempo.bpm}`, getUnionBounds(items).right + NOTE_TEXT_GAP, 0),
    );
  }
  if (swing) {
    const label = getSwingLabel(swing);
    const left = tempo ? getUnionBounds(items).right + SWING_GAP : TIME_SIG_X;
    // The end anchor keeps the label next to its note in a font that is narrower than estimated.
    const right = left + estimateTextWidth('tempo', label);
    items.push(
      createText('tempo', label, right, 0, 'end'),
      createNote(swing.subdivision, right + NOTE_TEXT_GAP),
    );
  }
  return items;
}

function createNote(value: keyof typeof NOTE_GLYPHS, x: number): DisplayItem {
  return createGlyph('tempo', NOTE_GLYPHS[value], x, NOTE_Y, NOTE_SCALE);
}

export function getSwingLabel({ percent }: Swing): string {
  const ratio = (100 + percent) / (100 - percent);
  if (ratio < LIGHT_SWING_RATIO) return 'Light swing';
  return ratio > HARD_SWING_RATIO ? 'Hard swing' : 'Swing';
}
