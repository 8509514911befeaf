import { z } from '@hono/zod-openapi';

const errorCodeSchema = z
  .enum([
    'invalid_request',
    'unauthorized',
    'not_found',
    'version_conflict',
    'payload_too_large',
    'quota_exceeded',
    'rate_limited',
    'internal_error',
    'unavailable',
  ])
  .openapi('ErrorCode');

export const errorBodySchema = z
  .object({ code: errorCodeSchema, message: z.string() })
  .openapi('ErrorBody');

export type ErrorCode = z.infer<typeof errorCodeSchema>;
export type ErrorBody = z.infer<typeof errorBodySchema>;
