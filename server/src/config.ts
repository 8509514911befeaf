import { z } from 'zod';

const commaSeparatedSchema = z.string().transform((text) =>
  text
    .split(',')
    .map((item) => item.trim())
    .filter((item) => item !== ''),
);

const originSchema = z
  .string()
  .refine(
    (text) => URL.parse(text)?.origin === text,
    'Expected an origin without a path, such as https://app.example.com',
  );

export const configSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  DATABASE_URL: z.string().startsWith('file:').default('file:flamacue.db'),
  GOOGLE_CLIENT_IDS: commaSeparatedSchema.pipe(
    z.array(z.string().endsWith('.apps.googleusercontent.com')).min(1),
  ),
  CORS_ORIGINS: commaSeparatedSchema.pipe(z.array(originSchema)).default([]),
  TRUST_PROXY: z.stringbool().default(false),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

/** Validates the environment. Prints every invalid variable and exits when there is one. */
export function loadConfig<Config>(schema: z.ZodType<Config>): Config {
  const result = schema.safeParse(process.env);
  if (!result.success) {
    console.error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
    process.exit(1);
  }
  return result.data;
}
