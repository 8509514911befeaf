import { clamp } from 'es-toolkit';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/src/services/haptics';
import { colors, radii, sizes } from '@/src/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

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
  function changeBy(delta: number): void {
    playSelectionHaptic();
    onChange(clamp(value + delta, min, max));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        iconSize={sizes.smallIcon}
        color="text"
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => changeBy(-step)}
      />
      <AppText variant="value" color="accent" aria-live="polite" style={styles.value}>
        {formatValue(value)}
      </AppText>
      <IconButton
        icon={Plus}
        iconSize={sizes.smallIcon}
        color="text"
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => changeBy(step)}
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
