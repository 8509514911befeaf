import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section, Stepper } from '@/src/components/controls';

/** A stepper under its label. It shares the width of a row equally with its siblings. */
export function LabelledStepper(props: ComponentProps<typeof Stepper>): ReactElement {
  return (
    <View style={styles.column}>
      <Section label={props.label}>
        <Stepper {...props} />
      </Section>
    </View>
  );
}

interface MeasureStepperProps {
  label: string;
  measureIndex: number;
  measureCount: number;
  onChange: (measureIndex: number) => void;
}

export function MeasureStepper({
  label,
  measureIndex,
  measureCount,
  onChange,
}: MeasureStepperProps): ReactElement {
  return (
    <LabelledStepper
      label={label}
      value={measureIndex}
      min={0}
      max={measureCount - 1}
      formatValue={(index) => String(index + 1)}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
