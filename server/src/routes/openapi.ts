import type { z } from '@hono/zod-openapi';
import { errorBodySchema } from '../schemas/error.js';

interface JsonContent<Schema> {
  description: string;
  content: { 'application/json': { schema: Schema } };
}

export const BEARER_SECURITY = [{ bearerAuth: [] }];

export const INVALID_REQUEST_RESPONSE = describeError('A parameter or the body is invalid.');
export const RATE_LIMITED_RESPONSE = describeError('Retry after `Retry-After` seconds.');
export const UNAUTHORIZED_RESPONSE = describeError('The bearer token is missing or not valid.');

export function describeJson<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonContent<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

export function describeError(description: string): JsonContent<typeof errorBodySchema> {
  return describeJson(errorBodySchema, description);
}
