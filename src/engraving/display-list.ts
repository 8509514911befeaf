/**
 * The engraver's output. Coordinates are in staff spaces with the y axis pointing down; within a
 * system, the origin is the left end of the top staff line.
 */
import type { GlyphName } from './generated/glyphs';

export type TextRole =
  | 'title'
  | 'pageHeader'
  | 'tempo'
  | 'section'
  | 'cue'
  | 'ending'
  | 'playCount'
  | 'repeatCount'
  | 'measureNumber'
  | 'sticking'
  | 'count'
  | 'keyLabel';

/** What an item denotes. Renderers choose colours by role. */
export type Role =
  | TextRole
  | 'staffLine'
  | 'barline'
  | 'clef'
  | 'timeSignature'
  | 'event'
  | 'notehead'
  | 'ledgerLine'
  | 'parenthesis'
  | 'dot'
  | 'stem'
  | 'flag'
  | 'beam'
  | 'tremolo'
  | 'articulation'
  | 'graceNote'
  | 'slur'
  | 'tuplet'
  | 'rest'
  | 'multiMeasureRest'
  | 'measureRepeat'
  | 'hairpin';

/** Colours by role. A role without an entry has the renderer's ink colour. */
export type Palette = Partial<Record<Role, string>>;

export interface GlyphItem {
  readonly kind: 'glyph';
  readonly role: Role;
  readonly glyph: GlyphName;
  readonly x: number;
  readonly y: number;
  readonly scale: number;
}

/** A stroke with butt caps from (x, y) to (x + dx, y + dy). */
export interface LineItem {
  readonly kind: 'line';
  readonly role: Role;
  readonly x: number;
  readonly y: number;
  readonly dx: number;
  readonly dy: number;
  readonly thickness: number;
}

export interface RectangleItem {
  readonly kind: 'rectangle';
  readonly role: Role;
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

/** A slur from (x, y) to (x + dx, y + dy) whose midpoint is `depth` below the straight line. */
export interface CurveItem {
  readonly kind: 'curve';
  readonly role: Role;
  readonly x: number;
  readonly y: number;
  readonly dx: number;
  readonly dy: number;
  readonly depth: number;
}

/** One line of text with its baseline at `y`. */
export interface TextItem {
  readonly kind: 'text';
  readonly role: TextRole;
  readonly text: string;
  readonly x: number;
  readonly y: number;
  readonly anchor: 'start' | 'middle' | 'end';
  readonly fontSize: number;
  readonly fontStyle: 'regular' | 'bold' | 'italic';
}

/**
 * `items`, none of them text, drawn with their origin at (x, y) in the colour of `role`. Equal
 * chords and rests share one `items` array, so that renderers convert it to a path only once.
 */
interface GroupItem {
  readonly kind: 'group';
  readonly role: Role;
  readonly items: readonly DisplayItem[];
  readonly x: number;
  readonly y: number;
}

export type DisplayItem = GlyphItem | LineItem | RectangleItem | CurveItem | TextItem | GroupItem;

export function createGlyph(
  role: Role,
  glyph: GlyphName,
  x: number,
  y: number,
  scale = 1,
): GlyphItem {
  return { kind: 'glyph', role, glyph, x, y, scale };
}

export function createLine(
  role: Role,
  x: number,
  y: number,
  dx: number,
  dy: number,
  thickness: number,
): LineItem {
  return { kind: 'line', role, x, y, dx, dy, thickness };
}

export function createRectangle(
  role: Role,
  x: number,
  y: number,
  width: number,
  height: number,
): RectangleItem {
  return { kind: 'rectangle', role, x, y, width, height };
}

export function createCurve(
  role: Role,
  x: number,
  y: number,
  dx: number,
  dy: number,
  depth: number,
): CurveItem {
  return { kind: 'curve', role, x, y, dx, dy, depth };
}

export function createGroup(
  role: Role,
  items: readonly DisplayItem[],
  x: number,
  y: number,
): GroupItem {
  return { kind: 'group', role, items, x, y };
}

/** A spread would be slower, and gives items varying hidden classes. */
export function translateItem(item: DisplayItem, dx: number, dy = 0): DisplayItem {
  const x = item.x + dx;
  const y = item.y + dy;
  switch (item.kind) {
    case 'glyph':
      return createGlyph(item.role, item.glyph, x, y, item.scale);
    case 'rectangle':
      return createRectangle(item.role, x, y, item.width, item.height);
    case 'line':
      return createLine(item.role, x, y, item.dx, item.dy, item.thickness);
    case 'curve':
      return createCurve(item.role, x, y, item.dx, item.dy, item.depth);
    case 'group':
      return createGroup(item.role, item.items, x, y);
    case 'text':
      return { ...item, x, y };
  }
}

export function translateItems(items: readonly DisplayItem[], dx: number, dy = 0): DisplayItem[] {
  return items.map((item) => translateItem(item, dx, dy));
}

/** Replaces each group with its items. */
export function flattenItems(items: readonly DisplayItem[]): DisplayItem[] {
  return items.flatMap((item) =>
    item.kind === 'group' ? translateItems(item.items, item.x, item.y) : item,
  );
}
