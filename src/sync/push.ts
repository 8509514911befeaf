import { pick, range } from 'es-toolkit';

import type { WriteResult } from '@/src/api/api-client';
import { ApiError } from '@/src/api/api-error';
import type { ChartRecord, SyncError } from '@/src/storage/chart-record';

import { isSameChange, mergeStoredWrite } from './merge';
import { applyRemoteChart } from './pull';
import type { SessionClient } from './session-client';
import type { SyncRun } from './sync-run';

/** More than one also keeps a chart whose upload always fails from blocking the others. */
const UPLOAD_CONCURRENCY = 4;

type PushResult = WriteResult | { status: 'refused'; syncError: SyncError };

/** Sends the account's pending edits and deletions. Rejects with an ApiError or a StorageError. */
export async function pushCharts(run: SyncRun): Promise<void> {
  const queue = run.records.listPendingSummaries().filter((summary) => canPush(run, summary));
  const workers = range(UPLOAD_CONCURRENCY).map(async () => {
    for (let summary = queue.shift(); summary; summary = queue.shift()) {
      await pushChart(run, summary.id);
    }
  });
  // The run must not end, even with an error, while a request is in flight.
  await Promise.allSettled(workers);
  await Promise.all(workers);
  run.records.commit();
}

function canPush(
  { client }: SyncRun,
  { ownerId, syncState, syncError }: Pick<ChartRecord, 'ownerId' | 'syncState' | 'syncError'>,
): boolean {
  return !client.isClosed() && ownerId === client.userId && syncState === 'pending' && !syncError;
}

async function pushChart(run: SyncRun, id: string): Promise<void> {
  const { client, records, createId } = run;
  const sent = records.getRecord(id);
  if (!sent || !canPush(run, sent)) return;

  const writeId = sent.writeId ?? createId();
  if (!sent.writeId) records.putRecord({ ...sent, writeId });
  records.commit();

  const result = await sendWrite(client, sent, writeId);
  const current = records.getRecord(id);
  if (client.isClosed() || !current) return;

  if (result.status === 'refused') {
    if (isSameChange(current, sent)) records.putRecord({ ...current, syncError: result.syncError });
  } else if (result.status === 'stored') {
    const merged = mergeStoredWrite(current, sent, result.version);
    if (merged) records.putRecord(merged);
    else records.removeRecord(id);
  } else {
    applyRemoteChart(run, current, result.chart);
    if (result.chart.writeId === writeId) await pushChart(run, id);
  }
}

async function sendWrite(
  client: SessionClient,
  record: ChartRecord,
  writeId: string,
): Promise<PushResult> {
  const write = { version: record.version + 1, writeId };
  const upload = {
    ...write,
    ...pick(record, ['formatVersion', 'createdAt', 'updatedAt', 'content']),
  };
  try {
    return await client.send((api, signal) =>
      record.deletedAt
        ? api.deleteChart(record.id, write, signal)
        : api.putChart(record.id, upload, signal),
    );
  } catch (error) {
    if (!(error instanceof ApiError) || error.kind !== 'rejected') throw error;
    return { status: 'refused', syncError: error.status === 413 ? 'overLimit' : 'refused' };
  }
}
