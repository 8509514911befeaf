import { filterItemsInBand, getUnionBounds } from '../bounds';
import { createGlyph, type DisplayItem } from '../display-list';
import { GLYPHS } from '../generated/glyphs';
import type { Notehead } from './noteheads';

const HEAD_GAP = 0.05;
/** Makes a parenthesis no taller than a head, so that those of stacked ghosts do not overlap. */
const STACKED_SCALE = 0.68;

/** Encloses each ghost head, together with any of `obstacles` at the same height. */
export function drawParentheses(
  heads: readonly Notehead[],
  obstacles: readonly DisplayItem[],
): DisplayItem[] {
  const { noteheadParenthesisLeft: leftGlyph, noteheadParenthesisRight: rightGlyph } = GLYPHS;
  const ghosts = heads.filter((head) => head.note.articulation === 'ghost');
  const items: DisplayItem[] = [];
  for (const ghost of ghosts) {
    const isStacked = ghosts.some(
      (other) => other !== ghost && Math.abs(other.step - ghost.step) <= 2,
    );
    const scale = isStacked ? STACKED_SCALE : 1;
    const { y } = ghost.item;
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
