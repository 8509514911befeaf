import { FlashList } from '@shopify/flash-list';
import { uniq } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, SwitchRow } from '@/src/components/controls';
import type { Pattern } from '@/src/data/pattern';
import { playSelectionHaptic } from '@/src/services/haptics';
import { spacing } from '@/src/theme';

import { CategoryFilter } from './CategoryFilter';
import { describePattern, listPatterns } from './collections';
import type { InsertOptions } from './insert-options';
import { PatternRow } from './PatternRow';
import { usePatternInsertion } from './usePatternInsertion';

/** About one row, since each row engraves a thumbnail. */
const DRAW_DISTANCE = 130;

interface PatternListProps {
  options: InsertOptions;
  onChange: (changes: Partial<InsertOptions>) => void;
  onInserted: () => void;
  /** Scrolls with the list, above its filter. */
  controls?: ReactNode;
}

export function PatternList({
  options,
  onChange,
  onInserted,
  controls,
}: PatternListProps): ReactElement {
  const { collectionName, categories } = options;
  const { timeSig, getDisabledReason, applyPattern } = usePatternInsertion(options);
  const category = categories[collectionName];
  const patterns = listPatterns(collectionName, timeSig);

  function handleInsert(pattern: Pattern): void {
    playSelectionHaptic();
    applyPattern(pattern);
    onInserted();
  }

  const header = (
    <>
      {controls}
      <View style={styles.header}>
        <CategoryFilter
          categories={uniq(patterns.map((pattern) => pattern.category))}
          value={category}
          onChange={(value) => onChange({ categories: { ...categories, [collectionName]: value } })}
        />
        {collectionName === 'Rudiments' && (
          <View style={styles.option}>
            <Card>
              <SwitchRow
                label="Add the rudiment’s name"
                isOn={options.isRudimentTitled}
                onChange={(isRudimentTitled) => onChange({ isRudimentTitled })}
              />
            </Card>
          </View>
        )}
      </View>
    </>
  );

  return (
    <FlashList
      testID="pattern-list"
      data={category ? patterns.filter((pattern) => pattern.category === category) : patterns}
      keyExtractor={(pattern) => pattern.name}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      renderItem={({ item: pattern }) => (
        <PatternRow
          pattern={pattern}
          description={describePattern(collectionName, pattern)}
          isPreviewLooped={collectionName !== 'Fills'}
          disabledReason={getDisabledReason(pattern)}
          onInsert={handleInsert}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  option: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.sm, paddingVertical: spacing.sm },
});
