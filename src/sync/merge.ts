import { isEqual } from 'es-toolkit';

import type { RemoteChart } from '@/src/api/remote-chart';
import { createChartRecord, type ChartRecord } from '@/src/storage/chart-record';

/**
 * Combines a local record with a server version that the device has not seen. Returns the new
 * record, or undefined when the device keeps none.
 */
export function mergeRemoteChart(
  local: ChartRecord | undefined,
  remote: RemoteChart,
  userId: string,
): ChartRecord | undefined {
  if (remote.kind === 'chart') return mergeContent(local, remote, userId);
  if (!local || local.deletedAt) return undefined;
  if (remote.kind === 'unreadable') return { ...local, syncError: remote.reason };
  if (local.syncState === 'synced') return undefined;
  return markConflict(local, {
    version: remote.version,
    updatedAt: remote.deletedAt,
    content: null,
  });
}

/** Applies the server's confirmation of `sent` to `current`, which the user may have changed since. */
export function mergeStoredWrite(
  current: ChartRecord,
  sent: ChartRecord,
  version: number,
): ChartRecord | undefined {
  if (sent.deletedAt) return undefined;
  const syncState = isSameChange(current, sent) ? 'synced' : 'pending';
  return { ...rebaseRecord(current, version), syncState };
}

/** False when the user edited or deleted the chart while `sent` was in flight. */
export function isSameChange(current: ChartRecord, sent: ChartRecord): boolean {
  if (current.deletedAt !== sent.deletedAt) return false;
  if (current.content === sent.content) return true;
  // An unchanged record keeps its key order, and without a JIT this is far faster than isEqual.
  return JSON.stringify(current.content) === JSON.stringify(sent.content);
}

/** Makes the local content a pending change on top of the server's `version`. */
export function rebaseRecord(record: ChartRecord, version: number): ChartRecord {
  return {
    ...record,
    version,
    syncState: 'pending',
    writeId: null,
    conflict: null,
    syncError: null,
  };
}

function mergeContent(
  local: ChartRecord | undefined,
  remote: Extract<RemoteChart, { kind: 'chart' }>,
  userId: string,
): ChartRecord {
  const { id, version, createdAt, updatedAt, content } = remote;
  const synced: ChartRecord = {
    ...createChartRecord(id, userId, content, createdAt),
    updatedAt,
    version,
    syncState: 'synced',
  };
  if (!local) return synced;
  // Keeping the local object leaves an open Editor and its history untouched.
  if (!local.deletedAt && isEqual(local.content, content)) {
    return { ...synced, content: local.content };
  }
  if (local.writeId === remote.writeId) return rebaseRecord(local, version);
  if (local.syncState === 'synced' || local.deletedAt) return synced;
  return markConflict(local, { version, updatedAt, content });
}

function markConflict(local: ChartRecord, conflict: ChartRecord['conflict']): ChartRecord {
  return { ...local, syncState: 'conflict', conflict, writeId: null, syncError: null };
}
