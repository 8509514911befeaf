import { PIECE_ORDER } from './kit';
import { sortNotes } from './measures';
import type { Articulation, Note, Piece, Sticking } from './model';

/** One string per piece and one character per slot, such as `{ snare: '----a--g' }`. */
export type NoteRows = Partial<Record<Piece, string>>;

const EMPTY_SLOT = '-';

const ARTICULATION_BY_SYMBOL: Readonly<Partial<Record<string, Articulation>>> = {
  x: 'normal',
  a: 'accent',
  g: 'ghost',
  f: 'flam',
  F: 'accentedFlam',
  r: 'rim',
  d: 'drag',
  '/': 'diddle',
  z: 'buzz',
  b: 'bell',
};

/** Spaces only group slots for the reader. Throws on an unknown symbol. */
export function parseNoteRows(rows: NoteRows): Note[] {
  const notes = PIECE_ORDER.flatMap((piece) =>
    listFilledSlots(rows[piece] ?? '').map(({ slot, symbol }) => {
      const articulation = ARTICULATION_BY_SYMBOL[symbol];
      if (!articulation)
        throw new Error(`Unknown symbol "${symbol}" in row ${piece} at slot ${slot}`);
      return { piece, slot, articulation };
    }),
  );
  return sortNotes(notes);
}

/** Parses a row such as `'RLRR LRLL'`. Throws on an unknown symbol. */
export function parseStickingRow(row: string): Sticking[] {
  return listFilledSlots(row).map(({ slot, symbol }) => {
    if (symbol !== 'R' && symbol !== 'L') {
      throw new Error(`Unknown symbol "${symbol}" in the sticking row at slot ${slot}`);
    }
    return { slot, hand: symbol };
  });
}

function listFilledSlots(row: string): { slot: number; symbol: string }[] {
  return Array.from(row.replaceAll(' ', ''), (symbol, slot) => ({ slot, symbol })).filter(
    ({ symbol }) => symbol !== EMPTY_SLOT,
  );
}
