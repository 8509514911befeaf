import { isEqual } from 'es-toolkit';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';

import { formatRange, type MeasureRange } from '@/src/chart/measure-range';
import { RangeSteppers } from '@/src/components/arrange/RangeSteppers';
import { Card, Chip, ChipGroup, Section, SwitchRow } from '@/src/components/controls';
import { useEditor, useSelectedRange } from '@/src/context/editor-context';
import { useLoopRange } from '@/src/hooks/useLoopRange';
import { usePracticeSettings } from '@/src/hooks/usePracticeSettings';
import { createLoopAnchors } from '@/src/playback/practice-settings';

import { listSectionLoops } from './section-loops';

interface LoopSectionProps {
  /** The range of a new loop. Defaults to the Editor's selection. */
  defaultRange?: MeasureRange;
}

export function LoopSection({ defaultRange }: LoopSectionProps): ReactElement {
  const [, updateSettings] = usePracticeSettings();
  const chartId = useEditor((state) => state.chartId);
  const content = useEditor((state) => state.content);
  const selectedRange = useSelectedRange();
  const loopRange = useLoopRange();
  const sectionLoops = listSectionLoops(content);

  function setLoopRange(range: MeasureRange | null): void {
    updateSettings({ loopAnchors: range && createLoopAnchors({ chartId, content }, range) });
  }

  return (
    <Section label="Loop">
      <Card>
        <SwitchRow
          icon={Repeat}
          label="Loop measures"
          description={loopRange ? formatRange(loopRange) : 'Repeat a section or any range'}
          isOn={loopRange !== undefined}
          onChange={(isOn) => setLoopRange(isOn ? (defaultRange ?? selectedRange) : null)}
        />
      </Card>
      {loopRange && (
        <RangeSteppers
          range={loopRange}
          measureCount={content.measureOrder.length}
          onChange={setLoopRange}
        />
      )}
      {loopRange && sectionLoops.length > 0 && (
        <ChipGroup>
          {sectionLoops.map(({ label, range }) => (
            <Chip
              key={range.startIndex}
              label={label}
              accessibilityLabel={`${label}, ${formatRange(range)}`}
              isSelected={isEqual(range, loopRange)}
              onPress={() => setLoopRange(range)}
            />
          ))}
        </ChipGroup>
      )}
    </Section>
  );
}
