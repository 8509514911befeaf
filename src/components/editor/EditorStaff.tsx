import type { ReactElement } from 'react';

import { Staff } from '@/src/components/staff/Staff';
import { useEditor, useSelectedRange } from '@/src/context/editor-context';
import { usePlayhead } from '@/src/context/player-context';
import { playSelectionHaptic } from '@/src/services/haptics';

import { useGrid } from './state/grid-context';

interface EditorStaffProps {
  onOpenMeasureMenu: () => void;
}

export function EditorStaff({ onOpenMeasureMenu }: EditorStaffProps): ReactElement {
  const content = useEditor((state) => state.content);
  const selection = useSelectedRange();
  const selectMeasure = useGrid((state) => state.selectMeasure);
  const playhead = usePlayhead();

  function openMeasureMenu(measureIndex: number): void {
    playSelectionHaptic();
    selectMeasure(measureIndex);
    onOpenMeasureMenu();
  }

  return (
    <Staff
      content={content}
      selection={selection}
      playhead={playhead}
      onSelectMeasure={selectMeasure}
      onLongPressMeasure={openMeasureMenu}
    />
  );
}
