import { noop } from 'es-toolkit';

import { ApiError } from '@/src/api/api-error';
import type { Session } from '@/src/api/generated/types.gen';
import type { SecretStore } from '@/src/services/secret-store';
import type { RecordStore } from '@/src/storage/record-store';

import { SIGNED_OUT_STATE, type AccountStore } from './account-store';
import { rebaseRecord } from './merge';
import { listLocalSummaries, listOwnedSummaries } from './ownership';
import { createSessionClient, type CreateApi, type SessionClient } from './session-client';
import { deleteSession, readSession, writeSession } from './session-storage';

export interface SessionManager {
  /** Resolves to undefined while the user is signed out or must sign in again. */
  getClient(): Promise<SessionClient | undefined>;
  /** Aborts the requests in flight. The next `getClient` restores the saved session. */
  releaseClient(): void;
  /** Rejects with an ApiError or a StorageError. */
  signIn(googleIdToken: string): Promise<void>;
  /** Works offline. The charts keep their sync state. */
  signOut(): void;
  /** Signs out and sets `deletedUserId`. Rejects, and changes nothing, without a confirmation. */
  deleteAccount(): Promise<void>;
}

interface SessionManagerOptions {
  store: AccountStore;
  records: RecordStore;
  secretStore: SecretStore;
  createApi: CreateApi;
  /** Called when a new session has replaced the previous one and aborted its requests. */
  onStart: () => void;
}

export function createSessionManager(options: SessionManagerOptions): SessionManager {
  const { store, records, secretStore, createApi, onStart } = options;
  let client: SessionClient | undefined;
  let restoration: Promise<void> | undefined;

  async function restoreSession(): Promise<void> {
    const session = await readSession(secretStore);
    const { account } = store.getState();
    // On iOS a session can survive a reinstall, while the account file and the charts do not.
    if (!account) await deleteSession(secretStore);
    else if (session?.userId === account.userId) openClient(session);
    else store.setState({ isSessionExpired: true });
  }

  async function getClient(): Promise<SessionClient | undefined> {
    await (restoration ??= restoreSession());
    return store.getState().isSessionExpired ? undefined : client;
  }

  function openClient(session: Session): void {
    closeClient();
    client = createSessionClient({
      session,
      createApi,
      onExpire: expireSession,
      onRefresh: (refreshed) =>
        refreshed.epoch === session.epoch
          ? writeSession(secretStore, refreshed)
          : startSession(refreshed),
    });
  }

  function closeClient(): void {
    client?.close();
    client = undefined;
  }

  function expireSession(): void {
    store.setState({ isSessionExpired: true });
    void deleteSession(secretStore);
  }

  async function startSession(session: Session): Promise<void> {
    const { userId, email } = session;
    closeClient();
    // If a step below fails, the current account is left without a session.
    store.setState(({ account }) => ({ isSessionExpired: account !== null }));
    applyEpoch(session);
    await writeSession(secretStore, session);

    const { account, hasUploadOffer, lastSyncAt } = store.getState();
    const isRenewal = account?.userId === userId;
    store.commitState({
      ...SIGNED_OUT_STATE,
      account: { userId, email },
      lastSyncAt: isRenewal ? lastSyncAt : null,
      hasUploadOffer: isRenewal ? hasUploadOffer : listLocalSummaries(records, userId).length > 0,
    });
    openClient(session);
    onStart();
  }

  /** A new epoch means that the server's database was restored, which invalidates every version. */
  function applyEpoch({ userId, epoch }: Session): void {
    const { epochByUserId } = store.getState();
    if (epochByUserId[userId] !== epoch) {
      for (const { id } of listOwnedSummaries(records, userId)) {
        const record = records.getRecord(id);
        if (record) records.putRecord(rebaseRecord(record, 0));
        records.commit();
      }
    }
    store.commitState({ cursor: null, epochByUserId: { ...epochByUserId, [userId]: epoch } });
  }

  function endSession(deletedUserId: string | null): void {
    closeClient();
    store.saveState({ ...SIGNED_OUT_STATE, deletedUserId });
    void deleteSession(secretStore);
  }

  return {
    getClient,

    releaseClient() {
      closeClient();
      restoration = undefined;
    },

    async signIn(googleIdToken) {
      await Promise.all([getClient(), records.loadIndex()]);
      await startSession(await createApi(() => undefined).signIn(googleIdToken));
    },

    signOut() {
      // Revocation is best effort: a token that it misses expires on the server.
      if (client) createApi(client.getToken).signOut(client.getToken()).catch(noop);
      endSession(null);
    },

    async deleteAccount() {
      const [activeClient] = await Promise.all([getClient(), records.loadIndex()]);
      if (!activeClient) throw new ApiError('unauthorized', 'There is no active session');
      await activeClient.send((api, signal) => api.deleteAccount(signal));
      if (activeClient.isClosed()) return;

      endSession(activeClient.userId);
      for (const { id, deletedAt } of listOwnedSummaries(records, activeClient.userId)) {
        if (deletedAt) records.removeRecord(id);
      }
      records.flush();
    },
  };
}
