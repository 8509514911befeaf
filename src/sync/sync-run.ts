import type { CreateId } from '@/src/chart/model';
import type { Clock } from '@/src/storage/clock';
import type { RecordStore } from '@/src/storage/record-store';

import type { AccountStore } from './account-store';
import type { SessionClient } from './session-client';

/** The dependencies of one pull and push. Once `client` is closed, no response is applied. */
export interface SyncRun {
  client: SessionClient;
  records: RecordStore;
  store: AccountStore;
  clock: Clock;
  createId: CreateId;
}
