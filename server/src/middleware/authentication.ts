import type { Context, MiddlewareHandler } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import { ACCESS_LIFETIME_MS, authenticateToken, type UserSession } from '../auth/sessions.js';
import type { Database } from '../db/database.js';
import { ApiError, handleError } from '../errors.js';

export interface SessionEnv {
  Variables: { session: UserSession };
}

interface TokenEnv {
  Variables: { token: string };
}

const REJECTIONS = {
  noAuthenticationHeader: createRejection('The Authorization header is missing'),
  invalidAuthenticationHeader: createRejection('The Authorization header is not a bearer token'),
  invalidToken: createRejection('The bearer token is unknown, revoked or expired'),
};

/** Sets `session` from a bearer token that is younger than `lifetimeMs`. */
export function requireSession(
  db: Database,
  lifetimeMs = ACCESS_LIFETIME_MS,
): MiddlewareHandler<SessionEnv> {
  return bearerAuth<SessionEnv>({
    ...REJECTIONS,
    verifyToken: async (token, c) => {
      const session = await authenticateToken(db, token, lifetimeMs);
      if (session) c.set('session', session);
      return session !== undefined;
    },
  });
}

/** Sets `token` without checking that it belongs to a session. */
export function requireToken(): MiddlewareHandler<TokenEnv> {
  return bearerAuth<TokenEnv>({
    ...REJECTIONS,
    verifyToken: (token, c) => {
      c.set('token', token);
      return true;
    },
  });
}

function createRejection(message: string): { message: (c: Context) => Response } {
  return { message: (c) => handleError(new ApiError('unauthorized', message), c) };
}
