import type { MergeKey } from '@/src/chart/history';
import { findNote, getMeasureAt } from '@/src/chart/measures';
import { useEditorStore } from '@/src/context/editor-context';
import { usePlayer } from '@/src/context/player-context';
import { playSelectionHaptic } from '@/src/services/haptics';

import { useGridStore } from './grid-context';
import type { Cell } from './grid-rows';
import { applyPadOperation, type PadOperation } from './tools';

type EditPad = (cell: Cell, operation: PadOperation, mergeKey?: MergeKey) => void;

/** Returns a function that edits a pad of the shown measure, with a haptic and the note's sound. */
export function usePadEdit(): EditPad {
  const editorStore = useEditorStore();
  const gridStore = useGridStore();
  const player = usePlayer();

  return (cell, operation, mergeKey) => {
    const measureIndex = gridStore.getState().selectShownMeasure();
    const { content, applyEdit } = editorStore.getState();
    const edited = applyPadOperation(content, measureIndex, cell, operation);
    if (edited === content) return;

    applyEdit('Edit notes', () => edited, { mergeKey });
    playSelectionHaptic();
    if (cell.row === 'sticking') return;
    const note = findNote(getMeasureAt(edited, measureIndex), cell.row, cell.slot);
    if (note) player.previewNote(note.piece, note.articulation);
  };
}
