import { PIECE_ORDER, PIECES } from '@/src/chart/kit';
import type { Articulation, ChartContent, Hand, Measure, Piece } from '@/src/chart/model';

export type GridRow = Piece | 'sticking';

/** A note's articulation, or a hand in the sticking row. */
export type PadValue = Articulation | Hand;

export interface Cell {
  row: GridRow;
  slot: number;
}

export const GRID_ROWS = {
  ...PIECES,
  sticking: { name: 'Sticking', rowLabel: 'Hands', isOptional: true },
};

const ROW_ORDER: readonly GridRow[] = [...PIECE_ORDER, 'sticking'];

export const OPTIONAL_ROWS = ROW_ORDER.filter((row) => GRID_ROWS[row].isOptional);

const usedRowsCache = new WeakMap<Measure, ReadonlySet<GridRow>>();

/** Returns the nine standard rows and `optionalRows`, from top to bottom. */
export function listVisibleRows(optionalRows: readonly GridRow[]): GridRow[] {
  return ROW_ORDER.filter((row) => !GRID_ROWS[row].isOptional || optionalRows.includes(row));
}

export function getUsedRows(measure: Measure): ReadonlySet<GridRow> {
  let usedRows = usedRowsCache.get(measure);
  if (!usedRows) {
    const pieces = measure.notes.map((note) => note.piece);
    usedRows = new Set<GridRow>(measure.stickings?.length ? [...pieces, 'sticking'] : pieces);
    usedRowsCache.set(measure, usedRows);
  }
  return usedRows;
}

export function isRowUsed({ measureOrder, measures }: ChartContent, row: GridRow): boolean {
  return measureOrder.some((measureId) => getUsedRows(measures[measureId]).has(row));
}

/** Returns the filled pads of one row, by slot. */
export function getRowValues(measure: Measure, row: GridRow): Partial<Record<number, PadValue>> {
  if (row === 'sticking') {
    return Object.fromEntries((measure.stickings ?? []).map(({ slot, hand }) => [slot, hand]));
  }
  const notes = measure.notes.filter((note) => note.piece === row);
  return Object.fromEntries(notes.map(({ slot, articulation }) => [slot, articulation]));
}
