import { cycleNote, removeNote, setNote } from '@/src/chart/edits/notes';
import { cycleSticking, setSticking } from '@/src/chart/edits/stickings';
import { PIECES } from '@/src/chart/kit';
import type { ChartContent, Hand } from '@/src/chart/model';

import type { Cell, GridRow, PadValue } from './grid-rows';

export type Tool = 'tap' | 'accent' | 'ghost' | 'flam' | 'rim' | 'erase';

/** What a touch does to a pad: advance its tap cycle, erase it, or write one value. */
export type PadOperation = Tool | PadValue;

export function isHand(operation: PadOperation): operation is Hand {
  return operation === 'R' || operation === 'L';
}

/** Returns every value that a pad of `row` can hold. */
export function listPadValues(row: GridRow): readonly PadValue[] {
  return row === 'sticking' ? ['R', 'L'] : PIECES[row].articulations;
}

export function supportsOperation(row: GridRow, operation: PadOperation): boolean {
  return operation === 'tap' || operation === 'erase' || listPadValues(row).includes(operation);
}

/** Does nothing when the row cannot hold the value that `operation` writes. */
export function applyPadOperation(
  content: ChartContent,
  measureIndex: number,
  { row, slot }: Cell,
  operation: PadOperation,
): ChartContent {
  if (row === 'sticking') {
    if (operation === 'tap') return cycleSticking(content, measureIndex, slot);
    if (operation === 'erase') return setSticking(content, measureIndex, slot, undefined);
    return isHand(operation) ? setSticking(content, measureIndex, slot, operation) : content;
  }
  if (operation === 'tap') return cycleNote(content, measureIndex, row, slot);
  if (operation === 'erase') return removeNote(content, measureIndex, row, slot);
  if (isHand(operation)) return content;
  return setNote(content, measureIndex, { piece: row, slot, articulation: operation });
}
