import type { ReactElement } from 'react';

import { Staff } from '@/src/components/staff/Staff';
import { useEditor, useSelectedRange } from '@/src/context/editor-context';
import { usePlayhead } from '@/src/context/player-context';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { playSelectionHaptic } from '@/src/services/haptics';

import { useGrid } from './state/grid-context';

const TABLET_STAFF_SPACE = 7;

interface EditorStaffProps {
  onOpenMeasureMenu: () => void;
}

export function EditorStaff({ onOpenMeasureMenu }: EditorStaffProps): ReactElement {
  const content = useEditor((state) => state.content);
  const selection = useSelectedRange();
  const selectMeasure = useGrid((state) => state.selectMeasure);
  const playhead = usePlayhead();
  const { isTablet } = useScreenLayout();

  function openMeasureMenu(measureIndex: number): void {
    playSelectionHaptic();
    selectMeasure(measureIndex);
    onOpenMeasureMenu();
  }

  return (
    <Staff
      content={content}
      staffSpace={isTablet ? TABLET_STAFF_SPACE : undefined}
      selection={selection}
      playhead={playhead}
      onSelectMeasure={selectMeasure}
      onLongPressMeasure={openMeasureMenu}
    />
  );
}
