import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ConflictSheet } from '@/src/components/account/ConflictSheet';
import { NewChartSheet } from '@/src/components/chart-settings/NewChartSheet';
import { Button, EmptyState, Footer, Screen } from '@/src/components/controls';
import { useSync } from '@/src/context/sync-context';
import { useScreenLayout } from '@/src/hooks/useScreenLayout';
import { playSelectionHaptic } from '@/src/services/haptics';
import { getSyncBadge, type ChartSummary } from '@/src/storage/chart-summary';
import { spacing } from '@/src/theme';

import { ChartActions } from './ChartActions';
import { ChartList } from './ChartList';
import { LibraryEmptyState } from './LibraryEmptyState';
import { LibraryHeader } from './LibraryHeader';
import { LibraryNotices } from './LibraryNotices';
import { LibrarySkeleton } from './LibrarySkeleton';
import { SearchField } from './SearchField';
import { useLibraryItems } from './useLibraryItems';

function openEditor(chartId: string): void {
  Keyboard.dismiss();
  router.navigate(`/chart/${chartId}`);
}

export function LibraryScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const [actionsSummary, setActionsSummary] = useState<ChartSummary | null>(null);
  const [conflictChartId, setConflictChartId] = useState<string | null>(null);
  const { isLoading, hasCharts, items } = useLibraryItems(query);
  const userId = useSync((state) => state.account?.userId);
  const { isLandscape, isTablet } = useScreenLayout();
  const isWide = isLandscape || isTablet;

  function openChart(summary: ChartSummary): void {
    if (getSyncBadge(summary, userId) === 'conflict') setConflictChartId(summary.id);
    else openEditor(summary.id);
  }

  function openNewChart(chartId: string): void {
    setIsCreating(false);
    setQuery('');
    openEditor(chartId);
  }

  function showActions(summary: ChartSummary): void {
    playSelectionHaptic();
    setActionsSummary(summary);
  }

  const searchField = (
    <View style={isWide ? styles.headerSearch : styles.search}>
      <SearchField query={query} onChange={setQuery} />
    </View>
  );
  const newChartButton = (
    <Button
      icon={Plus}
      label="New chart"
      isCompact={isWide && hasCharts}
      onPress={() => setIsCreating(true)}
    />
  );

  function renderBody(): ReactElement {
    if (items.length > 0)
      return (
        <ChartList
          items={items}
          onOpen={openChart}
          onShowActions={showActions}
          onRetry={openEditor}
        />
      );
    if (isLoading) return <LibrarySkeleton />;
    if (!hasCharts) return <LibraryEmptyState>{newChartButton}</LibraryEmptyState>;
    return (
      <EmptyState
        icon={SearchX}
        title="No matching charts"
        message={`No title contains “${query.trim()}”. Try a shorter search.`}
      />
    );
  }

  return (
    <Screen>
      <LibraryHeader>
        {hasCharts && isWide && searchField}
        {hasCharts && isWide && newChartButton}
      </LibraryHeader>
      <LibraryNotices />
      {hasCharts && !isWide && searchField}
      <View style={styles.body}>{renderBody()}</View>
      {hasCharts && !isWide && <Footer>{newChartButton}</Footer>}

      <NewChartSheet
        isOpen={isCreating}
        onClose={() => setIsCreating(false)}
        onCreate={openNewChart}
      />
      <ChartActions
        summary={actionsSummary}
        onOpen={openEditor}
        onClose={() => setActionsSummary(null)}
      />
      <ConflictSheet
        chartId={conflictChartId ?? ''}
        isOpen={conflictChartId !== null}
        onClose={() => setConflictChartId(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  headerSearch: { flex: 1 },
  body: { flex: 1 },
});
