import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/src/theme';

interface SlotsPreviewProps {
  /** One character per slot, where `x` is a note: `'x-x-'`. */
  slots: string;
}

/** One beat of miniature pads. */
export function SlotsPreview({ slots }: SlotsPreviewProps): ReactElement {
  return (
    <View style={styles.row}>
      {Array.from(slots, (symbol, slot) => (
        <View key={slot} style={[styles.pad, symbol === 'x' && styles.filled]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
  pad: { width: 9, height: 16, borderRadius: 2, backgroundColor: colors.track },
  filled: { backgroundColor: colors.padNormal },
});
