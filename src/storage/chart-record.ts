import { z } from 'zod';

import { FORMAT_VERSION, type ChartContent } from '@/src/chart/model';
import { parseChartContent } from '@/src/chart/schema';

/** Throws on invalid content, also in `safeParse`. */
export const contentSchema = z.unknown().transform((value) => parseChartContent(value));

const timestampSchema = z.iso.datetime({ offset: true });

const conflictSchema = z.object({
  version: z.int().min(1),
  updatedAt: timestampSchema,
  /** Null when the chart was deleted on the server. */
  content: contentSchema.nullable(),
});

export const chartRecordSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  id: z.string(),
  /** The `userId` of the account that backs the chart up. */
  ownerId: z.string().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** The server version that `content` is based on; 0 before the first upload. */
  version: z.int().min(0),
  /** The state relative to the owner's backup, whether or not the owner is signed in. */
  syncState: z.enum(['local', 'pending', 'synced', 'conflict']),
  /** Set on a tombstone, which is kept until the server confirms the deletion. */
  deletedAt: timestampSchema.nullable(),
  /** Identifies the write of `version + 1` while its outcome is unknown. */
  writeId: z.string().nullable(),
  /** The server's version while `syncState` is `conflict`. */
  conflict: conflictSchema.nullable(),
  /** Why the server refused this chart, or why the server's version cannot be read. */
  syncError: z.enum(['refused', 'overLimit', 'invalid', 'newerFormat']).nullable(),
  content: contentSchema,
});

export type ChartRecord = z.infer<typeof chartRecordSchema>;
export type SyncState = ChartRecord['syncState'];
export type SyncError = NonNullable<ChartRecord['syncError']>;

export interface UnreadableChart {
  id: string;
  cause: 'invalid' | 'newerFormat' | 'readFailed';
  title?: string;
}

export type ParsedRecord =
  { status: 'loaded'; record: ChartRecord } | ({ status: 'unreadable' } & UnreadableChart);

const newerFormatSchema = z.object({ formatVersion: z.number().gt(FORMAT_VERSION) });
const titledSchema = z.object({ content: z.object({ title: z.string().min(1) }) });

/** Validates the text of the file of chart `id`. Never throws. */
export function parseChartRecord(id: string, text: string): ParsedRecord {
  let value: unknown;
  try {
    value = JSON.parse(text);
    const record = chartRecordSchema.parse(value);
    if (record.id !== id) throw new Error(`Expected chart id ${id}, received ${record.id}`);
    return { status: 'loaded', record };
  } catch {
    return {
      status: 'unreadable',
      id,
      cause: newerFormatSchema.safeParse(value).success ? 'newerFormat' : 'invalid',
      title: titledSchema.safeParse(value).data?.content.title,
    };
  }
}

export function createChartRecord(
  id: string,
  ownerId: string | null,
  content: ChartContent,
  timestamp: string,
): ChartRecord {
  return {
    formatVersion: FORMAT_VERSION,
    id,
    ownerId,
    createdAt: timestamp,
    updatedAt: timestamp,
    version: 0,
    syncState: ownerId === null ? 'local' : 'pending',
    deletedAt: null,
    writeId: null,
    conflict: null,
    syncError: null,
    content,
  };
}

/** Returns `record` as a chart that was never uploaded, keeping its content and timestamps. */
export function reassignRecord(
  record: ChartRecord,
  id: string,
  ownerId: string | null,
): ChartRecord {
  const { content, createdAt, updatedAt } = record;
  return { ...createChartRecord(id, ownerId, content, createdAt), updatedAt };
}

/** A refusal concerns the local content, so a later upload can succeed. */
export function isRefusal(syncError: SyncError | null): boolean {
  return syncError === 'refused' || syncError === 'overLimit';
}

export function editRecord(
  record: ChartRecord,
  content: ChartContent,
  timestamp: string,
): ChartRecord {
  return {
    ...record,
    content,
    updatedAt: timestamp,
    syncState: record.syncState === 'synced' ? 'pending' : record.syncState,
    syncError: isRefusal(record.syncError) ? null : record.syncError,
  };
}
