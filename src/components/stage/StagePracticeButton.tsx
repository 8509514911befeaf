import Gauge from 'lucide-react-native/icons/gauge';
import { useState, type ReactElement } from 'react';

import { ToolbarButton } from '@/src/components/controls';
import { PracticeSheet } from '@/src/components/practice/PracticeSheet';
import { findSectionRange } from '@/src/components/practice/section-loops';
import { useEditor } from '@/src/context/editor-context';
import { usePlayer } from '@/src/context/player-context';
import { usePracticeLabels } from '@/src/hooks/usePracticeLabels';

interface StagePracticeButtonProps {
  startMeasureIndex: number;
}

/** A new loop covers the section that is playing or, when stopped, the one in which Play starts. */
export function StagePracticeButton({ startMeasureIndex }: StagePracticeButtonProps): ReactElement {
  const player = usePlayer();
  const content = useEditor((state) => state.content);
  const isActive = usePracticeLabels().length > 0;
  /** Null while the sheet is closed. */
  const [measureIndex, setMeasureIndex] = useState<number | null>(null);

  return (
    <>
      <ToolbarButton
        icon={Gauge}
        label="Practice"
        isActive={isActive}
        onPress={() => setMeasureIndex(player.store.getState().measureIndex ?? startMeasureIndex)}
      />
      <PracticeSheet
        isOpen={measureIndex !== null}
        defaultLoopRange={findSectionRange(content, measureIndex ?? 0)}
        onClose={() => setMeasureIndex(null)}
      />
    </>
  );
}
