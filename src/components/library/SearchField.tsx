import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppTextInput, IconButton } from '@/src/components/controls';
import { colors, radii, sizes, spacing } from '@/src/theme';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Search size={sizes.smallIcon} color={colors.textSecondary} />
      <AppTextInput
        role="searchbox"
        aria-label="Search by title"
        placeholder="Search by title"
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        value={query}
        onChangeText={onChange}
      />
      {query !== '' && (
        <IconButton
          icon={CircleX}
          iconSize={sizes.smallIcon}
          color="textSecondary"
          label="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
});
