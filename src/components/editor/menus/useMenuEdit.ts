import type { ChartContent } from '@/src/chart/model';
import { useEditorStore } from '@/src/context/editor-context';
import { playSelectionHaptic } from '@/src/services/haptics';

import { useGrid } from '../state/grid-context';

type MeasureEdit = (content: ChartContent, measureIndex: number) => ChartContent;

/** Returns a function that edits the selected measure and closes the grid's menu. */
export function useMenuEdit(): (label: string, edit: MeasureEdit) => void {
  const editorStore = useEditorStore();
  const closeMenu = useGrid((state) => state.closeMenu);

  return (label, edit) => {
    const { applyEdit, selectedMeasureIndex } = editorStore.getState();
    applyEdit(label, (content) => edit(content, selectedMeasureIndex));
    playSelectionHaptic();
    closeMenu();
  };
}
