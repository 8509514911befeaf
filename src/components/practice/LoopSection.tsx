import { isEqual } from 'es-toolkit';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatRange, type MeasureRange } from '@/src/chart/measure-range';
import { RangeSteppers } from '@/src/components/arrange/RangeSteppers';
import { Card, Chip, ChipGroup, Section, SwitchRow } from '@/src/components/controls';
import { useEditor, useSelectedRange } from '@/src/context/editor-context';
import { usePlaybackStatus } from '@/src/context/player-context';
import { useLoopRange } from '@/src/hooks/useLoopRange';
import { usePracticeSettings } from '@/src/hooks/usePracticeSettings';
import { isRunning } from '@/src/playback/player';
import { createLoopAnchors } from '@/src/playback/practice-settings';
import { spacing } from '@/src/theme';

import { listSectionLoops } from './section-loops';

interface LoopSectionProps {
  /** The range of a new loop. Defaults to the Editor's selection. */
  defaultRange?: MeasureRange;
}

export function LoopSection({ defaultRange }: LoopSectionProps): ReactElement {
  const [, updateSettings] = usePracticeSettings();
  const chartId = useEditor((state) => state.chartId);
  const content = useEditor((state) => state.content);
  const selectMeasure = useEditor((state) => state.selectMeasure);
  const endRangeSelection = useEditor((state) => state.endRangeSelection);
  const selectedRange = useSelectedRange();
  const isPlaying = isRunning(usePlaybackStatus());
  const loopRange = useLoopRange();
  const sectionLoops = listSectionLoops(content);

  function setLoopRange(range: MeasureRange | null): void {
    updateSettings({ loopAnchors: range && createLoopAnchors({ chartId, content }, range) });
    // Selecting shows the loop in the Editor, but would stop the grid from following playback.
    if (!range || isPlaying) return;
    endRangeSelection();
    selectMeasure(range.startIndex);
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
      {loopRange && (
        <View style={styles.steppers}>
          <RangeSteppers
            range={loopRange}
            measureCount={content.measureOrder.length}
            onChange={setLoopRange}
          />
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  steppers: { marginTop: spacing.sm },
});
