import { z } from '@hono/zod-openapi';

export const signInRequestSchema = z
  .object({ idToken: z.string().min(1).openapi({ description: 'A Google ID token.' }) })
  .openapi('SignInRequest');

export const sessionSchema = z
  .object({
    userId: z.uuid(),
    idToken: z.string().openapi({ description: 'The bearer token for this API.' }),
    expiresAt: z.iso.datetime(),
    email: z.string(),
    epoch: z.string().openapi({
      description: 'Changes when the database is restored, which invalidates versions and cursors.',
    }),
  })
  .openapi('Session');

export type Session = z.infer<typeof sessionSchema>;
