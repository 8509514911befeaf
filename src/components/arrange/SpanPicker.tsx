import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLastPosition, type SlotPosition, type SlotSpan } from '@/src/chart/hairpin-spans';
import { getMeasureAt } from '@/src/chart/measures';
import type { ChartContent } from '@/src/chart/model';
import { getMeasureGrid } from '@/src/chart/slot-grid';
import { getSlotName } from '@/src/components/editor/grid/slot-names';
import { spacing } from '@/src/theme';

import { LabelledStepper, MeasureStepper } from './LabelledStepper';

interface SpanPickerProps {
  content: ChartContent;
  span: SlotSpan;
  onChange: (span: SlotSpan) => void;
}

/** Chooses the first and last measure of a span, and narrows each to a slot. */
export function SpanPicker({ content, span, onChange }: SpanPickerProps): ReactElement {
  const { start, end } = span;
  const measureCount = content.measureOrder.length;

  function changeStartMeasure(measureIndex: number): void {
    const isPastEnd = measureIndex > end.measureIndex;
    onChange({
      start: { measureIndex, slot: 0 },
      end: isPastEnd ? getLastPosition(content, measureIndex) : end,
    });
  }

  function changeEndMeasure(measureIndex: number): void {
    const isBeforeStart = measureIndex < start.measureIndex;
    onChange({
      start: isBeforeStart ? { measureIndex, slot: 0 } : start,
      end: getLastPosition(content, measureIndex),
    });
  }

  return (
    <>
      <View style={styles.row}>
        <MeasureStepper
          label="first measure"
          measureIndex={start.measureIndex}
          measureCount={measureCount}
          onChange={changeStartMeasure}
        />
        <SlotStepper
          label="start beat"
          content={content}
          position={start}
          onChange={(position) => onChange({ start: position, end })}
        />
      </View>
      <View style={styles.row}>
        <MeasureStepper
          label="last measure"
          measureIndex={end.measureIndex}
          measureCount={measureCount}
          onChange={changeEndMeasure}
        />
        <SlotStepper
          label="end beat"
          content={content}
          position={end}
          onChange={(position) => onChange({ start, end: position })}
        />
      </View>
    </>
  );
}

interface SlotStepperProps {
  label: string;
  content: ChartContent;
  position: SlotPosition;
  onChange: (position: SlotPosition) => void;
}

function SlotStepper({ label, content, position, onChange }: SlotStepperProps): ReactElement {
  const grid = getMeasureGrid(content, getMeasureAt(content, position.measureIndex));
  return (
    <LabelledStepper
      label={label}
      value={position.slot}
      min={0}
      max={grid.slots.length - 1}
      formatValue={(slot) => getSlotName(grid, slot)}
      onChange={(slot) => onChange({ ...position, slot })}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
