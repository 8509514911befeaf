import { NEXT_MARK_GAP } from '../chord/event-drawing';
import { HEAD_CENTER_X, HEAD_WIDTH } from '../chord/noteheads';
import { STEM_LEFT_X } from '../chord/stems';
import { createGlyph, createLine, type DisplayItem } from '../display-list';
import { ENGRAVING_DEFAULTS, GLYPHS } from '../generated/glyphs';
import type { TupletMembership } from '../rhythm';

const TUPLET_SCALE = 0.85;
const TUPLET_GLYPHS = { 3: 'tuplet3', 6: 'tuplet6' } as const;
const BRACKET_NUMBER_GAP = 0.35;

/** Draws the number and any bracket above `bottom`, and returns the bottom of the next mark. */
export function drawTuplet(
  items: DisplayItem[],
  { noteCount, hasBracket }: TupletMembership,
  firstColumnX: number,
  lastColumnX: number,
  bottom: number,
): number {
  const glyph = TUPLET_GLYPHS[noteCount];
  const halfWidth = ((GLYPHS[glyph].left + GLYPHS[glyph].right) * TUPLET_SCALE) / 2;
  const height = -GLYPHS[glyph].top * TUPLET_SCALE;
  const centerX = (firstColumnX + lastColumnX) / 2 + (hasBracket ? HEAD_CENTER_X : STEM_LEFT_X);
  items.push(createGlyph('tuplet', glyph, centerX - halfWidth, bottom, TUPLET_SCALE));
  if (hasBracket) {
    const y = bottom - height / 2;
    items.push(
      ...drawBracketHalf(firstColumnX, centerX - halfWidth - BRACKET_NUMBER_GAP, y, bottom),
      ...drawBracketHalf(
        lastColumnX + HEAD_WIDTH,
        centerX + halfWidth + BRACKET_NUMBER_GAP,
        y,
        bottom,
      ),
    );
  }
  return bottom - height - NEXT_MARK_GAP;
}

function drawBracketHalf(
  hookX: number,
  innerX: number,
  y: number,
  hookBottom: number,
): DisplayItem[] {
  const thickness = ENGRAVING_DEFAULTS.tupletBracketThickness;
  const hookTop = y - thickness / 2;
  return [
    createLine('tuplet', hookX, y, innerX - hookX, 0, thickness),
    createLine('tuplet', hookX, hookTop, 0, hookBottom - hookTop, thickness),
  ];
}
