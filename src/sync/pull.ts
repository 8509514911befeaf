import { parseRemoteChart, type ChartEnvelope, type RemoteChart } from '@/src/api/remote-chart';
import type { ChartRecord } from '@/src/storage/chart-record';
import { forEachInTimeSlices } from '@/src/storage/clock';

import type { AccountStore } from './account-store';
import { mergeRemoteChart } from './merge';
import { releaseChartId } from './ownership';
import type { SyncRun } from './sync-run';

/** Applies every page of changes after the cursor. Rejects with an ApiError or a StorageError. */
export async function pullCharts(run: SyncRun): Promise<void> {
  const { client, records, store } = run;
  let since = store.getState().cursor ?? undefined;
  // A read failure can be transient, so the saved cursor stays before the chart that it affects.
  let hasReadFailure = false;
  for (let hasMore = true; hasMore;) {
    const page = await client.send((api, signal) => api.listCharts(since, signal));
    const remoteCharts = await parseNewerCharts(run, page.charts);
    if (client.isClosed()) return;

    for (const remote of remoteCharts) {
      const lookup = records.findRecord(remote.id);
      if (lookup.status === 'notFound') applyRemoteChart(run, undefined, remote);
      else if (lookup.status === 'loaded') updateLocalChart(run, lookup.record, remote);
      else hasReadFailure ||= lookup.cause === 'readFailed';
    }
    records.commit();
    if (page.cursor !== since && !hasReadFailure) store.commitState({ cursor: page.cursor });
    since = page.cursor;
    hasMore = page.hasMore;
  }
}

/** Skips the versions that the device holds, which include each of its own uploads. */
async function parseNewerCharts(
  { client, records, clock }: SyncRun,
  envelopes: ChartEnvelope[],
): Promise<RemoteChart[]> {
  const remoteCharts: RemoteChart[] = [];
  await forEachInTimeSlices(clock, envelopes, (envelope) => {
    const summary = records.getSummary(envelope.id);
    const isNewer = summary?.ownerId !== client.userId || envelope.version > summary.version;
    if (isNewer) remoteCharts.push(parseRemoteChart(envelope));
  });
  return remoteCharts;
}

function updateLocalChart(run: SyncRun, local: ChartRecord, remote: RemoteChart): void {
  if (local.ownerId !== run.client.userId) {
    releaseChartId(run, local, remote);
    applyRemoteChart(run, undefined, remote);
  } else if (remote.version > (local.conflict ?? local).version) {
    applyRemoteChart(run, local, remote);
  }
}

export function applyRemoteChart(
  { client, records, store }: SyncRun,
  local: ChartRecord | undefined,
  remote: RemoteChart,
): void {
  const merged = mergeRemoteChart(local, remote, client.userId);
  if (merged) records.putRecord(merged);
  else if (local) records.removeRecord(remote.id);

  if (local?.deletedAt && merged && !merged.deletedAt) reportRestoredChart(store, merged);
  const cause = remote.kind === 'unreadable' && !merged ? remote.reason : undefined;
  setUnreadableCause(store, remote.id, cause);
}

function reportRestoredChart(store: AccountStore, { id, content }: ChartRecord): void {
  const others = store.getState().restoredCharts.filter((chart) => chart.id !== id);
  store.setState({ restoredCharts: [...others, { id, title: content.title }] });
}

function setUnreadableCause(
  store: AccountStore,
  id: string,
  cause: 'invalid' | 'newerFormat' | undefined,
): void {
  const { unreadableCharts } = store.getState();
  const others = unreadableCharts.filter((chart) => chart.id !== id);
  if (cause) store.setState({ unreadableCharts: [...others, { id, cause }] });
  else if (others.length < unreadableCharts.length) store.setState({ unreadableCharts: others });
}
