import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '@/src/components/controls';
import { spacing } from '@/src/theme';

interface ExcerptPagerProps {
  index: number;
  count: number;
  onChange: (index: number) => void;
}

export function ExcerptPager({ index, count, onChange }: ExcerptPagerProps): ReactElement {
  return (
    <View style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        label="Previous difference"
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <AppText variant="label" color="textSecondary" aria-live="polite">
        Difference {index + 1} of {count}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label="Next difference"
        isDisabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.md,
  },
});
