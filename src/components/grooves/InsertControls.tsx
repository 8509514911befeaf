import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, SegmentedControl } from '@/src/components/controls';
import { useEditor } from '@/src/context/editor-context';
import { colors, sizes, spacing } from '@/src/theme';

import { COLLECTION_NAMES } from './collections';
import type { InsertOptions } from './insert-options';
import { LengthPicker } from './LengthPicker';

const TABS = COLLECTION_NAMES.map((name) => ({ value: name, label: name }));

interface InsertControlsProps {
  options: InsertOptions;
  onChange: (changes: Partial<InsertOptions>) => void;
}

/** The tabs, and under them the length or the target of a fill. */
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
        <View style={styles.fillTarget}>
          <AppText variant="description" color="textSecondary">
            A fill replaces the end of measure&nbsp;{measureNumber}.
          </AppText>
        </View>
      ) : (
        <LengthPicker
          measureCount={options.measureCount}
          onChange={(measureCount) => onChange({ measureCount })}
        />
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
  fillTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
