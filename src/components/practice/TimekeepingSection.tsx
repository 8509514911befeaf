import CirclePause from 'lucide-react-native/icons/circle-pause';
import Metronome from 'lucide-react-native/icons/metronome';
import type { ReactElement } from 'react';

import { Card, Section, StepperRow, SwitchRow } from '@/src/components/controls';
import { usePracticeSettings } from '@/src/hooks/usePracticeSettings';
import type { GapTraining } from '@/src/playback/mix';
import { PRACTICE_LIMITS } from '@/src/playback/practice-settings';

const DEFAULT_GAP: GapTraining = { playMeasureCount: 3, restMeasureCount: 1 };

const GAP_FIELDS = [
  { field: 'playMeasureCount', title: 'Measures with sound', label: 'measures with sound' },
  { field: 'restMeasureCount', title: 'Silent measures', label: 'silent measures' },
] as const;

export function TimekeepingSection(): ReactElement {
  const [{ hasMetronome, gap }, updateSettings] = usePracticeSettings();

  return (
    <Section label="Timekeeping">
      <Card>
        <SwitchRow
          icon={Metronome}
          label="Metronome"
          isOn={hasMetronome}
          onChange={(isOn) => updateSettings({ hasMetronome: isOn })}
        />
        <SwitchRow
          icon={CirclePause}
          label="Gap training"
          description="Keep time through silence"
          isOn={gap !== null}
          onChange={(isOn) => updateSettings({ gap: isOn ? DEFAULT_GAP : null })}
        />
        {gap &&
          GAP_FIELDS.map(({ field, ...rowProps }) => (
            <StepperRow
              key={field}
              {...rowProps}
              {...PRACTICE_LIMITS.gapMeasureCount}
              value={gap[field]}
              onChange={(value) => updateSettings({ gap: { ...gap, [field]: value } })}
            />
          ))}
      </Card>
    </Section>
  );
}
