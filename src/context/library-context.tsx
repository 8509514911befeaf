import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/src/hooks/useRequiredContext';
import { createChartRepository, type ChartRepository } from '@/src/storage/chart-repository';
import { systemClock } from '@/src/storage/clock';
import type { LibraryState } from '@/src/storage/library-state';

import { useServices } from './services-context';

const RepositoryContext = createContext<ChartRepository | null>(null);

export function LibraryProvider({ children }: PropsWithChildren): ReactElement {
  const { fileStore, createId } = useServices();
  const [repository] = useState(() =>
    createChartRepository({ fileStore, clock: systemClock, createId }),
  );

  useEffect(() => {
    void repository.records.loadIndex();
    // Android stops timers in the background, so a scheduled save would never run.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') return;
      repository.flush();
      repository.records.saveIndex();
    });
    return () => {
      subscription.remove();
      repository.flush();
    };
  }, [repository]);

  return <RepositoryContext value={repository}>{children}</RepositoryContext>;
}

export function useRepository(): ChartRepository {
  return useRequiredContext(RepositoryContext, 'LibraryProvider');
}

export function useLibrary<Selection>(selector: (state: LibraryState) => Selection): Selection {
  return useStore(useRepository().records.libraryStore, selector);
}
