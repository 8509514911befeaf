import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import type { VerifyIdToken } from '../auth/identity.js';
import { issueToken, REFRESH_LIFETIME_MS, revokeSession, startSession } from '../auth/sessions.js';
import type { Database } from '../db/database.js';
import { upsertUser } from '../db/users.js';
import { requireSession, requireToken } from '../middleware/authentication.js';
import { sessionSchema, signInRequestSchema } from '../schemas/session.js';
import {
  BEARER_SECURITY,
  describeError,
  describeJson,
  INVALID_REQUEST_RESPONSE,
  RATE_LIMITED_RESPONSE,
  UNAUTHORIZED_RESPONSE,
} from './openapi.js';

const signInRoute = createRoute({
  operationId: 'signIn',
  summary: 'Exchange a Google ID token for a session',
  method: 'post',
  path: '/auth/google',
  request: { body: { ...describeJson(signInRequestSchema, 'The credential.'), required: true } },
  responses: {
    200: describeJson(sessionSchema, 'A new session. The first sign-in creates the account.'),
    400: INVALID_REQUEST_RESPONSE,
    401: describeError('The ID token is not valid.'),
    413: describeError('The body is too large.'),
    429: RATE_LIMITED_RESPONSE,
    503: describeError("Google's signing keys could not be fetched."),
  },
});

const refreshSessionRoute = createRoute({
  operationId: 'refreshSession',
  summary: 'Exchange a token that is at most 90 days old for a new one',
  method: 'post',
  path: '/auth/refresh',
  security: BEARER_SECURITY,
  responses: {
    200: describeJson(sessionSchema, 'The session with a new token.'),
    401: UNAUTHORIZED_RESPONSE,
    429: RATE_LIMITED_RESPONSE,
  },
});

const signOutRoute = createRoute({
  operationId: 'signOut',
  summary: 'Revoke a session',
  method: 'post',
  path: '/auth/sign-out',
  security: BEARER_SECURITY,
  responses: {
    204: { description: 'The session is revoked, or did not exist.' },
    401: describeError('The bearer token is missing.'),
    429: RATE_LIMITED_RESPONSE,
  },
});

export function createAuthRoutes(db: Database, verifyIdToken: VerifyIdToken): OpenAPIHono {
  const routes = new OpenAPIHono();

  routes.openapi(signInRoute, async (c) => {
    const identity = await verifyIdToken(c.req.valid('json').idToken);
    const user = await upsertUser(db, identity);
    return c.json(await startSession(db, user), 200);
  });

  routes.openapi(
    { ...refreshSessionRoute, middleware: requireSession(db, REFRESH_LIFETIME_MS) },
    async (c) => c.json(await issueToken(db, c.var.session), 200),
  );

  routes.openapi({ ...signOutRoute, middleware: requireToken() }, async (c) => {
    await revokeSession(db, c.var.token);
    return c.body(null, 204);
  });

  return routes;
}
