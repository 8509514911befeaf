import { createRoute, OpenAPIHono, z } from '@hono/zod-openapi';
import type { Database } from '../db/database.js';
import { users } from '../db/schema.js';
import { ApiError } from '../errors.js';
import { describeError, describeJson } from './openapi.js';

const getHealthRoute = createRoute({
  operationId: 'getHealth',
  summary: 'Check that the server can query its database',
  method: 'get',
  path: '/health',
  responses: {
    200: describeJson(z.object({ status: z.literal('ok') }), 'The query succeeded.'),
    503: describeError('The query failed.'),
  },
});

export function createHealthRoutes(db: Database): OpenAPIHono {
  const routes = new OpenAPIHono();

  routes.openapi(getHealthRoute, async (c) => {
    try {
      await db.select({ id: users.id }).from(users).limit(1);
    } catch (error) {
      throw new ApiError('unavailable', 'The database query failed', error);
    }
    return c.json({ status: 'ok' as const }, 200);
  });

  return routes;
}
