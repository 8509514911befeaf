import { structuredLogger } from '@hono/structured-logger';
import type { Context, MiddlewareHandler } from 'hono';
import type { Logger } from 'pino';

/** Logs one line per request, without its headers, query or body. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return structuredLogger({
    createLogger: (c) => logger.child({ requestId: c.get('requestId') }),
    onRequest: () => {},
    onResponse: (log, c, elapsedMs) => {
      log.info({ ...describeRequest(c), elapsedMs: Math.round(elapsedMs) }, 'Request completed');
    },
    onError: (log, error, c) => {
      if (c.res.status >= 500) log.error({ ...describeRequest(c), err: error }, 'Request failed');
      else log.info(describeRequest(c), 'Request rejected');
    },
  });
}

function describeRequest(c: Context): object {
  return { method: c.req.method, path: c.req.path, status: c.res.status };
}
