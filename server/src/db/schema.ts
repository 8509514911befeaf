import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import type { ChartUpload } from '../schemas/chart.js';

/** The fields that the server stores and returns but never queries. */
type ChartDocument = Omit<ChartUpload, 'version' | 'writeId'> | { deletedAt: string };

export const users = sqliteTable(
  'users',
  {
    id: text().primaryKey(),
    provider: text().notNull(),
    subject: text().notNull(),
    email: text().notNull(),
    epoch: text().notNull(),
  },
  (table) => [uniqueIndex('users_identity_index').on(table.provider, table.subject)],
);

export const sessionTokens = sqliteTable(
  'session_tokens',
  {
    tokenHash: text().primaryKey(),
    /** Shared by all tokens that descend from one sign-in. */
    sessionId: text().notNull(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    issuedAt: integer({ mode: 'timestamp_ms' }).notNull(),
    isUsed: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('session_tokens_session_index').on(table.sessionId),
    index('session_tokens_user_index').on(table.userId),
    index('session_tokens_issued_index').on(table.issuedAt),
  ],
);

export const charts = sqliteTable(
  'charts',
  {
    ownerId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: text().notNull(),
    version: integer().notNull(),
    writeId: text().notNull(),
    /** The position of the latest write among all writes of the owner. Cursors refer to it. */
    changeNumber: integer().notNull(),
    /** The size of `document`, or 0 for a tombstone. */
    byteCount: integer().notNull(),
    document: text({ mode: 'json' }).$type<ChartDocument>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    // Includes byteCount so that paging and quota queries read no table rows.
    index('charts_change_index').on(table.ownerId, table.changeNumber, table.byteCount),
  ],
);

export type User = typeof users.$inferSelect;
export type ChartRow = typeof charts.$inferSelect;
