import type { ReactElement } from 'react';

import {
  getRangeSpan,
  getSpanRange,
  type SlotPosition,
  type SlotSpan,
} from '@/src/chart/hairpin-spans';
import type { MeasureRange } from '@/src/chart/measure-range';
import { getMeasureAt } from '@/src/chart/measures';
import type { ChartContent } from '@/src/chart/model';
import { getMeasureGrid } from '@/src/chart/slot-grid';
import { getSlotName } from '@/src/components/editor/grid/slot-names';

import { RangeSteppers } from './RangeSteppers';
import { StepperPair, type StepperProps } from './StepperPair';

interface SpanPickerProps {
  content: ChartContent;
  span: SlotSpan;
  onChange: (span: SlotSpan) => void;
}

/** Chooses the first and last measure of a span, and narrows each to a slot. */
export function SpanPicker({ content, span, onChange }: SpanPickerProps): ReactElement {
  /** An end keeps its slot while it stays in its measure. */
  function changeRange(range: MeasureRange): void {
    const rangeSpan = getRangeSpan(content, range);
    const getPosition = (side: keyof SlotSpan): SlotPosition =>
      span[side].measureIndex === rangeSpan[side].measureIndex ? span[side] : rangeSpan[side];
    onChange({ start: getPosition('start'), end: getPosition('end') });
  }

  function getSlotStepperProps(side: keyof SlotSpan): StepperProps {
    const { measureIndex, slot } = span[side];
    const grid = getMeasureGrid(content, getMeasureAt(content, measureIndex));
    return {
      label: `${side} beat`,
      value: slot,
      min: 0,
      max: grid.slots.length - 1,
      formatValue: (value) => getSlotName(grid, value),
      onChange: (value) => onChange({ ...span, [side]: { measureIndex, slot: value } }),
    };
  }

  return (
    <>
      <RangeSteppers
        range={getSpanRange(span)}
        measureCount={content.measureOrder.length}
        onChange={changeRange}
      />
      <StepperPair start={getSlotStepperProps('start')} end={getSlotStepperProps('end')} />
    </>
  );
}
