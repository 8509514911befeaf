import { sumBy } from 'es-toolkit';

import { createGlyph, type GlyphItem, type Role } from './display-list';
import { GLYPHS, type GlyphName } from './generated/glyphs';

export function getNumeralWidth(value: number): number {
  return sumBy(listDigitGlyphs(value), (glyph) => GLYPHS[glyph].advance);
}

/** Draws `value` in time signature digits, which are 2 staff spaces high. */
export function drawNumeral(
  role: Role,
  value: number,
  centerX: number,
  centerY: number,
): GlyphItem[] {
  let nextX = centerX - getNumeralWidth(value) / 2;
  return listDigitGlyphs(value).map((glyph) => {
    const item = createGlyph(role, glyph, nextX, centerY);
    nextX += GLYPHS[glyph].advance;
    return item;
  });
}

function listDigitGlyphs(value: number): GlyphName[] {
  return Array.from(String(value), (digit) => `timeSig${digit}` as GlyphName);
}
