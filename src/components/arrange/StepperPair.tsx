import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section, Stepper } from '@/src/components/controls';
import { spacing } from '@/src/theme';

export type StepperProps = ComponentProps<typeof Stepper>;

interface StepperPairProps {
  start: StepperProps;
  end: StepperProps;
}

/** The steppers for the two ends of a range, side by side under their labels. */
export function StepperPair({ start, end }: StepperPairProps): ReactElement {
  return (
    <View style={styles.row}>
      {[start, end].map((stepperProps) => (
        <View key={stepperProps.label} style={styles.column}>
          <Section label={stepperProps.label}>
            <Stepper {...stepperProps} />
          </Section>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  column: { flex: 1 },
});
