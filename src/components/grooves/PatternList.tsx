import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, SwitchRow } from '@/src/components/controls';
import type { Pattern } from '@/src/data/pattern';
import { playSelectionHaptic } from '@/src/services/haptics';
import { spacing } from '@/src/theme';

import { describePattern, listPatterns } from './collections';
import type { InsertOptions } from './insert-options';
import { PatternRow } from './PatternRow';
import { usePatternInsertion } from './usePatternInsertion';

interface PatternListProps {
  options: InsertOptions;
  onChange: (changes: Partial<InsertOptions>) => void;
  onInserted: () => void;
}

export function PatternList({ options, onChange, onInserted }: PatternListProps): ReactElement {
  const { collectionName } = options;
  const { timeSig, getDisabledReason, applyPattern } = usePatternInsertion(options);

  function handleInsert(pattern: Pattern): void {
    playSelectionHaptic();
    applyPattern(pattern);
    onInserted();
  }

  const titleSwitch = (
    <View style={styles.titleSwitch}>
      <Card>
        <SwitchRow
          label="Write its name above it"
          isOn={options.isRudimentTitled}
          onChange={(isRudimentTitled) => onChange({ isRudimentTitled })}
        />
      </Card>
    </View>
  );

  return (
    <FlashList
      testID="pattern-list"
      data={listPatterns(collectionName, timeSig)}
      keyExtractor={(pattern) => pattern.name}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={collectionName === 'Rudiments' ? titleSwitch : null}
      contentContainerStyle={styles.content}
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
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleSwitch: { marginBottom: spacing.sm },
});
