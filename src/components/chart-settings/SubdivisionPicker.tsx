import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Subdivision, TimeSig } from '@/src/chart/model';
import { isSubdivisionValid, SUBDIVISIONS } from '@/src/chart/subdivisions';
import { SegmentedControl } from '@/src/components/controls';

interface SubdivisionPickerProps {
  timeSig: TimeSig;
  value: Subdivision | undefined;
  onChange: (subdivision: Subdivision) => void;
  style?: StyleProp<ViewStyle>;
}

export function SubdivisionPicker({
  timeSig,
  ...controlProps
}: SubdivisionPickerProps): ReactElement {
  const segments = SUBDIVISIONS.map((subdivision) => ({
    value: subdivision,
    label: `1/${subdivision}`,
    disabledReason: isSubdivisionValid(timeSig, subdivision)
      ? undefined
      : `A ${timeSig} measure does not divide evenly into 1/${subdivision} notes.`,
  }));
  return <SegmentedControl label="Subdivision" segments={segments} {...controlProps} />;
}
