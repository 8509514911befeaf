import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Chip } from '@/src/components/controls';
import { spacing } from '@/src/theme';

/** The selected chip starts at most this far from the left edge when the filter appears. */
const MAX_SELECTED_CHIP_X = 160;

interface CategoryFilterProps {
  categories: readonly string[];
  /** Undefined shows every category. */
  value: string | undefined;
  onChange: (category: string | undefined) => void;
}

export function CategoryFilter({ categories, value, onChange }: CategoryFilterProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);

  function revealChip(category: string | undefined, { nativeEvent }: LayoutChangeEvent): void {
    const x = nativeEvent.layout.x - MAX_SELECTED_CHIP_X;
    if (category === value && x > 0) scrollRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label="Category"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {[undefined, ...categories].map((category) => (
        <View key={category ?? 'All'} onLayout={(event) => revealChip(category, event)}>
          <Chip
            label={category ?? 'All'}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
