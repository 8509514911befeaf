import { range } from 'es-toolkit';

import { createGlyph, type DisplayItem, type GlyphItem, type Role } from '../display-list';
import { GLYPHS, type GlyphName } from '../generated/glyphs';
import { drawNumeral } from '../numerals';
import { getStepY } from '../staff-positions';
import { BARLINE_PADDING } from './columns';

export type MeasureSign = 'wholeRest' | 'measureRepeat' | 'multiMeasureRest';

/** Natural widths. At the smallest stretch, a multi-measure rest is still over 6 spaces long. */
export const SIGN_WIDTHS: Readonly<Record<MeasureSign, number>> = {
  wholeRest: 12,
  measureRepeat: 11,
  multiMeasureRest: 14,
};

const MIDDLE_LINE_Y = getStepY(4);
const WHOLE_REST_Y = getStepY(6);
const REST_COUNT_CENTER_Y = -2;

/** Draws `sign` between the barlines at `left` and `right`. */
export function drawMeasureSign(
  sign: MeasureSign,
  measureCount: number,
  left: number,
  right: number,
): DisplayItem[] {
  const centerX = (left + right) / 2;
  switch (sign) {
    case 'wholeRest':
      return [createCenteredGlyph('rest', 'restWhole', centerX, WHOLE_REST_Y)];
    case 'measureRepeat':
      return [createCenteredGlyph('measureRepeat', 'repeat1Bar', centerX, MIDDLE_LINE_Y)];
    case 'multiMeasureRest':
      return [
        ...drawRestBar(left + BARLINE_PADDING, right - BARLINE_PADDING),
        ...drawNumeral('multiMeasureRest', measureCount, centerX, REST_COUNT_CENTER_Y),
      ];
  }
}

function drawRestBar(left: number, right: number): GlyphItem[] {
  const middleLeft = left + GLYPHS.restHBarLeft.right;
  const middleRight = right - GLYPHS.restHBarRight.right;
  const { advance } = GLYPHS.restHBarMiddle;
  const createSegment = (glyph: GlyphName, x: number): GlyphItem =>
    createGlyph('multiMeasureRest', glyph, x, MIDDLE_LINE_Y);
  return [
    createSegment('restHBarLeft', left),
    ...range(Math.ceil((middleRight - middleLeft) / advance)).map((index) =>
      createSegment('restHBarMiddle', middleLeft + index * advance),
    ),
    createSegment('restHBarRight', middleRight),
  ];
}

function createCenteredGlyph(role: Role, glyph: GlyphName, centerX: number, y: number): GlyphItem {
  return createGlyph(role, glyph, centerX - GLYPHS[glyph].right / 2, y);
}
