import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { deleteChart, listChanges, putChart } from '../db/charts.js';
import type { Database } from '../db/database.js';
import { MAX_UPLOAD_BODY_BYTES } from '../limits.js';
import { requireSession, type SessionEnv } from '../middleware/authentication.js';
import { limitBodySize } from '../middleware/body-limit.js';
import { limitRateByUser } from '../middleware/rate-limit.js';
import {
  chartDeletionSchema,
  chartPageQuerySchema,
  chartPageSchema,
  chartParamsSchema,
  chartUploadSchema,
  storedVersionSchema,
  versionConflictSchema,
  type ChartChange,
  type VersionConflict,
} from '../schemas/chart.js';
import {
  BEARER_SECURITY,
  describeError,
  describeJson,
  INVALID_REQUEST_RESPONSE,
  RATE_LIMITED_RESPONSE,
  UNAUTHORIZED_RESPONSE,
} from './openapi.js';

const ERROR_RESPONSES = {
  400: INVALID_REQUEST_RESPONSE,
  401: UNAUTHORIZED_RESPONSE,
  429: RATE_LIMITED_RESPONSE,
};

const WRITE_RESPONSES = {
  ...ERROR_RESPONSES,
  200: describeJson(storedVersionSchema, 'The write is on disk.'),
  409: describeJson(versionConflictSchema, '`version` is not the stored version plus one.'),
};

const listChartsRoute = createRoute({
  operationId: 'listCharts',
  summary: 'List the charts and tombstones that changed after a cursor',
  method: 'get',
  path: '/charts',
  security: BEARER_SECURITY,
  request: { query: chartPageQuerySchema },
  responses: {
    ...ERROR_RESPONSES,
    200: describeJson(chartPageSchema, 'One page, oldest change first.'),
  },
});

const putChartRoute = createRoute({
  operationId: 'putChart',
  summary: 'Create or replace a chart',
  method: 'put',
  path: '/charts/{id}',
  security: BEARER_SECURITY,
  middleware: limitBodySize(MAX_UPLOAD_BODY_BYTES),
  request: {
    params: chartParamsSchema,
    body: { ...describeJson(chartUploadSchema, 'The whole chart.'), required: true },
  },
  responses: {
    ...WRITE_RESPONSES,
    413: describeError('The body is too large, or the account is full.'),
  },
});

const deleteChartRoute = createRoute({
  operationId: 'deleteChart',
  summary: 'Replace a chart with a tombstone',
  method: 'delete',
  path: '/charts/{id}',
  security: BEARER_SECURITY,
  request: { params: chartParamsSchema, query: chartDeletionSchema },
  responses: WRITE_RESPONSES,
});

export function createChartRoutes(db: Database): OpenAPIHono<SessionEnv> {
  const routes = new OpenAPIHono<SessionEnv>();
  routes.use('/charts/*', requireSession(db), limitRateByUser());

  routes.openapi(listChartsRoute, async (c) => {
    const page = await listChanges(db, c.var.session.user.id, c.req.valid('query').since);
    return c.json(page, 200);
  });

  routes.openapi(putChartRoute, async (c) => {
    const key = { ownerId: c.var.session.user.id, id: c.req.valid('param').id };
    const upload = c.req.valid('json');
    const result = await putChart(db, key, upload);
    return result.isStored
      ? c.json({ version: upload.version }, 200)
      : c.json(describeConflict(upload.version, result.storedChart), 409);
  });

  routes.openapi(deleteChartRoute, async (c) => {
    const key = { ownerId: c.var.session.user.id, id: c.req.valid('param').id };
    const deletion = c.req.valid('query');
    const result = await deleteChart(db, key, deletion);
    return result.isStored
      ? c.json({ version: deletion.version }, 200)
      : c.json(describeConflict(deletion.version, result.storedChart), 409);
  });

  return routes;
}

function describeConflict(version: number, chart: ChartChange): VersionConflict {
  const message = `Expected version ${chart.version + 1}, received ${version}`;
  return { code: 'version_conflict', message, chart };
}
