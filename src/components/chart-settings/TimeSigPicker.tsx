import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { TimeSig } from '@/src/chart/model';
import { ADDITIONAL_TIME_SIGS, COMMON_TIME_SIGS } from '@/src/chart/time-signatures';
import { AppText, SegmentedControl, type Segment } from '@/src/components/controls';
import { colors, maxFontScales, opacities, radii, sizes } from '@/src/theme';

interface TimeSigPickerProps {
  value: TimeSig | undefined;
  onChange: (timeSig: TimeSig) => void;
}

function createSegments(timeSigs: readonly TimeSig[]): Segment<TimeSig>[] {
  return timeSigs.map((timeSig) => ({ value: timeSig, label: timeSig }));
}

export function TimeSigPicker({ value, onChange }: TimeSigPickerProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(
    value !== undefined && ADDITIONAL_TIME_SIGS.includes(value),
  );

  return (
    <View style={styles.picker}>
      <View style={styles.commonRow}>
        <SegmentedControl
          label="Time signature"
          segments={createSegments(COMMON_TIME_SIGS)}
          value={value}
          onChange={onChange}
          style={styles.common}
        />
        {!isExpanded && (
          <Pressable
            role="button"
            aria-label="More time signatures"
            onPress={() => setIsExpanded(true)}
            style={({ pressed }) => [styles.more, pressed && styles.pressed]}
          >
            <AppText variant="chip" color="accent" maxFontSizeMultiplier={maxFontScales.bar}>
              More
            </AppText>
          </Pressable>
        )}
      </View>
      {isExpanded && (
        <SegmentedControl
          label="More time signatures"
          segments={createSegments(ADDITIONAL_TIME_SIGS)}
          value={value}
          onChange={onChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { borderRadius: radii.chip, backgroundColor: colors.control },
  commonRow: { flexDirection: 'row' },
  common: { flex: 1 },
  more: { width: 54, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: opacities.pressed },
});
