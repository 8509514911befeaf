import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEditor, useSelectedRange } from '@/src/context/editor-context';
import { spacing } from '@/src/theme';

import { MeasureStepper } from './LabelledStepper';

/** Steps either end of the selected range. An end that passes the other takes it along. */
export function RangeSteppers(): ReactElement {
  const measureCount = useEditor((state) => state.content.measureOrder.length);
  const selectRange = useEditor((state) => state.selectRange);
  const { startIndex, endIndex } = useSelectedRange();

  return (
    <View style={styles.row}>
      <MeasureStepper
        label="first measure"
        measureIndex={startIndex}
        measureCount={measureCount}
        onChange={(index) =>
          selectRange({ startIndex: index, endIndex: Math.max(index, endIndex) })
        }
      />
      <MeasureStepper
        label="last measure"
        measureIndex={endIndex}
        measureCount={measureCount}
        onChange={(index) =>
          selectRange({ startIndex: Math.min(index, startIndex), endIndex: index })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
