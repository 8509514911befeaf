import { ARTICULATION_NAMES, PIECE_ORDER } from '@/src/chart/kit';

import { getUnionBounds, type Bounds } from '../bounds';
import { createGlyph, type DisplayItem, type GlyphItem } from '../display-list';
import { GLYPHS, type GlyphName } from '../generated/glyphs';
import type { NoteValue, SpelledEvent } from '../rhythm';
import { getStepY } from '../staff-positions';
import { drawDots } from './dots';
import { drawGraceNotes } from './grace-notes';
import { drawNoteheads, HEAD_CENTER_X, HEAD_WIDTH, layoutNoteheads } from './noteheads';
import { drawParentheses } from './parentheses';
import { BEAM_DISTANCE, layoutStem } from './stems';

/** The parts of a chord or rest that do not depend on its neighbours, relative to its column. */
export interface EventShape {
  /** Everything except the stem and the marks, which follow the height of the beam. */
  readonly items: readonly DisplayItem[];
  /** The open circle and the accent, from the stem outward, each with its bottom at y = 0. */
  readonly marks: readonly GlyphItem[];
  readonly bounds: Readonly<Omit<Bounds, 'top'>>;
  /** The shortest stem. Undefined for a rest. */
  readonly stem: { readonly top: number; readonly bottom: number } | undefined;
  /** The top of the rest or the grace notes, which a beam from the left must clear, or Infinity. */
  readonly obstacleTop: number;
  /** One entry for each of the few beam heights at which the shape has been drawn. */
  readonly drawingCache: EventDrawing[];
}

export interface EventDrawing {
  readonly stemTop: number;
  readonly items: readonly DisplayItem[];
  /** The bottom of a further mark above the stem. */
  readonly nextMarkY: number;
}

const REST_GLYPHS: Readonly<Record<NoteValue, GlyphName>> = {
  1: 'restWhole',
  2: 'restHalf',
  4: 'restQuarter',
  8: 'rest8th',
  16: 'rest16th',
  32: 'rest32nd',
};
const REST_STEP = 4;
const OPEN_CIRCLE_SCALE = 0.75;
/** Keeps a grace note visibly closer to its own chord than to the previous one. */
const GRACE_NOTE_PADDING = 0.35;
/** The dots of a cluster spread above its heads, and three beams must still clear them. */
const DOT_BEAM_DISTANCE = 3 * BEAM_DISTANCE;

// A cache key is a number with one digit for each piece: 0 for no note, or its articulation.
const ARTICULATION_DIGITS = Object.fromEntries(
  Object.keys(ARTICULATION_NAMES).map((articulation, index) => [articulation, index + 1]),
);
const KEY_RADIX = Object.keys(ARTICULATION_DIGITS).length + 1;
const PIECE_WEIGHTS = Object.fromEntries(
  PIECE_ORDER.map((piece, index) => [piece, KEY_RADIX ** index]),
);

/** Drum parts repeat a few dozen chords, so nearly every event is a cache hit. */
const shapeCache = new Map<number, EventShape>();
const MAX_CACHED_SHAPE_COUNT = 5000;

export function getEventShape(event: SpelledEvent): EventShape {
  const cacheKey = getCacheKey(event);
  let shape = shapeCache.get(cacheKey);
  if (!shape) {
    shape = event.notes.length === 0 ? buildRestShape(event) : buildChordShape(event);
    if (shapeCache.size === MAX_CACHED_SHAPE_COUNT) shapeCache.clear();
    shapeCache.set(cacheKey, shape);
  }
  return shape;
}

function getCacheKey({ notes, value, isDotted, beams }: SpelledEvent): number {
  let chordKey = 0;
  for (let index = 0; index < notes.length; index++) {
    const { piece, articulation } = notes[index];
    chordKey += PIECE_WEIGHTS[piece] * ARTICULATION_DIGITS[articulation];
  }
  return chordKey * 256 + value * 4 + (isDotted ? 2 : 0) + (beams.length > 0 ? 1 : 0);
}

function buildRestShape({ value, isDotted }: SpelledEvent): EventShape {
  const items: DisplayItem[] = [createGlyph('rest', REST_GLYPHS[value], 0, getStepY(REST_STEP))];
  if (isDotted) items.push(...drawDots([REST_STEP], items));
  const bounds = getUnionBounds(items);
  // A tuplet bracket ends a head's width into its last column.
  bounds.right = Math.max(bounds.right, HEAD_WIDTH);
  return { items, marks: [], bounds, stem: undefined, obstacleTop: bounds.top, drawingCache: [] };
}

function buildChordShape(event: SpelledEvent): EventShape {
  const heads = layoutNoteheads(event.notes);
  const items = drawNoteheads(heads);
  items.push(...drawParentheses(heads, items));
  const graceItems = drawGraceNotes(heads, items);
  const stem = layoutStem(event, heads[heads.length - 1].item.y, items);
  items.push(...stem.items);
  const steps = heads.map((head) => head.step);
  const dots = event.isDotted ? drawDots(steps, items) : [];
  items.push(...dots, ...graceItems);
  const stemTop =
    event.beams.length > 0
      ? Math.min(stem.top, getUnionBounds(dots).top - DOT_BEAM_DISTANCE)
      : stem.top;

  const marks = listMarks(event);
  const bounds = getUnionBounds([...items, ...marks]);
  if (graceItems.length > 0) bounds.left -= GRACE_NOTE_PADDING;
  return {
    items,
    marks,
    bounds,
    stem: { top: stemTop, bottom: heads[0].stemAnchorY },
    obstacleTop: getUnionBounds(graceItems).top,
    drawingCache: [],
  };
}

function listMarks({ notes }: SpelledEvent): GlyphItem[] {
  const marks: GlyphItem[] = [];
  if (notes.some((note) => note.piece === 'hhOpen')) {
    marks.push(createMark('pictOpen', OPEN_CIRCLE_SCALE));
  }
  if (
    notes.some(({ articulation }) => articulation === 'accent' || articulation === 'accentedFlam')
  ) {
    marks.push(createMark('articAccentAbove', 1));
  }
  return marks;
}

function createMark(glyph: GlyphName, scale: number): GlyphItem {
  const x = HEAD_CENTER_X - (GLYPHS[glyph].right * scale) / 2;
  return createGlyph('articulation', glyph, x, 0, scale);
}
