import { isEqual } from 'es-toolkit';

import type { RemoteChart } from '@/src/api/remote-chart';
import type { CreateId } from '@/src/chart/model';
import { reassignRecord, type ChartRecord } from '@/src/storage/chart-record';
import type { ChartSummary } from '@/src/storage/chart-summary';
import type { RecordStore } from '@/src/storage/record-store';

export interface CopyOptions {
  records: RecordStore;
  createId: CreateId;
}

/** Includes tombstones. */
export function listOwnedSummaries(records: RecordStore, userId: string): ChartSummary[] {
  return records.listSummaries().filter((summary) => summary.ownerId === userId);
}

/** Lists the charts that have no owner or an owner other than `userId`. */
export function listLocalSummaries(records: RecordStore, userId: string): ChartSummary[] {
  return records
    .listSummaries()
    .filter((summary) => summary.ownerId !== userId && !summary.deletedAt);
}

/**
 * Writes `record` under a new id, so that the caller can then replace the original. Throws a
 * StorageError, and leaves no copy, when the write fails.
 */
export function commitCopy(
  { records, createId }: CopyOptions,
  record: ChartRecord,
  ownerId: string | null,
): void {
  const copy = reassignRecord(record, createId(), ownerId);
  records.putRecord(copy);
  try {
    records.commit();
  } catch (error) {
    records.removeRecord(copy.id);
    records.flush();
    throw error;
  }
}

/** Makes chart `id` a pending chart of `userId`. Throws a StorageError when a copy fails. */
export function assignOwner(options: CopyOptions, id: string, userId: string): void {
  const { records } = options;
  const record = records.getRecord(id);
  if (!record || record.deletedAt || record.ownerId === userId) return;
  if (record.ownerId === null) {
    records.putRecord(reassignRecord(record, id, userId));
  } else {
    // The id stays with the previous owner's backup, which returns when that account signs in.
    commitCopy(options, record, userId);
    records.removeRecord(id);
  }
  records.flush();
}

/**
 * Moves a chart of another owner to a new id, because the account's chart `remote` has the same
 * one. That happens after one device backup was restored onto two devices.
 */
export function releaseChartId(
  options: CopyOptions,
  local: ChartRecord,
  remote: RemoteChart,
): void {
  const isSameContent = remote.kind === 'chart' && isEqual(local.content, remote.content);
  if (!local.deletedAt && !isSameContent) commitCopy(options, local, null);
  options.records.removeRecord(local.id);
}
