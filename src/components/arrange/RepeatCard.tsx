import { uniq } from 'es-toolkit';
import ArrowRightFromLine from 'lucide-react-native/icons/arrow-right-from-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Brackets from 'lucide-react-native/icons/brackets';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  setEnding,
  setRangeRepeat,
  setRepeatCount,
  setRepeatEnd,
  setRepeatStart,
} from '@/src/chart/edits/marks';
import { formatRange } from '@/src/chart/measure-range';
import { getMeasureAt, listRangeMeasures } from '@/src/chart/measures';
import { MAX_REPEAT_COUNT, MIN_REPEAT_COUNT, type Measure } from '@/src/chart/model';
import { listRepeats } from '@/src/chart/repeats';
import {
  Banner,
  Card,
  Row,
  SegmentedControl,
  StepperRow,
  SwitchRow,
  type Segment,
} from '@/src/components/controls';
import { useEditor, useSelectedRange } from '@/src/context/editor-context';

import { findRepeatHint } from './messages';

const ENDING_SEGMENTS: readonly Segment<Measure['ending'] | null>[] = [
  { value: null, label: 'None', accessibilityLabel: 'No ending' },
  { value: 1, label: '1st', accessibilityLabel: 'First ending' },
  { value: 2, label: '2nd', accessibilityLabel: 'Second ending' },
];

/** The repeat barlines, repeat count and ending of the selected measures. */
export function RepeatCard(): ReactElement {
  const content = useEditor((state) => state.content);
  const applyEdit = useEditor((state) => state.applyEdit);
  const range = useSelectedRange();
  const { startIndex, endIndex } = range;
  const isSingleMeasure = startIndex === endIndex;
  const { repeatStart } = getMeasureAt(content, startIndex);
  const { repeatEnd } = getMeasureAt(content, endIndex);
  const repeat = listRepeats(content).find((candidate) => candidate.endIndex === endIndex);
  const endings = uniq(listRangeMeasures(content, range).map((measure) => measure.ending));
  const hint = findRepeatHint(content, range);

  return (
    <>
      <Card>
        {isSingleMeasure ? (
          <SwitchRow
            icon={ArrowRightFromLine}
            label="Starts here"
            isOn={repeatStart}
            onChange={(isOn) =>
              applyEdit('Repeat start', (chart) => setRepeatStart(chart, startIndex, isOn))
            }
          />
        ) : (
          <SwitchRow
            icon={Brackets}
            label="Repeat these measures"
            isOn={repeatStart && repeatEnd}
            onChange={(isOn) => applyEdit('Repeat', (chart) => setRangeRepeat(chart, range, isOn))}
          />
        )}
        {isSingleMeasure && (
          <SwitchRow
            icon={ArrowRightToLine}
            label="Ends here"
            isOn={repeatEnd}
            onChange={(isOn) =>
              applyEdit('Repeat end', (chart) => setRepeatEnd(chart, endIndex, isOn))
            }
          />
        )}
        {repeat && (
          <StepperRow
            icon={Repeat}
            title="Times played"
            description={formatRange(repeat)}
            label="times played"
            value={repeat.count}
            min={MIN_REPEAT_COUNT}
            max={MAX_REPEAT_COUNT}
            formatValue={(count) => `×${count}`}
            onChange={(count) =>
              applyEdit('Repeat count', (chart) => setRepeatCount(chart, endIndex, count))
            }
          />
        )}
        <Row
          icon={ListOrdered}
          label="Ending"
          trailing={
            <SegmentedControl
              label="Ending"
              textVariant="chip"
              segments={ENDING_SEGMENTS}
              value={endings.length === 1 ? (endings[0] ?? null) : undefined}
              onChange={(ending) =>
                applyEdit('Ending', (chart) => setEnding(chart, range, ending ?? undefined))
              }
              style={styles.endings}
            />
          }
        />
      </Card>
      {hint && <Banner tone="info" message={hint} />}
    </>
  );
}

const styles = StyleSheet.create({
  endings: { width: 168 },
});
