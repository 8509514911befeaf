import { uniqBy } from 'es-toolkit';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useRepository } from '@/src/context/library-context';
import { useSync } from '@/src/context/sync-context';
import { searchSummaries } from '@/src/storage/chart-summary';

import type { LibraryItem } from './ChartList';

interface LibraryItems {
  isLoading: boolean;
  hasCharts: boolean;
  items: readonly LibraryItem[];
}

export function useLibraryItems(query: string): LibraryItems {
  const { libraryStore } = useRepository().records;
  const unreadableBackups = useSync((state) => state.unreadableCharts);
  const [{ isLoading, summaries, unreadableCharts }, setLibrary] = useState(libraryStore.getState);

  // The Library stays mounted under the Editor, whose autosaves must not render the list.
  useFocusEffect(
    useCallback(() => {
      setLibrary(libraryStore.getState());
      return libraryStore.subscribe((state) => setLibrary(state));
    }, [libraryStore]),
  );

  const unreadableItems = uniqBy([...unreadableCharts, ...unreadableBackups], ({ id }) => id);
  return {
    isLoading,
    hasCharts: summaries.length + unreadableItems.length > 0,
    items:
      query.trim() === '' ? [...summaries, ...unreadableItems] : searchSummaries(summaries, query),
  };
}
