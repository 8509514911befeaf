import { shallow } from 'zustand/vanilla/shallow';

import type { ChartContent } from './model';

const MAX_UNDO_STEP_COUNT = 200;

/** Consecutive entries with the same key merge into one, so that one drag is one step. */
export type MergeKey = string | symbol;

export interface HistoryEntry {
  label: string;
  before: ChartContent;
  after: ChartContent;
  mergeKey?: MergeKey;
}

/** The last entry of each stack is the next to be applied. */
export interface History {
  undoStack: readonly HistoryEntry[];
  redoStack: readonly HistoryEntry[];
}

export interface HistoryStep {
  history: History;
  content: ChartContent;
}

export const EMPTY_HISTORY: History = { undoStack: [], redoStack: [] };

/** Clears the redo stack. A merged entry that returns a setting to its first value is dropped. */
export function recordEdit({ undoStack }: History, entry: HistoryEntry): History {
  const previous = undoStack.at(-1);
  if (entry.mergeKey === undefined || previous?.mergeKey !== entry.mergeKey) {
    return { undoStack: [...undoStack, entry].slice(-MAX_UNDO_STEP_COUNT), redoStack: [] };
  }
  const { before } = previous;
  const mergedEntries = shallow(before, entry.after) ? [] : [{ ...entry, before }];
  return { undoStack: [...undoStack.slice(0, -1), ...mergedEntries], redoStack: [] };
}

/** Returns undefined when there is nothing to undo. */
export function undoEdit({ undoStack, redoStack }: History): HistoryStep | undefined {
  const entry = undoStack.at(-1);
  if (!entry) return undefined;
  const history = { undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, entry] };
  return { history, content: entry.before };
}

/** Returns undefined when there is nothing to redo. */
export function redoEdit({ undoStack, redoStack }: History): HistoryStep | undefined {
  const entry = redoStack.at(-1);
  if (!entry) return undefined;
  const history = { undoStack: [...undoStack, entry], redoStack: redoStack.slice(0, -1) };
  return { history, content: entry.after };
}
