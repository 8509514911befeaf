import type { AxiosAdapter } from 'axios';

import { createApiClient } from '@/src/api/api-client';
import { ApiError } from '@/src/api/api-error';
import type { CreateId } from '@/src/chart/model';
import type { SecretStore } from '@/src/services/secret-store';
import { isRefusal } from '@/src/storage/chart-record';
import type { ChartRepository } from '@/src/storage/chart-repository';
import { forEachInTimeSlices, getTimestamp, type Clock } from '@/src/storage/clock';
import type { FileStore } from '@/src/storage/file-store';
import { StorageError } from '@/src/storage/storage-error';

import { createAccountStore, type AccountStore, type SyncFailure } from './account-store';
import { resolveConflict, type ConflictChoice } from './conflicts';
import { assignOwner, listLocalSummaries, listOwnedSummaries } from './ownership';
import { pullCharts } from './pull';
import { pushCharts } from './push';
import { createSessionManager, type SessionManager } from './session-manager';
import { createSyncScheduler } from './sync-scheduler';

const EDIT_DEBOUNCE_MS = 5000;
/** A connection is often not usable at the moment that the system reports it. */
const RECONNECTION_DEBOUNCE_MS = 1000;

export interface SyncService extends Pick<SessionManager, 'signIn' | 'signOut' | 'deleteAccount'> {
  store: AccountStore;
  /** Syncs once, and from then on after edits. Returns a function that aborts and stops syncing. */
  start(): () => void;
  /** Resolves when no run is left. A failure is reported in `syncFailure`, not as a rejection. */
  requestSync(): Promise<void>;
  /** Like `requestSync`, and also retries the charts that the server refused. */
  syncNow(): Promise<void>;
  /** Call it before the app is suspended, which stops the timer of a debounced sync. */
  flushScheduledSync(): void;
  notifyReconnection(): void;
  /** Rejects with a StorageError, and keeps the offer open, when a copy cannot be saved. */
  answerUploadOffer(isAccepted: boolean): Promise<void>;
  /** Decides about the charts of `deletedUserId`. Charts that were never uploaded always stay. */
  answerLocalCopies(shouldKeep: boolean): void;
  /** Throws a StorageError when the copy of another account's chart cannot be saved. */
  backUpChart(id: string): void;
  /** Throws a StorageError when the copy for `both` cannot be saved. */
  resolveConflict(id: string, choice: ConflictChoice): void;
  dismissRestoredChart(id: string): void;
}

interface SyncServiceOptions {
  repository: ChartRepository;
  fileStore: FileStore;
  secretStore: SecretStore;
  clock: Clock;
  createId: CreateId;
  /** Null in a build without backup. */
  backup: { serverUrl: string; httpAdapter?: AxiosAdapter } | null;
}

export function createSyncService(options: SyncServiceOptions): SyncService {
  const { repository, fileStore, secretStore, clock, createId, backup } = options;
  const { records } = repository;
  const store = createAccountStore(fileStore, backup !== null);
  let isStarted = false;
  const scheduler = createSyncScheduler(clock, runSync);
  const { getClient, releaseClient, ...sessionActions } = createSessionManager({
    store,
    records,
    secretStore,
    onStart: scheduler.runNow,
    createApi(getToken) {
      if (!backup) throw new Error('Backup is not configured in this build');
      return createApiClient({ baseUrl: backup.serverUrl, adapter: backup.httpAdapter, getToken });
    },
  });

  const getUserId = (): string | null => store.getState().account?.userId ?? null;
  repository.setSignedInUserId(getUserId());
  store.subscribe(() => repository.setSignedInUserId(getUserId()));

  async function runSync(): Promise<'finished' | 'failed'> {
    const [client] = await Promise.all([getClient(), records.loadIndex()]);
    if (!isStarted || !client || client.isClosed()) return 'finished';
    const run = { client, records, store, clock, createId };
    store.setState({ isSyncing: true });
    try {
      await pullCharts(run);
      await pushCharts(run);
      if (client.isClosed()) return 'finished';
      store.saveState({ lastSyncAt: getTimestamp(clock), syncFailure: null });
      return 'finished';
    } catch (error) {
      if (client.isClosed() || store.getState().isSessionExpired) return 'finished';
      store.setState({ syncFailure: getSyncFailure(error) });
      return 'failed';
    } finally {
      store.setState({ isSyncing: false });
    }
  }

  return {
    ...sessionActions,
    store,
    requestSync: scheduler.runNow,
    flushScheduledSync: scheduler.flushScheduledRun,
    notifyReconnection: () => scheduler.runAfter(RECONNECTION_DEBOUNCE_MS),

    start() {
      isStarted = true;
      const unsubscribe = repository.subscribeToEdits(() => {
        if (getUserId()) scheduler.runAfter(EDIT_DEBOUNCE_MS);
      });
      void scheduler.runNow();
      return () => {
        isStarted = false;
        unsubscribe();
        scheduler.cancelScheduledRun();
        releaseClient();
      };
    },

    syncNow() {
      for (const { id, syncError } of records.listPendingSummaries()) {
        const refusedRecord = isRefusal(syncError) && records.getRecord(id);
        if (refusedRecord) records.putRecord({ ...refusedRecord, syncError: null });
      }
      return scheduler.runNow();
    },

    async answerUploadOffer(isAccepted) {
      const userId = getUserId();
      if (isAccepted && userId) {
        await records.loadIndex();
        await forEachInTimeSlices(clock, listLocalSummaries(records, userId), ({ id }) =>
          assignOwner({ records, createId }, id, userId),
        );
        void scheduler.runNow();
      }
      store.saveState({ hasUploadOffer: false });
    },

    answerLocalCopies(shouldKeep) {
      const { deletedUserId } = store.getState();
      if (!shouldKeep && deletedUserId) {
        for (const { id, version } of listOwnedSummaries(records, deletedUserId)) {
          if (version > 0) records.removeRecord(id);
        }
        records.flush();
      }
      store.setState({ deletedUserId: null });
    },

    backUpChart(id) {
      const userId = getUserId();
      if (userId) assignOwner({ records, createId }, id, userId);
      void scheduler.runNow();
    },

    resolveConflict(id, choice) {
      resolveConflict({ records, createId }, id, choice);
      void scheduler.runNow();
    },

    dismissRestoredChart(id) {
      const { restoredCharts } = store.getState();
      store.setState({ restoredCharts: restoredCharts.filter((chart) => chart.id !== id) });
    },
  };
}

/** Rethrows an error that is neither an ApiError nor a StorageError. */
function getSyncFailure(error: unknown): SyncFailure {
  if (error instanceof StorageError) return 'storage';
  if (error instanceof ApiError) return error.kind === 'network' ? 'offline' : 'server';
  throw error;
}
