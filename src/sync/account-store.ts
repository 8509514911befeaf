import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { FORMAT_VERSION } from '@/src/chart/model';
import { openAtomicFile } from '@/src/storage/atomic-file';
import type { FileStore } from '@/src/storage/file-store';

/** Beside the charts and not in the secret store, which can outlive them after a reinstall. */
export const ACCOUNT_PATH = 'account.json';

const savedStateSchema = z.object({
  /** The app's format version when `cursor` was saved. */
  formatVersion: z.int(),
  /** Stays set while the session is expired. */
  account: z.object({ userId: z.string(), email: z.string() }).nullable(),
  cursor: z.int().nullable(),
  lastSyncAt: z.iso.datetime().nullable(),
  /** The server epoch that the versions of each account's charts refer to. */
  epochByUserId: z.record(z.string(), z.string()),
  /** True until the user has decided whether to upload the local charts. */
  hasUploadOffer: z.boolean(),
  /** Charts in the backup that this app cannot read and has no copy of. */
  unreadableCharts: z.array(
    z.object({ id: z.string(), cause: z.enum(['invalid', 'newerFormat']) }),
  ),
});

type SavedState = z.infer<typeof savedStateSchema>;

export type SyncFailure = 'offline' | 'server' | 'storage';

export interface AccountState extends SavedState {
  /** The user must sign in again; charts stay pending until then. */
  isSessionExpired: boolean;
  isSyncing: boolean;
  /** Why the last run failed. */
  syncFailure: SyncFailure | null;
  /** Set from an account's deletion until the user has decided about its local copies. */
  deletedUserId: string | null;
  /** Charts that were deleted here and returned because they were edited elsewhere. */
  restoredCharts: readonly { id: string; title: string }[];
}

export interface AccountStore extends StoreApi<AccountState> {
  /** Saves `changes`, then applies them. Throws a StorageError when the save fails. */
  commitState(changes: Partial<AccountState>): void;
  /** Applies `changes` even when the save fails. */
  saveState(changes: Partial<AccountState>): void;
}

export const SIGNED_OUT_STATE = {
  account: null,
  cursor: null,
  lastSyncAt: null,
  hasUploadOffer: false,
  unreadableCharts: [],
  isSessionExpired: false,
  isSyncing: false,
  syncFailure: null,
  deletedUserId: null,
} satisfies Partial<AccountState>;

/** Nobody is signed in unless `isBackupAvailable`, even when another build saved an account. */
export function createAccountStore(fileStore: FileStore, isBackupAvailable: boolean): AccountStore {
  const file = openAtomicFile(fileStore, ACCOUNT_PATH);

  /** A missing or invalid file means that nobody is signed in. */
  function readSavedState(): SavedState | null {
    const [, state] = attempt(() => {
      file.recover();
      return savedStateSchema.parse(JSON.parse(fileStore.readFile(ACCOUNT_PATH) ?? 'null'));
    });
    if (!state || state.formatVersion === FORMAT_VERSION) return state;
    // Charts that the other app version could not read must be pulled again.
    return { ...state, formatVersion: FORMAT_VERSION, cursor: null, unreadableCharts: [] };
  }

  const store = createStore<AccountState>(() => ({
    ...SIGNED_OUT_STATE,
    formatVersion: FORMAT_VERSION,
    epochByUserId: {},
    restoredCharts: [],
    ...(isBackupAvailable ? readSavedState() : null),
  }));

  function writeState(changes: Partial<AccountState>): void {
    file.write(JSON.stringify(savedStateSchema.parse({ ...store.getState(), ...changes })));
  }

  return {
    ...store,
    commitState(changes) {
      writeState(changes);
      store.setState(changes);
    },
    saveState(changes) {
      attempt(() => writeState(changes));
      store.setState(changes);
    },
  };
}
