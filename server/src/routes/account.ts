import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import type { Database } from '../db/database.js';
import { deleteUser } from '../db/users.js';
import { requireSession } from '../middleware/authentication.js';
import { BEARER_SECURITY, UNAUTHORIZED_RESPONSE } from './openapi.js';

const deleteAccountRoute = createRoute({
  operationId: 'deleteAccount',
  summary: 'Delete the account with its sessions, charts and tombstones',
  method: 'delete',
  path: '/account',
  security: BEARER_SECURITY,
  responses: { 204: { description: 'The account is deleted.' }, 401: UNAUTHORIZED_RESPONSE },
});

export function createAccountRoutes(db: Database): OpenAPIHono {
  const routes = new OpenAPIHono();

  routes.openapi({ ...deleteAccountRoute, middleware: requireSession(db) }, async (c) => {
    await deleteUser(db, c.var.session.user.id);
    return c.body(null, 204);
  });

  return routes;
}
