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
import { systemClock } from '@/src/storage/clock';
import type { AccountState } from '@/src/sync/account-store';
import { createSyncService, type SyncService } from '@/src/sync/sync-service';

import { useRepository } from './library-context';
import { useServices } from './services-context';

const SyncContext = createContext<SyncService | null>(null);

export function SyncProvider({ children }: PropsWithChildren): ReactElement {
  const { fileStore, secretStore, network, backup, createId } = useServices();
  const repository = useRepository();
  const [service] = useState(() =>
    createSyncService({ repository, fileStore, secretStore, backup, createId, clock: systemClock }),
  );

  useEffect(() => {
    if (!backup) return undefined;
    const stopService = service.start();
    const unsubscribeFromNetwork = network.subscribeToReconnection(service.notifyReconnection);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void service.requestSync();
      if (appState === 'background') service.flushScheduledSync();
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      stopService();
    };
  }, [service, network, backup]);

  return <SyncContext value={service}>{children}</SyncContext>;
}

export function useSyncService(): SyncService {
  return useRequiredContext(SyncContext, 'SyncProvider');
}

export function useSync<Selection>(selector: (state: AccountState) => Selection): Selection {
  return useStore(useSyncService().store, selector);
}
