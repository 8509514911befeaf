import { copyFile, rename, rm } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { sql } from 'drizzle-orm';
import { connectDatabase, type Database } from './database.js';
import { sessionTokens, users } from './schema.js';

/** Writes a consistent copy to a new file. The server can keep running. */
export async function backUpDatabase(databaseUrl: string, backupPath: string): Promise<void> {
  await withConnection(databaseUrl, async (db) => {
    // A wrong URL opens an empty database. This query fails on it.
    await db.$count(users);
    await db.run(sql`VACUUM INTO ${backupPath}`);
  });
}

/**
 * Replaces the database with a backup. Clients hold versions and cursors that the backup predates,
 * so every session is revoked and every account gets a new epoch.
 */
export async function restoreDatabase(databaseUrl: string, backupPath: string): Promise<void> {
  const databasePath = await withConnection(databaseUrl, releaseDatabaseFile);
  const temporaryPath = `${databasePath}.restoring`;
  try {
    await copyFile(backupPath, temporaryPath);
    await withConnection(pathToFileURL(temporaryPath).href, async (db) => {
      await assertIntegrity(db);
      // A file copy is in WAL mode, and the rename would leave the changes below in its log.
      await releaseDatabaseFile(db);
      await db.batch([
        db.delete(sessionTokens),
        db.update(users).set({ epoch: sql`lower(hex(randomblob(16)))` }),
      ]);
    });
    await rename(temporaryPath, databasePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** Removes the write-ahead log and returns the path of the file. Fails while a server has it open. */
async function releaseDatabaseFile(db: Database): Promise<string> {
  await db.run(sql`PRAGMA journal_mode = DELETE`);
  const { file } = await db.get<{ file: string }>(sql`PRAGMA database_list`);
  return file;
}

async function assertIntegrity(db: Database): Promise<void> {
  const { quick_check: result } = await db.get<{ quick_check: string }>(sql`PRAGMA quick_check`);
  if (result !== 'ok') throw new Error(`The backup is corrupt: ${result}`);
}

async function withConnection<Result>(
  url: string,
  run: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = connectDatabase(url);
  try {
    return await run(db);
  } finally {
    db.$client.close();
  }
}
