import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '@/src/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useStepping } from './useStepping';

interface StepperProps {
  /** Completes the button labels "Decrease …" and "Increase …". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  formatValue = String,
}: StepperProps): ReactElement {
  const { displayedValue, getPressHandlers } = useStepping({ value, min, max, onChange });

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        iconSize={sizes.smallIcon}
        color="text"
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        {...getPressHandlers(-step)}
      />
      <AppText variant="value" color="accent" aria-live="polite" style={styles.value}>
        {formatValue(displayedValue)}
      </AppText>
      <IconButton
        icon={Plus}
        iconSize={sizes.smallIcon}
        color="text"
        label={`Increase ${label}`}
        isDisabled={value >= max}
        {...getPressHandlers(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.chip,
    backgroundColor: colors.control,
  },
  value: { flexGrow: 1, minWidth: 28, textAlign: 'center' },
});
