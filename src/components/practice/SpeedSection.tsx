import Gauge from 'lucide-react-native/icons/gauge';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';

import { Card, Section, StepperRow, SwitchRow } from '@/src/components/controls';
import { useEditor } from '@/src/context/editor-context';
import { usePracticeSettings } from '@/src/hooks/usePracticeSettings';
import { PRACTICE_LIMITS } from '@/src/playback/practice-settings';
import {
  createDefaultTrainer,
  getPracticeBpm,
  type SpeedTrainer,
} from '@/src/playback/practice-tempo';

const TRAINER_FIELDS = [
  { field: 'stepBpm', title: 'BPM to add', label: 'BPM to add', step: 1 },
  { field: 'passCount', title: 'Passes at each tempo', label: 'passes', step: 1 },
  { field: 'targetBpm', title: 'Target BPM', label: 'target BPM', step: 5 },
] as const;

export function SpeedSection(): ReactElement {
  const [{ speedPercent, trainer }, updateSettings] = usePracticeSettings();
  const chartBpm = useEditor((state) => state.content.bpm);
  const startBpm = Math.round(getPracticeBpm(chartBpm, { speedPercent }));

  return (
    <Section label="Speed">
      <Card>
        <StepperRow
          icon={Gauge}
          title="Practice speed"
          description={
            speedPercent === 100 ? `${chartBpm} BPM, as written` : `${startBpm} of ${chartBpm} BPM`
          }
          label="speed"
          {...PRACTICE_LIMITS.speedPercent}
          step={5}
          value={speedPercent}
          formatValue={(percent) => `${percent}%`}
          onChange={(percent) => updateSettings({ speedPercent: percent })}
        />
        <SwitchRow
          icon={TrendingUp}
          label="Speed trainer"
          description={describeTrainer(trainer, startBpm)}
          isOn={trainer !== null}
          onChange={(isOn) =>
            updateSettings({ trainer: isOn ? createDefaultTrainer(chartBpm, startBpm) : null })
          }
        />
        {trainer &&
          TRAINER_FIELDS.map(({ field, ...rowProps }) => (
            <StepperRow
              key={field}
              {...rowProps}
              {...PRACTICE_LIMITS[field]}
              value={trainer[field]}
              onChange={(value) => updateSettings({ trainer: { ...trainer, [field]: value } })}
            />
          ))}
      </Card>
    </Section>
  );
}

function describeTrainer(trainer: SpeedTrainer | null, startBpm: number): string {
  if (!trainer) return 'Loops and speeds up as you play';
  if (trainer.targetBpm <= startBpm) return `Set a target above ${startBpm} BPM`;
  return `Loops from ${startBpm} up to ${trainer.targetBpm} BPM`;
}
