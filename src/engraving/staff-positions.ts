import type { Articulation, Note, Piece } from '@/src/chart/model';

export type NoteheadShape = 'oval' | 'x' | 'diamond' | 'triangle';

/** Distance from the top staff line to the bottom one, in staff spaces. */
export const STAFF_HEIGHT = 4;

/** Step 0 is the bottom line (E4 on a treble staff) and step 8 the top line. */
export const STAFF_STEPS: Readonly<Record<Piece, number>> = {
  hhPedal: -1,
  kick: 1,
  tom3: 3,
  snare: 5,
  tom2: 6,
  tom1: 7,
  ride: 8,
  hhClosed: 9,
  hhOpen: 9,
  crash: 10,
  cowbell: 11,
};

const SHAPE_BY_PIECE: Readonly<Record<Piece, NoteheadShape>> = {
  hhPedal: 'x',
  kick: 'oval',
  tom3: 'oval',
  snare: 'oval',
  tom2: 'oval',
  tom1: 'oval',
  ride: 'x',
  hhClosed: 'x',
  hhOpen: 'x',
  crash: 'x',
  cowbell: 'triangle',
};

const SHAPE_BY_ARTICULATION: Readonly<Partial<Record<Articulation, NoteheadShape>>> = {
  rim: 'x',
  bell: 'diamond',
};

export function getNoteheadShape(note: Pick<Note, 'piece' | 'articulation'>): NoteheadShape {
  return SHAPE_BY_ARTICULATION[note.articulation] ?? SHAPE_BY_PIECE[note.piece];
}

/** Returns the distance of `step` below the top staff line, in staff spaces. */
export function getStepY(step: number): number {
  return STAFF_HEIGHT - step / 2;
}
