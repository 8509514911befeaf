import { isEqual } from 'es-toolkit';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';

import { formatRange, type MeasureRange } from '@/src/chart/measure-range';
import { listSections } from '@/src/chart/sections';
import { Card, Chip, ChipGroup, Section, SwitchRow } from '@/src/components/controls';
import { useEditor, useSelectedRange } from '@/src/context/editor-context';
import { useLoopRange } from '@/src/hooks/useLoopRange';
import { usePracticeSettings } from '@/src/hooks/usePracticeSettings';
import { createLoopAnchors } from '@/src/playback/practice-settings';

import { StepperRow } from './StepperRow';

export function LoopSection(): ReactElement {
  const [, updateSettings] = usePracticeSettings();
  const chartId = useEditor((state) => state.chartId);
  const content = useEditor((state) => state.content);
  const selectedRange = useSelectedRange();
  const loopRange = useLoopRange();
  const measureLimits = { min: 1, max: content.measureOrder.length };

  function setLoopRange(range: MeasureRange | null): void {
    updateSettings({ loopAnchors: range && createLoopAnchors({ chartId, content }, range) });
  }

  const sectionChips = listSections(content).flatMap(({ name, range }) =>
    name === undefined ? (
      []
    ) : (
      <Chip
        key={range.startIndex}
        label={name}
        accessibilityLabel={`${name}, ${formatRange(range)}`}
        isSelected={isEqual(range, loopRange)}
        onPress={() => setLoopRange(range)}
      />
    ),
  );

  return (
    <Section label="Loop">
      <Card>
        <SwitchRow
          icon={Repeat}
          label="Loop measures"
          isOn={loopRange !== undefined}
          onChange={(isOn) => setLoopRange(isOn ? selectedRange : null)}
        />
        {loopRange && (
          <StepperRow
            title="From measure"
            label="first measure"
            {...measureLimits}
            value={loopRange.startIndex + 1}
            onChange={(number) =>
              setLoopRange({
                startIndex: number - 1,
                endIndex: Math.max(number - 1, loopRange.endIndex),
              })
            }
          />
        )}
        {loopRange && (
          <StepperRow
            title="To measure"
            label="last measure"
            {...measureLimits}
            value={loopRange.endIndex + 1}
            onChange={(number) =>
              setLoopRange({
                startIndex: Math.min(number - 1, loopRange.startIndex),
                endIndex: number - 1,
              })
            }
          />
        )}
      </Card>
      {loopRange && sectionChips.length > 0 && <ChipGroup>{sectionChips}</ChipGroup>}
    </Section>
  );
}
