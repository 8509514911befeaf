import { OpenAPIHono, z } from '@hono/zod-openapi';
import { except } from 'hono/combine';
import { compress } from 'hono/compress';
import { cors } from 'hono/cors';
import { requestId } from 'hono/request-id';
import { secureHeaders } from 'hono/secure-headers';
import type { Logger } from 'pino';
import type { VerifyIdToken } from './auth/identity.js';
import type { Database } from './db/database.js';
import { ApiError, handleError } from './errors.js';
import { MAX_DEFAULT_BODY_BYTES } from './limits.js';
import { limitBodySize } from './middleware/body-limit.js';
import { limitRateByAddress } from './middleware/rate-limit.js';
import { logRequests } from './middleware/request-log.js';
import { createAccountRoutes } from './routes/account.js';
import { createAuthRoutes } from './routes/auth.js';
import { createChartRoutes } from './routes/charts.js';
import { createHealthRoutes } from './routes/health.js';

export interface AppOptions {
  db: Database;
  logger: Logger;
  verifyIdToken: VerifyIdToken;
  corsOrigins: string[] | '*';
  /** Takes the client address from the X-Forwarded-For header of a reverse proxy. */
  trustProxy: boolean;
}

export function createApp({
  db,
  logger,
  verifyIdToken,
  corsOrigins,
  trustProxy,
}: AppOptions): OpenAPIHono {
  const app = new OpenAPIHono({
    defaultHook: (result) => {
      if (!result.success) throw new ApiError('invalid_request', describeFirstIssue(result.error));
    },
  });
  app.openAPIRegistry.registerComponent('securitySchemes', 'bearerAuth', {
    type: 'http',
    scheme: 'bearer',
  });

  app.use(requestId(), logRequests(logger), secureHeaders(), compress());
  app.use(cors({ origin: corsOrigins, exposeHeaders: ['Retry-After'] }));
  app.use(async (c, next) => {
    await next();
    c.header('Cache-Control', 'no-store');
  });
  // The upload route applies its own, larger limit after authentication.
  app.use(except((c) => c.req.method === 'PUT', limitBodySize(MAX_DEFAULT_BODY_BYTES)));
  app.use('/auth/*', limitRateByAddress(trustProxy));

  app.route('/', createAuthRoutes(db, verifyIdToken));
  app.route('/', createChartRoutes(db));
  app.route('/', createAccountRoutes(db));
  app.route('/', createHealthRoutes(db));

  app.notFound((c) =>
    handleError(new ApiError('not_found', `No route for ${c.req.method} ${c.req.path}`), c),
  );
  app.onError(handleError);
  return app;
}

function describeFirstIssue({ issues: [issue] }: z.ZodError): string {
  return `${issue.path.join('.') || 'body'}: ${issue.message}`;
}
