import type { ReactElement } from 'react';

import {
  DEFAULT_SWING_PERCENT,
  MAX_SWING_PERCENT,
  type Swing,
  type TimeSig,
} from '@/src/chart/model';
import { TIME_SIGS } from '@/src/chart/time-signatures';
import { Card, Row, SegmentedControl, Stepper, type Segment } from '@/src/components/controls';

interface SwingFieldProps {
  timeSig: TimeSig;
  swing: Swing | null;
  onChange: (swing: Swing | null) => void;
}

export function SwingField({ timeSig, swing, onChange }: SwingFieldProps): ReactElement {
  const segments: Segment<Swing['subdivision'] | null>[] = [
    { value: null, label: 'Straight' },
    {
      value: 8,
      label: 'Eighths',
      disabledReason:
        TIME_SIGS[timeSig].beatUnit === 8 ? `Only sixteenths swing in ${timeSig}.` : undefined,
    },
    { value: 16, label: 'Sixteenths' },
  ];

  return (
    <>
      <SegmentedControl
        label="Swing"
        textVariant="chip"
        segments={segments}
        value={swing?.subdivision ?? null}
        onChange={(subdivision) =>
          onChange(subdivision && { subdivision, percent: swing?.percent ?? DEFAULT_SWING_PERCENT })
        }
      />
      {swing && (
        <Card>
          <Row
            label="Amount"
            description={`${DEFAULT_SWING_PERCENT}% is a triplet feel`}
            trailing={
              <Stepper
                label="swing"
                value={swing.percent}
                min={0}
                max={MAX_SWING_PERCENT}
                formatValue={(percent) => `${percent}%`}
                onChange={(percent) => onChange({ ...swing, percent })}
              />
            }
          />
        </Card>
      )}
    </>
  );
}
