import type { ReactElement } from 'react';

import type { MeasureRange } from '@/src/chart/measure-range';

import { StepperPair } from './StepperPair';

interface RangeSteppersProps {
  range: MeasureRange;
  measureCount: number;
  onChange: (range: MeasureRange) => void;
}

/** Steps either end of a range of measures. An end that passes the other moves both. */
export function RangeSteppers({ range, measureCount, onChange }: RangeSteppersProps): ReactElement {
  const { startIndex, endIndex } = range;
  const sharedProps = { min: 0, max: measureCount - 1, formatValue: formatMeasureNumber };

  return (
    <StepperPair
      start={{
        ...sharedProps,
        label: 'first measure',
        value: startIndex,
        onChange: (index) => onChange({ startIndex: index, endIndex: Math.max(index, endIndex) }),
      }}
      end={{
        ...sharedProps,
        label: 'last measure',
        value: endIndex,
        onChange: (index) => onChange({ startIndex: Math.min(index, startIndex), endIndex: index }),
      }}
    />
  );
}

function formatMeasureNumber(measureIndex: number): string {
  return String(measureIndex + 1);
}
