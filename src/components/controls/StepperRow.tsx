import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Row';
import { Stepper } from './Stepper';

interface StepperRowProps
  extends ComponentProps<typeof Stepper>, Pick<ComponentProps<typeof Row>, 'icon' | 'description'> {
  title: string;
}

export function StepperRow({
  title,
  icon,
  description,
  ...stepperProps
}: StepperRowProps): ReactElement {
  return (
    <Row
      label={title}
      icon={icon}
      description={description}
      trailing={
        <View style={styles.stepper}>
          <Stepper {...stepperProps} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  // Equal widths keep the buttons in one column, and under the finger as a value gains a digit.
  stepper: { minWidth: 132 },
});
