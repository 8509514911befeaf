import type { Articulation, Note } from '@/src/chart/model';

import { filterItemsInBand, getUnionBounds } from '../bounds';
import {
  createCurve,
  createGlyph,
  createLine,
  createRectangle,
  translateItems,
  type CurveItem,
  type DisplayItem,
} from '../display-list';
import { ENGRAVING_DEFAULTS, GLYPHS } from '../generated/glyphs';
import {
  drawNoteheads,
  HEAD_CENTER_X,
  HEAD_HALF_HEIGHT,
  layoutNoteheads,
  type Notehead,
} from './noteheads';
import { BEAM_DISTANCE, createStem, STEM_LEFT_X, STEM_LENGTH } from './stems';

export const GRACE_COUNTS: Readonly<Partial<Record<Articulation, number>>> = {
  flam: 1,
  accentedFlam: 1,
  drag: 2,
};

const SCALE = 0.65;
const FLAM_CHORD_GAP = 0.25;
const DRAG_CHORD_GAP = 0.5;
const DRAG_HEAD_GAP = 0.3;
/** Lifts the flag clear of a head on the right of the stem. */
const DISPLACED_STEM_EXTENSION = 0.3;

/** Slur geometry: x is from the main column, and y is below the centre of the slurred heads. */
const SLUR_START_Y = 0.7;
const SLUR_ENDS = {
  underHead: { x: 0.4, y: 0.8, depth: 0.4 },
  underDisplacedHead: { x: 1.75, y: 0.95, depth: 0.85 },
  besideChord: { gap: 0.1, y: 0.5, depth: 0.35 },
};

/**
 * Draws the flams and drags of a chord to the left of `chordItems`. They share stems as the main
 * notes do: a flam that coincides with a drag joins the drag's second note.
 */
export function drawGraceNotes(
  heads: readonly Notehead[],
  chordItems: readonly DisplayItem[],
): DisplayItem[] {
  const gracedHeads = heads.filter((head) => GRACE_COUNTS[head.note.articulation]);
  if (gracedHeads.length === 0) return [];

  const notes = gracedHeads.map((head) => head.note);
  const dragNotes = notes.filter((note) => GRACE_COUNTS[note.articulation] === 2);
  const group = dragNotes.length > 0 ? drawDrag(dragNotes, notes) : drawFlam(notes);
  const dx = getUnionBounds(chordItems).left - group.chordGap - getUnionBounds(group.items).right;
  const slurStartX = dx + group.lowestHeadX + HEAD_CENTER_X * SCALE;
  return [
    ...translateItems(group.items, dx).map(
      (item) => ({ ...item, role: 'graceNote' }) as DisplayItem,
    ),
    drawSlur(slurStartX, gracedHeads[0], heads, chordItems),
  ];
}

interface GraceGroup {
  items: DisplayItem[];
  /** The x of the first head on the lowest step. */
  lowestHeadX: number;
  chordGap: number;
}

function drawFlam(notes: readonly Note[]): GraceGroup {
  const heads = layoutNoteheads(notes, SCALE);
  const top = getStemTop(heads);
  const stemX = STEM_LEFT_X * SCALE;
  const { graceNoteSlashSW: start, graceNoteSlashNE: end } = GLYPHS.flag8thUp;
  const slash = createLine(
    'flag',
    stemX + start.x * SCALE,
    top + start.y * SCALE,
    (end.x - start.x) * SCALE,
    (end.y - start.y) * SCALE,
    ENGRAVING_DEFAULTS.stemThickness,
  );
  const flag = createGlyph('flag', 'flag8thUp', stemX, top, SCALE);
  return {
    items: [...drawGraceChord(heads, top), flag, slash],
    lowestHeadX: 0,
    chordGap: FLAM_CHORD_GAP,
  };
}

function drawDrag(firstNotes: readonly Note[], secondNotes: readonly Note[]): GraceGroup {
  const { beamThickness, stemThickness } = ENGRAVING_DEFAULTS;
  const secondHeads = layoutNoteheads(secondNotes, SCALE);
  const top = getStemTop(secondHeads);
  const firstChord = drawGraceChord(layoutNoteheads(firstNotes, SCALE), top);
  const secondChord = drawGraceChord(secondHeads, top);
  const secondX =
    getUnionBounds(firstChord).right + DRAG_HEAD_GAP - getUnionBounds(secondChord).left;
  const beamWidth = secondX + stemThickness * SCALE;
  const beams = [top, top + BEAM_DISTANCE * SCALE].map((y) =>
    createRectangle('beam', STEM_LEFT_X * SCALE, y, beamWidth, beamThickness * SCALE),
  );
  return {
    items: [...firstChord, ...translateItems(secondChord, secondX), ...beams],
    lowestHeadX: firstNotes[0] === secondNotes[0] ? 0 : secondX,
    chordGap: DRAG_CHORD_GAP,
  };
}

function drawGraceChord(heads: readonly Notehead[], stemTop: number): DisplayItem[] {
  return [...drawNoteheads(heads), createStem(stemTop, heads[0].stemAnchorY, SCALE)];
}

function getStemTop(heads: readonly Notehead[]): number {
  const { item, isDisplaced } = heads[heads.length - 1];
  return item.y - STEM_LENGTH * SCALE - (isDisplaced ? DISPLACED_STEM_EXTENSION : 0);
}

/** Ends under `head`, or beside the chord when other parts of the chord are in the way. */
function drawSlur(
  startX: number,
  head: Notehead,
  heads: readonly Notehead[],
  chordItems: readonly DisplayItem[],
): CurveItem {
  const end = findSlurEnd(head, heads, chordItems);
  const startY = head.item.y + SLUR_START_Y;
  return createCurve('slur', startX, startY, end.x - startX, end.y - SLUR_START_Y, end.depth);
}

function findSlurEnd(
  head: Notehead,
  heads: readonly Notehead[],
  chordItems: readonly DisplayItem[],
): { x: number; y: number; depth: number } {
  const { underHead, underDisplacedHead, besideChord } = SLUR_ENDS;
  const canPassUnderLowestHead = head === heads[1] && heads[0].note.articulation !== 'ghost';
  if (head.isDisplaced && canPassUnderLowestHead) return underDisplacedHead;

  const { y } = head.item;
  const obstacles = filterItemsInBand(
    chordItems,
    y + HEAD_HALF_HEIGHT,
    y + underHead.y + underHead.depth,
  );
  if (obstacles.length === 0) return underHead;
  return { ...besideChord, x: getUnionBounds([head.item, ...obstacles]).left - besideChord.gap };
}
