import type { ReactElement } from 'react';

import type { MeasureRange } from '@/src/chart/measure-range';
import { Sheet, SheetAction, SheetBody, SheetHeader } from '@/src/components/controls';
import { usePracticeLabels } from '@/src/hooks/usePracticeLabels';
import { usePracticeSettings } from '@/src/hooks/usePracticeSettings';
import { DEFAULT_PRACTICE_SETTINGS } from '@/src/playback/practice-settings';

import { LoopSection } from './LoopSection';
import { MuteSection } from './MuteSection';
import { PracticeFooter } from './PracticeFooter';
import { SpeedSection } from './SpeedSection';
import { TimekeepingSection } from './TimekeepingSection';

interface PracticeSheetProps {
  isOpen: boolean;
  defaultLoopRange?: MeasureRange;
  onClose: () => void;
}

export function PracticeSheet({
  isOpen,
  defaultLoopRange,
  onClose,
}: PracticeSheetProps): ReactElement {
  const [, updateSettings] = usePracticeSettings();
  const isActive = usePracticeLabels().length > 0;

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetHeader
        title="Practice"
        leading={
          isActive && (
            <SheetAction label="Reset" onPress={() => updateSettings(DEFAULT_PRACTICE_SETTINGS)} />
          )
        }
        trailing={<SheetAction label="Done" isPrimary onPress={onClose} />}
      />
      <SheetBody>
        <LoopSection defaultRange={defaultLoopRange} />
        <SpeedSection />
        <TimekeepingSection />
        <MuteSection />
      </SheetBody>
      <PracticeFooter />
    </Sheet>
  );
}
