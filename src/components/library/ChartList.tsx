import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { UnreadableChart } from '@/src/storage/chart-record';
import type { ChartSummary } from '@/src/storage/chart-summary';
import { spacing } from '@/src/theme';

import { ChartCard } from './ChartCard';
import { UnreadableCard } from './UnreadableCard';

const MIN_COLUMN_WIDTH = 360;
const CARD_GAP = 10;

export type LibraryItem = ChartSummary | UnreadableChart;

interface ChartListProps {
  items: readonly LibraryItem[];
  onOpen: (summary: ChartSummary) => void;
  onShowActions: (summary: ChartSummary) => void;
  onRetry: (chartId: string) => void;
}

export function ChartList({ items, onOpen, onShowActions, onRetry }: ChartListProps): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <FlashList
      data={items}
      numColumns={Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH))}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          {'cause' in item ? (
            <UnreadableCard chart={item} onRetry={onRetry} />
          ) : (
            <ChartCard summary={item} onOpen={onOpen} onShowActions={onShowActions} />
          )}
        </View>
      )}
      // Otherwise a chart that moves to the top would be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - CARD_GAP / 2, paddingBottom: spacing.sm },
  cell: { flexGrow: 1, padding: CARD_GAP / 2 },
});
