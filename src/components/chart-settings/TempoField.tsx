import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_BPM, MIN_BPM } from '@/src/chart/model';
import { Stepper } from '@/src/components/controls';
import { TapTempoButton } from '@/src/components/tempo/TapTempoButton';
import { TempoDial } from '@/src/components/tempo/TempoDial';
import { colors, radii, spacing } from '@/src/theme';

interface TempoFieldProps {
  bpm: number;
  onChange: (bpm: number) => void;
}

export function TempoField({ bpm, onChange }: TempoFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <TempoDial bpm={bpm} onChange={onChange} />
      <Stepper label="tempo" value={bpm} min={MIN_BPM} max={MAX_BPM} onChange={onChange} />
      <TapTempoButton onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
