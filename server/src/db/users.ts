import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Identity } from '../auth/identity.js';
import { checkpointDatabase, type Database } from './database.js';
import { users, type User } from './schema.js';

export async function upsertUser(db: Database, identity: Identity): Promise<User> {
  const [user] = await db
    .insert(users)
    .values({ ...identity, id: randomUUID(), epoch: randomUUID() })
    .onConflictDoUpdate({ target: [users.provider, users.subject], set: { email: identity.email } })
    .returning();
  return user;
}

/** Deletes the user and, by cascade, their sessions, charts and tombstones. */
export async function deleteUser(db: Database, userId: string): Promise<void> {
  await db.delete(users).where(eq(users.id, userId));
  // secure_delete has zeroed the pages, but the write-ahead log still holds their old versions.
  await checkpointDatabase(db);
}
