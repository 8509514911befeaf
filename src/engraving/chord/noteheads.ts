import type { Note } from '@/src/chart/model';

import { getUnionBounds } from '../bounds';
import { createGlyph, createLine, type DisplayItem, type GlyphItem } from '../display-list';
import { ENGRAVING_DEFAULTS, GLYPHS } from '../generated/glyphs';
import { getNoteheadShape, getStepY, STAFF_STEPS } from '../staff-positions';

/** A column's x is the left edge of an oval head, so its stem's right edge is at HEAD_WIDTH. */
export const HEAD_WIDTH = GLYPHS.noteheadBlack.right;
export const HEAD_CENTER_X = HEAD_WIDTH / 2;
export const HEAD_HALF_HEIGHT = GLYPHS.noteheadBlack.bottom;

const LEDGER_LINE_STEP = 10;

const HEAD_GLYPHS = {
  oval: 'noteheadBlack',
  x: 'noteheadXBlack',
  diamond: 'noteheadDiamondBlack',
  triangle: 'noteheadTriangleUpBlack',
} as const;

export interface Notehead {
  note: Note;
  step: number;
  /** True for the upper head of a second, which lies right of the stem. */
  isDisplaced: boolean;
  item: GlyphItem;
  /** Where a stem that starts at this head meets it. */
  stemAnchorY: number;
}

/** Positions the heads of one up-stem chord, and returns them from the lowest to the highest. */
export function layoutNoteheads(notes: readonly Note[], scale = 1): Notehead[] {
  const heads: Notehead[] = [];
  for (const note of [...notes].sort((a, b) => STAFF_STEPS[a.piece] - STAFF_STEPS[b.piece])) {
    const step = STAFF_STEPS[note.piece];
    const lowerHead = heads.at(-1);
    const isDisplaced = lowerHead?.step === step - 1 && !lowerHead.isDisplaced;
    const glyph = HEAD_GLYPHS[getNoteheadShape(note)];
    const anchor = GLYPHS[glyph].stemUpSE;
    const x = HEAD_WIDTH - (isDisplaced ? ENGRAVING_DEFAULTS.stemThickness : anchor.x);
    const item = createGlyph('notehead', glyph, x * scale, getStepY(step), scale);
    heads.push({ note, step, isDisplaced, item, stemAnchorY: item.y + anchor.y * scale });
  }
  return heads;
}

/** Returns the heads and their ledger line. */
export function drawNoteheads(heads: readonly Notehead[]): DisplayItem[] {
  const items = heads.map((head) => head.item);
  const ledgerItems = items.filter((_, index) => heads[index].step >= LEDGER_LINE_STEP);
  if (ledgerItems.length === 0) return items;

  const { legerLineExtension, legerLineThickness } = ENGRAVING_DEFAULTS;
  const { left, right } = getUnionBounds(ledgerItems);
  const extension = legerLineExtension * ledgerItems[0].scale;
  const length = right - left + 2 * extension;
  const y = getStepY(LEDGER_LINE_STEP);
  return [...items, createLine('ledgerLine', left - extension, y, length, 0, legerLineThickness)];
}
