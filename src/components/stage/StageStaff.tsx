import type { ReactElement } from 'react';

import { createRange } from '@/src/chart/measure-range';
import { Staff } from '@/src/components/staff/Staff';
import { useEditor } from '@/src/context/editor-context';
import { usePlayerState, usePlayhead } from '@/src/context/player-context';
import { useSettings } from '@/src/context/settings-context';
import { useLoopRange } from '@/src/hooks/useLoopRange';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';

import { stageSettings } from './stage-settings';

/** Points between two staff lines at a size of 100%. */
const STAFF_SPACES = { phone: 8, tablet: 10 } as const;

interface StageStaffProps {
  startMeasureIndex: number | null;
  onLongPressMeasure: (measureIndex: number) => void;
}

export function StageStaff({
  startMeasureIndex,
  onLongPressMeasure,
}: StageStaffProps): ReactElement {
  const content = useEditor((state) => state.content);
  const [{ sizePercent, isCompact }] = useSettings(stageSettings);
  const { isTablet } = useScreenLayout();
  const playhead = usePlayhead();
  const upcomingMeasureIndex = usePlayerState((state) => state.upcomingMeasureIndex);
  const firstIndex = useLoopRange()?.startIndex ?? startMeasureIndex;
  // The selection marks where playback starts, which scrolls it into view before it is due.
  const selectedIndex = usePlayerState(({ status, measureIndex }) =>
    status === 'playing' ? null : (measureIndex ?? firstIndex),
  );

  return (
    <Staff
      content={content}
      staffSpace={(STAFF_SPACES[isTablet ? 'tablet' : 'phone'] * sizePercent) / 100}
      isCompact={isCompact}
      isPageTurning
      selection={selectedIndex === null ? undefined : createRange(selectedIndex)}
      playhead={playhead}
      upcomingMeasureIndex={upcomingMeasureIndex ?? undefined}
      onLongPressMeasure={onLongPressMeasure}
    />
  );
}
