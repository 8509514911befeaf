import { sortBy } from 'es-toolkit';

import type { ChartChange, ChartPage, VersionConflict } from '@/src/api/generated/types.gen';

import type { FakeResponse } from './messages';

export interface Account {
  userId: string;
  email: string;
  epoch: string;
  changeCount: number;
  rows: Record<string, { changeNumber: number; chart: ChartChange }>;
}

export function listChanges(account: Account, since: number, pageSize: number): ChartPage {
  const changedRows = Object.values(account.rows).filter((row) => row.changeNumber > since);
  const pageRows = sortBy(changedRows, ['changeNumber']).slice(0, pageSize);
  return {
    charts: pageRows.map((row) => row.chart),
    cursor: pageRows.at(-1)?.changeNumber ?? since,
    hasMore: changedRows.length > pageSize,
  };
}

export function writeChart(account: Account, chart: ChartChange): FakeResponse {
  const storedChart = account.rows[chart.id]?.chart;
  if (storedChart && chart.version !== storedChart.version + 1) {
    const body: VersionConflict = {
      code: 'version_conflict',
      message: 'Stale version',
      chart: storedChart,
    };
    return { status: 409, body };
  }
  storeChart(account, chart);
  return { status: 200, body: { version: chart.version } };
}

export function storeChart(account: Account, chart: ChartChange): void {
  account.changeCount += 1;
  account.rows[chart.id] = { changeNumber: account.changeCount, chart };
}

/** Rows are replaced and never mutated, so a copy can share them. */
export function copyAccount(account: Account): Account {
  return { ...account, rows: { ...account.rows } };
}
