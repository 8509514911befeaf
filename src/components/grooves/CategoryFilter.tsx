import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/src/components/controls';
import { spacing } from '@/src/theme';

interface CategoryFilterProps {
  categories: readonly string[];
  /** Undefined shows every category. */
  value: string | undefined;
  onChange: (category: string | undefined) => void;
}

export function CategoryFilter({ categories, value, onChange }: CategoryFilterProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Category"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {[undefined, ...categories].map((category) => (
        <Chip
          key={category ?? 'All'}
          label={category ?? 'All'}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
