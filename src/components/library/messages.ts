import type { SyncError, UnreadableChart } from '@/src/storage/chart-record';

export const UNREADABLE_MESSAGES: Record<UnreadableChart['cause'], string> = {
  invalid: 'Its file is damaged. Flamacue has left it as it is.',
  newerFormat: 'A newer version of Flamacue saved it. Update the app to open it.',
  readFailed: 'Its file could not be read. Try again in a moment.',
};

export const SYNC_ERROR_MESSAGES: Record<SyncError, string> = {
  refused: 'The backup did not accept this chart. It is safe on this device.',
  overLimit: 'Your backup has no room for this chart. It is safe on this device.',
  invalid: 'The backup of this chart is damaged. This copy is safe.',
  newerFormat: 'A newer version of Flamacue changed this chart. Update the app to sync it.',
};
