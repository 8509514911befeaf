import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { UnreadableChart } from '@/src/storage/chart-record';
import type { ChartSummary } from '@/src/storage/chart-summary';

import { cardGridStyles, useColumnCount } from './card-grid';
import { ChartCard } from './ChartCard';
import { UnreadableCard } from './UnreadableCard';

export type LibraryItem = ChartSummary | UnreadableChart;

interface ChartListProps {
  items: readonly LibraryItem[];
  onOpen: (summary: ChartSummary) => void;
  onShowActions: (summary: ChartSummary) => void;
  onRetry: (chartId: string) => void;
}

export function ChartList({ items, onOpen, onShowActions, onRetry }: ChartListProps): ReactElement {
  const columnCount = useColumnCount();
  return (
    <FlashList
      data={items}
      numColumns={columnCount}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <View style={cardGridStyles.cell}>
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
      contentContainerStyle={cardGridStyles.content}
    />
  );
}
