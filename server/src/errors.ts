import { LibsqlError } from '@libsql/client';
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { ErrorBody, ErrorCode } from './schemas/error.js';

const STATUS_BY_CODE: Record<ErrorCode, ContentfulStatusCode> = {
  invalid_request: 400,
  unauthorized: 401,
  not_found: 404,
  version_conflict: 409,
  payload_too_large: 413,
  quota_exceeded: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
};

export class ApiError extends HTTPException {
  constructor(
    readonly code: ErrorCode,
    message: string,
    cause?: unknown,
  ) {
    super(STATUS_BY_CODE[code], { message, cause });
  }
}

export function handleError(error: Error, c: Context): Response {
  if (!(error instanceof HTTPException)) return handleError(toApiError(error), c);
  if (error.res) return error.getResponse();
  // Hono throws a plain HTTPException for malformed JSON and for an unsupported media type.
  const code = error instanceof ApiError ? error.code : 'invalid_request';
  return c.json({ code, message: error.message } satisfies ErrorBody, error.status);
}

function toApiError({ code, cause }: NodeJS.ErrnoException): ApiError {
  if (code === 'ECONNRESET')
    return new ApiError('invalid_request', 'The request body is incomplete');
  // Every foreign key refers to a user, who can be deleted after a request was authenticated.
  return cause instanceof LibsqlError && cause.extendedCode === 'SQLITE_CONSTRAINT_FOREIGNKEY'
    ? new ApiError('unauthorized', 'The account was deleted')
    : new ApiError('internal_error', 'Internal server error');
}
