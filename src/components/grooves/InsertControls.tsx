import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/src/chart/text';
import { AppText, Chip, SegmentedControl } from '@/src/components/controls';
import { useEditor } from '@/src/context/editor-context';
import { colors, sizes, spacing } from '@/src/theme';

import { COLLECTION_NAMES } from './collections';
import type { InsertOptions } from './insert-options';

const TABS = COLLECTION_NAMES.map((name) => ({ value: name, label: name }));
const MEASURE_COUNTS = [1, 2, 4, 8, 16];

interface InsertControlsProps {
  options: InsertOptions;
  onChange: (changes: Partial<InsertOptions>) => void;
}

/** The tabs, and under them the length chips or the target of a fill. */
export function InsertControls({ options, onChange }: InsertControlsProps): ReactElement {
  const measureNumber = useEditor((state) => state.selectedMeasureIndex + 1);

  return (
    <View style={styles.controls}>
      <SegmentedControl
        label="Collection"
        segments={TABS}
        value={options.collectionName}
        onChange={(collectionName) => onChange({ collectionName })}
        textVariant="chip"
      />
      {options.collectionName === 'Fills' ? (
        <View style={styles.details}>
          <AppText variant="description" color="textSecondary" style={styles.label}>
            A fill replaces the end of measure {measureNumber}.
          </AppText>
        </View>
      ) : (
        <View role="radiogroup" aria-label="Length" style={styles.details}>
          <AppText
            variant="label"
            color="textSecondary"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}
          >
            Measures
          </AppText>
          {MEASURE_COUNTS.map((measureCount) => (
            <Chip
              key={measureCount}
              label={String(measureCount)}
              accessibilityLabel={formatCount(measureCount, 'measure')}
              isSelected={measureCount === options.measureCount}
              onPress={() => onChange({ measureCount })}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: colors.card,
  },
  details: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flex: 1 },
});
