import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';

import {
  createRangeOfLength,
  getChartRange,
  isInRange,
  type MeasureRange,
} from '@/src/chart/measure-range';
import type { ChartContent } from '@/src/chart/model';
import { listSections } from '@/src/chart/sections';
import { formatCount } from '@/src/chart/text';
import { SegmentedControl, type Segment } from '@/src/components/controls';

const PHRASE_LENGTHS = [2, 4, 8];

interface RangePresetsProps {
  content: ChartContent;
  range: MeasureRange;
  onChange: (range: MeasureRange) => void;
}

/** Selects a phrase from the start of `range`, the section around that start, or the chart. */
export function RangePresets({ content, range, onChange }: RangePresetsProps): ReactElement {
  const segments = listPresets(content, range.startIndex);
  return (
    <SegmentedControl
      label="Length of the selection"
      textVariant="chip"
      segments={segments}
      value={segments.findLast(({ value }) => isEqual(value, range))?.value}
      onChange={onChange}
    />
  );
}

function listPresets(content: ChartContent, startIndex: number): Segment<MeasureRange>[] {
  const measureCount = content.measureOrder.length;
  const phrases = PHRASE_LENGTHS.map((length) => ({
    value: createRangeOfLength(startIndex, length),
    label: String(length),
    accessibilityLabel: formatCount(length, 'measure'),
    disabledReason:
      startIndex + length > measureCount ? `The chart ends at measure ${measureCount}.` : undefined,
  }));
  const sections = listSections(content)
    .filter(({ name, range }) => name !== undefined && isInRange(range, startIndex))
    .map(({ range }) => ({ value: range, label: 'Section' }));
  return [...phrases, ...sections, { value: getChartRange(content), label: 'All' }];
}
