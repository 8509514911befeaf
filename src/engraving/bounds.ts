import type { DisplayItem } from './display-list';
import { ENGRAVING_DEFAULTS, GLYPHS } from './generated/glyphs';
import { ANCHOR_FRACTIONS, estimateTextWidth, getTextAscent, getTextDescent } from './text';

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const groupBoundsCache = new WeakMap<readonly DisplayItem[], Bounds>();

export function getItemBounds(item: DisplayItem): Bounds {
  const { x, y } = item;
  switch (item.kind) {
    case 'glyph': {
      const { left, top, right, bottom } = GLYPHS[item.glyph];
      const { scale } = item;
      return {
        left: x + left * scale,
        top: y + top * scale,
        right: x + right * scale,
        bottom: y + bottom * scale,
      };
    }
    case 'rectangle':
      return { left: x, top: y, right: x + item.width, bottom: y + item.height };
    case 'line': {
      const { dx, dy, thickness } = item;
      const paddingX = dy === 0 ? 0 : thickness / 2;
      const paddingY = dx === 0 ? 0 : thickness / 2;
      return {
        left: x + Math.min(dx, 0) - paddingX,
        top: y + Math.min(dy, 0) - paddingY,
        right: x + Math.max(dx, 0) + paddingX,
        bottom: y + Math.max(dy, 0) + paddingY,
      };
    }
    case 'curve':
      return {
        left: x,
        top: y + Math.min(item.dy, 0) - ENGRAVING_DEFAULTS.slurEndpointThickness,
        right: x + item.dx,
        bottom: y + Math.max(item.dy, 0) + item.depth,
      };
    case 'group': {
      const { left, top, right, bottom } = getGroupBounds(item.items);
      return { left: x + left, top: y + top, right: x + right, bottom: y + bottom };
    }
    case 'text': {
      const width = estimateTextWidth(item.role, item.text);
      const left = x - width * ANCHOR_FRACTIONS[item.anchor];
      return {
        left,
        top: y - getTextAscent(item.role),
        right: left + width,
        bottom: y + getTextDescent(item.role),
      };
    }
  }
}

function getGroupBounds(items: readonly DisplayItem[]): Bounds {
  let bounds = groupBoundsCache.get(items);
  if (!bounds) {
    bounds = getUnionBounds(items);
    groupBoundsCache.set(items, bounds);
  }
  return bounds;
}

/** For no items, `left` and `top` are Infinity and `right` and `bottom` are -Infinity. */
export function getUnionBounds(items: readonly DisplayItem[]): Bounds {
  const union = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const item of items) {
    const { left, top, right, bottom } = getItemBounds(item);
    union.left = Math.min(union.left, left);
    union.top = Math.min(union.top, top);
    union.right = Math.max(union.right, right);
    union.bottom = Math.max(union.bottom, bottom);
  }
  return union;
}

/** Returns the items that reach into the horizontal band between `top` and `bottom`. */
export function filterItemsInBand(
  items: readonly DisplayItem[],
  top: number,
  bottom: number,
): DisplayItem[] {
  return items.filter((item) => {
    const bounds = getItemBounds(item);
    return bounds.top < bottom && bounds.bottom > top;
  });
}
