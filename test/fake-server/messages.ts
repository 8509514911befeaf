import type { ErrorBody, ErrorCode } from '@/src/api/generated/types.gen';

export interface FakeRequest {
  /** In upper case. */
  method: string;
  path: string;
  query: Record<string, unknown>;
  token: string | undefined;
  body: unknown;
}

export interface FakeResponse {
  status: number;
  body?: unknown;
}

export function createErrorResponse(status: number, code: ErrorCode): FakeResponse {
  return { status, body: { code, message: `Fake server error: ${code}` } satisfies ErrorBody };
}
