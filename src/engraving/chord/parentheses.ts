import { clamp } from 'es-toolkit';

import { filterItemsInBand, getUnionBounds } from '../bounds';
import { createGlyph, type DisplayItem } from '../display-list';
import { GLYPHS } from '../generated/glyphs';
import type { Notehead } from './noteheads';

const HEAD_GAP = 0.08;
/** Makes a parenthesis reach well past the staff lines on both sides of its head. */
const MAX_SCALE = 1.15;
/** Makes a parenthesis no taller than a head, so that those of stacked ghosts do not overlap. */
const MIN_SCALE = 0.68;

/** Encloses each ghost head, together with any of `obstacles` at the same height. */
export function drawParentheses(
  heads: readonly Notehead[],
  obstacles: readonly DisplayItem[],
): DisplayItem[] {
  const { noteheadParenthesisLeft: leftGlyph, noteheadParenthesisRight: rightGlyph } = GLYPHS;
  const ghosts = heads.filter((head) => head.note.articulation === 'ghost');
  const items: DisplayItem[] = [];
  for (const ghost of ghosts) {
    const { y } = ghost.item;
    const distances = ghosts.map((other) =>
      other === ghost ? Infinity : Math.abs(other.item.y - y),
    );
    const scale = clamp(Math.min(...distances) * MIN_SCALE, MIN_SCALE, MAX_SCALE);
    const halfHeight = leftGlyph.bottom * scale;
    const enclosedItems = filterItemsInBand(
      [...obstacles, ...items],
      y - halfHeight,
      y + halfHeight,
    );
    const { left, right } = getUnionBounds(enclosedItems);
    const leftX = left - HEAD_GAP - leftGlyph.right * scale;
    const rightX = right + HEAD_GAP - rightGlyph.left * scale;
    items.push(
      createGlyph('parenthesis', 'noteheadParenthesisLeft', leftX, y, scale),
      createGlyph('parenthesis', 'noteheadParenthesisRight', rightX, y, scale),
    );
  }
  return items;
}
