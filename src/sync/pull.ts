import type { RemoteChart } from '@/src/api/remote-chart';
import type { ChartRecord } from '@/src/storage/chart-record';

import type { AccountStore } from './account-store';
import { mergeRemoteChart } from './merge';
import { releaseChartId } from './ownership';
import type { SyncRun } from './sync-run';

/** Applies every page of changes after the cursor. Rejects with an ApiError or a StorageError. */
export async function pullCharts(run: SyncRun): Promise<void> {
  const { client, records, store } = run;
  for (let hasMore = true; hasMore;) {
    const since = store.getState().cursor ?? undefined;
    const page = await client.send((api, signal) => api.listCharts(since, signal));
    if (client.isClosed()) return;

    for (const remote of page.charts) receivePulledChart(run, remote);
    records.commit();
    if (page.cursor !== since) store.commitState({ cursor: page.cursor });
    hasMore = page.hasMore;
  }
}

function receivePulledChart(run: SyncRun, remote: RemoteChart): void {
  const lookup = run.records.findRecord(remote.id);
  if (lookup.status === 'unreadable') return;
  if (lookup.status === 'notFound') return applyRemoteChart(run, undefined, remote);

  const local = lookup.record;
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
