import { ApiError } from '@/src/api/api-error';
import { StorageError } from '@/src/storage/storage-error';
import type { SyncFailure } from '@/src/sync/account-store';

export const STORAGE_FAILURE_MESSAGE =
  'Flamacue could not save to this device. Free some space and try again.';

export const SYNC_FAILURE_MESSAGES: Record<SyncFailure | 'sessionExpired', string> = {
  sessionExpired: 'Sign in again to keep backing up. Your charts are safe on this device.',
  offline: 'No connection. Changes are saved here and will sync when you’re back online.',
  server: 'The backup is having trouble. Changes are saved here and will sync later.',
  storage: STORAGE_FAILURE_MESSAGE,
};

export function describeSignInFailure(error: unknown): string {
  if (error instanceof StorageError) return STORAGE_FAILURE_MESSAGE;
  if (!(error instanceof ApiError) || error.kind === 'network') {
    return 'Sign-in didn’t finish. Check your connection and try again.';
  }
  return error.kind === 'unauthorized'
    ? 'Your Google account could not be verified. Try again, or choose another account.'
    : 'The backup is having trouble. Try again in a few minutes.';
}

/** A failed request may still have deleted the account, so no message claims that it did not. */
export function describeDeletionFailure(error: unknown): string {
  return `The deletion could not be confirmed. Nothing has changed on this device. ${getDeletionAdvice(error)}`;
}

function getDeletionAdvice(error: unknown): string {
  const kind = error instanceof ApiError ? error.kind : undefined;
  if (kind === 'unauthorized') return 'Sign in and try again.';
  return kind === 'network'
    ? 'Check your connection and try again.'
    : 'Try again in a few minutes.';
}
