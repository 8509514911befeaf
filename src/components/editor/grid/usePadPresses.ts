import { useToast } from '@/src/components/controls';
import { playRefusalHaptic, playSelectionHaptic } from '@/src/services/haptics';

import { useGridStore } from '../state/grid-context';
import type { Cell } from '../state/grid-rows';
import { supportsOperation } from '../state/tools';
import { usePadEdit } from '../state/usePadEdit';

interface PadPresses {
  applyTool: (cell: Cell) => void;
  openPadMenu: (cell: Cell) => void;
}

/** The functions read the current tool when called, so a change of tool renders no pad. */
export function usePadPresses(): PadPresses {
  const gridStore = useGridStore();
  const editPad = usePadEdit();
  const showToast = useToast();

  function applyTool(cell: Cell): void {
    const { tool } = gridStore.getState();
    if (supportsOperation(cell.row, tool)) {
      editPad(cell, tool);
    } else if (cell.row === 'sticking') {
      editPad(cell, 'tap');
    } else {
      playRefusalHaptic();
      showToast('Only the snare has a rim click.');
    }
  }

  function openPadMenu(cell: Cell): void {
    playSelectionHaptic();
    gridStore.getState().openMenu({ name: 'pad', cell });
  }

  return { applyTool, openPadMenu };
}
