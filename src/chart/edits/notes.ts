import { PIECES, supportsArticulation } from '../kit';
import { findNote, getMeasureAt } from '../measures';
import type { ChartContent, Note, Piece } from '../model';
import { getMeasureGrid, hasSlot } from '../slot-grid';
import { updateMeasure } from './update';

/** Advances a cell by one step of its piece's tap cycle. A note outside the cycle is removed. */
export function cycleNote(
  content: ChartContent,
  measureIndex: number,
  piece: Piece,
  slot: number,
): ChartContent {
  const { tapCycle } = PIECES[piece];
  const current = findNote(getMeasureAt(content, measureIndex), piece, slot)?.articulation;
  const articulation = tapCycle.find((_, index) => tapCycle[index - 1] === current);
  return articulation
    ? setNote(content, measureIndex, { piece, slot, articulation })
    : removeNote(content, measureIndex, piece, slot);
}

/** Does nothing when the slot is outside the measure or the piece lacks the articulation. */
export function setNote(content: ChartContent, measureIndex: number, note: Note): ChartContent {
  const { piece, slot, articulation } = note;
  if (!supportsArticulation(piece, articulation)) return content;
  return updateMeasure(content, measureIndex, (measure) =>
    hasSlot(getMeasureGrid(content, measure), slot)
      ? { notes: addNote(measure.notes, { piece, slot, articulation }) }
      : {},
  );
}

export function removeNote(
  content: ChartContent,
  measureIndex: number,
  piece: Piece,
  slot: number,
): ChartContent {
  return updateMeasure(content, measureIndex, ({ notes }) => ({
    notes: notes.filter((note) => note.piece !== piece || note.slot !== slot),
  }));
}

export function clearRow(content: ChartContent, measureIndex: number, piece: Piece): ChartContent {
  return updateMeasure(content, measureIndex, ({ notes }) => ({
    notes: notes.filter((note) => note.piece !== piece),
  }));
}

/** Removes the notes and stickings of one beat unit, and keeps its grid. */
export function clearBeat(
  content: ChartContent,
  measureIndex: number,
  beatIndex: number,
): ChartContent {
  return updateMeasure(content, measureIndex, (measure) => {
    const { slots } = getMeasureGrid(content, measure);
    const isOutsideBeat = ({ slot }: { slot: number }): boolean =>
      slots[slot].beatIndex !== beatIndex;
    return {
      notes: measure.notes.filter(isOutsideBeat),
      stickings: measure.stickings?.filter(isOutsideBeat),
    };
  });
}

/** Appends `note`, replacing the note in its cell and the note that its piece excludes. */
export function addNote(notes: readonly Note[], note: Note): Note[] {
  const replacedPieces = [note.piece, PIECES[note.piece].excludedPiece];
  const keptNotes = notes.filter(
    ({ piece, slot }) => slot !== note.slot || !replacedPieces.includes(piece),
  );
  return [...keptNotes, note];
}
