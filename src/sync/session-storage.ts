import { attemptAsync } from 'es-toolkit';

import type { Session } from '@/src/api/generated/types.gen';
import { zSession } from '@/src/api/generated/zod.gen';
import type { SecretStore } from '@/src/services/secret-store';
import { StorageError } from '@/src/storage/storage-error';

export const SESSION_KEY = 'session';

/** Returns null for a missing or unreadable session; signing in again replaces it. */
export async function readSession(secretStore: SecretStore): Promise<Session | null> {
  const [, session] = await attemptAsync(async () =>
    zSession.parse(JSON.parse((await secretStore.getItem(SESSION_KEY)) ?? 'null')),
  );
  return session;
}

/** Rejects with a StorageError. */
export async function writeSession(secretStore: SecretStore, session: Session): Promise<void> {
  try {
    await secretStore.setItem(SESSION_KEY, JSON.stringify(session));
  } catch (cause) {
    throw new StorageError('writeFailed', SESSION_KEY, { cause });
  }
}

/** Never rejects: a session without an account is ignored, and deleted at the next launch. */
export async function deleteSession(secretStore: SecretStore): Promise<void> {
  await attemptAsync(() => secretStore.deleteItem(SESSION_KEY));
}
