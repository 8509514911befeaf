import type { ErrorCode } from './generated/types.gen';
import { zErrorBody } from './generated/zod.gen';

type ApiErrorKind =
  /** No response arrived, so the server may or may not have handled the request. */
  | 'network'
  | 'aborted'
  | 'unauthorized'
  /** The server refused this request and would refuse it again. */
  | 'rejected'
  /** The server failed or is rate limiting, so the request can be retried later. */
  | 'unavailable'
  | 'invalidResponse';

interface ApiErrorDetails extends ErrorOptions {
  status?: number;
  code?: ErrorCode;
}

const KIND_BY_STATUS: Readonly<Partial<Record<number, ApiErrorKind>>> = {
  400: 'rejected',
  401: 'unauthorized',
  413: 'rejected',
};

export class ApiError extends Error {
  override name = 'ApiError';
  readonly kind: ApiErrorKind;
  readonly status?: number;
  readonly code?: ErrorCode;

  constructor(kind: ApiErrorKind, message: string, details: ApiErrorDetails = {}) {
    super(message, details);
    this.kind = kind;
    this.status = details.status;
    this.code = details.code;
  }
}

/** `body` can be anything, because a proxy may have answered in place of the server. */
export function createStatusError(status: number, body: unknown): ApiError {
  const { data: errorBody } = zErrorBody.safeParse(body);
  const message = errorBody?.message ?? `Request failed with status ${status}`;
  return new ApiError(KIND_BY_STATUS[status] ?? 'unavailable', message, {
    status,
    code: errorBody?.code,
  });
}
