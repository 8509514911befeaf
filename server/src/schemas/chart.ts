import { z } from '@hono/zod-openapi';
import { chartContentSchema } from './chart-content.js';
import { errorBodySchema } from './error.js';

export const FORMAT_VERSION = 1;

const timestampSchema = z.iso
  .datetime()
  .max(30)
  .openapi('Timestamp', { description: 'For display only: no clock takes part in sync.' });

const writeIdSchema = z.uuid().openapi('WriteId', {
  description: 'Chosen by the client, which recognises its own write by it after a lost response.',
});

const versionSchema = z.int().min(1);

const revisionShape = { id: z.uuid(), version: versionSchema, writeId: writeIdSchema };

const storedChartSchema = z
  .object({
    ...revisionShape,
    formatVersion: z.int().min(1),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    content: chartContentSchema,
  })
  .openapi('StoredChart');

const tombstoneSchema = z
  .object({ ...revisionShape, deletedAt: timestampSchema })
  .openapi('Tombstone', { description: 'A deleted chart.' });

const chartChangeSchema = z.union([storedChartSchema, tombstoneSchema]).openapi('ChartChange');

export const chartPageSchema = z
  .object({
    charts: z.array(chartChangeSchema),
    cursor: z.int().min(0).openapi({ description: 'The value of `since` for the next request.' }),
    hasMore: z.boolean(),
  })
  .openapi('ChartPage');

export const chartUploadSchema = z
  .object({
    version: versionSchema.openapi({
      description: 'The last server version that the client holds, plus one.',
    }),
    writeId: writeIdSchema,
    formatVersion: z.literal(FORMAT_VERSION),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    content: chartContentSchema,
  })
  .openapi('ChartUpload');

export const storedVersionSchema = z.object({ version: versionSchema }).openapi('StoredVersion');

export const versionConflictSchema = z
  .object({ ...errorBodySchema.shape, chart: chartChangeSchema })
  .openapi('VersionConflict');

export const chartParamsSchema = z.object({ id: z.uuid() });

export const chartPageQuerySchema = z.object({ since: z.coerce.number().int().min(0).default(0) });

export const chartDeletionSchema = z.object({
  version: z.coerce.number().int().min(1),
  writeId: writeIdSchema,
});

export type ChartChange = z.infer<typeof chartChangeSchema>;
export type ChartDeletion = z.infer<typeof chartDeletionSchema>;
export type ChartPage = z.infer<typeof chartPageSchema>;
export type ChartUpload = z.infer<typeof chartUploadSchema>;
export type VersionConflict = z.infer<typeof versionConflictSchema>;
