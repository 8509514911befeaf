import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context, Env, MiddlewareHandler } from 'hono';
import { rateLimiter } from 'hono-rate-limiter';
import { ApiError } from '../errors.js';
import { MAX_ACCOUNT_REQUESTS_PER_MINUTE, MAX_AUTH_REQUESTS_PER_MINUTE } from '../limits.js';
import type { SessionEnv } from './authentication.js';

const MINUTE_MS = 60_000;

export function limitRateByAddress(trustProxy: boolean): MiddlewareHandler {
  return limitRate(MAX_AUTH_REQUESTS_PER_MINUTE, (c) => getClientAddress(c, trustProxy));
}

export function limitRateByUser(): MiddlewareHandler<SessionEnv> {
  return limitRate<SessionEnv>(MAX_ACCOUNT_REQUESTS_PER_MINUTE, (c) => c.var.session.user.id);
}

function limitRate<E extends Env>(
  requestsPerMinute: number,
  getKey: (c: Context<E>) => string,
): MiddlewareHandler<E> {
  return rateLimiter<E>({
    windowMs: MINUTE_MS,
    limit: requestsPerMinute,
    keyGenerator: getKey,
    handler: () => {
      throw new ApiError('rate_limited', `More than ${requestsPerMinute} requests in a minute`);
    },
  });
}

function getClientAddress(c: Context, trustProxy: boolean): string {
  // The proxy appends the last entry. Earlier entries come from the client and can be forged.
  const forwardedAddress = c.req.header('X-Forwarded-For')?.split(',').at(-1)?.trim();
  if (trustProxy && forwardedAddress) return forwardedAddress;
  return getConnInfo(c).remote.address ?? 'unknown';
}
