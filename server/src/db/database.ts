import { fileURLToPath } from 'node:url';
import { createClient, type Client } from '@libsql/client';
import { sql } from 'drizzle-orm';
import { drizzle, type LibSQLDatabase } from 'drizzle-orm/libsql';
import { migrate } from 'drizzle-orm/libsql/migrator';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../drizzle', import.meta.url));
const BUSY_TIMEOUT_MS = 5000;

export type Database = LibSQLDatabase & { $client: Client };

/** Opens the SQLite file at `url` without changing it, or creates an empty one. */
export function connectDatabase(url: string): Database {
  // Pragmas apply per connection, so the pool is limited to one.
  const client = createClient({ url, concurrency: 1, timeout: BUSY_TIMEOUT_MS });
  return drizzle({ client, casing: 'snake_case' });
}

/** Connects, configures durable writes and applies pending migrations. */
export async function openDatabase(url: string): Promise<Database> {
  const db = connectDatabase(url);
  await db.$client.executeMultiple(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA foreign_keys = ON;
    PRAGMA secure_delete = ON;
  `);
  await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
  return db;
}

/** Moves every write into the database file and empties the write-ahead log. */
export async function checkpointDatabase(db: Database): Promise<void> {
  await db.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}
