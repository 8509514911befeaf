import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/src/chart/text';
import { AppText, SegmentedControl } from '@/src/components/controls';
import { maxFontScales, sizes, spacing } from '@/src/theme';

const SEGMENTS = [1, 2, 4, 8, 16].map((measureCount) => ({
  value: measureCount,
  label: String(measureCount),
  accessibilityLabel: formatCount(measureCount, 'measure'),
}));

interface LengthPickerProps {
  measureCount: number;
  onChange: (measureCount: number) => void;
}

export function LengthPicker({ measureCount, onChange }: LengthPickerProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={maxFontScales.bar}>
        Measures
      </AppText>
      <SegmentedControl
        label="Length"
        segments={SEGMENTS}
        value={measureCount}
        onChange={onChange}
        style={styles.segments}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  segments: { flex: 1, minWidth: SEGMENTS.length * sizes.touchTarget },
});
