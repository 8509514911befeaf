import {
  zChartUpload,
  zDeleteChartQuery,
  zListChartsQuery,
  zPutChartPath,
} from '@/src/api/generated/zod.gen';

import { listChanges, writeChart, type Account } from './accounts';
import { createErrorResponse, type FakeRequest, type FakeResponse } from './messages';

const INVALID_REQUEST = createErrorResponse(400, 'invalid_request');

export function handleListCharts(
  account: Account,
  request: FakeRequest,
  pageSize: number,
): FakeResponse {
  const { data: query } = zListChartsQuery.safeParse(request.query);
  if (!query) return INVALID_REQUEST;
  return { status: 200, body: listChanges(account, query.since ?? 0, pageSize) };
}

export function handlePutChart(account: Account, request: FakeRequest): FakeResponse {
  const id = parseChartId(request);
  const { data: upload } = zChartUpload.safeParse(request.body);
  if (!id || !upload) return INVALID_REQUEST;
  return writeChart(account, { id, ...upload });
}

export function handleDeleteChart(account: Account, request: FakeRequest): FakeResponse {
  const id = parseChartId(request);
  const { data: deletion } = zDeleteChartQuery.safeParse(request.query);
  if (!id || !deletion) return INVALID_REQUEST;
  return writeChart(account, { id, ...deletion, deletedAt: new Date().toISOString() });
}

function parseChartId({ path }: FakeRequest): string | undefined {
  return zPutChartPath.safeParse({ id: path.split('/').at(-1) }).data?.id;
}
