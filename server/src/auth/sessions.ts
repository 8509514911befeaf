import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { and, eq, gt, inArray, lte, ne, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database.js';
import { sessionTokens, users, type User } from '../db/schema.js';
import type { Session } from '../schemas/session.js';

const TOKEN_BYTE_COUNT = 32;
const HOUR_MS = 60 * 60 * 1000;

export const ACCESS_LIFETIME_MS = HOUR_MS;
export const REFRESH_LIFETIME_MS = 90 * 24 * HOUR_MS;

export interface UserSession {
  sessionId: string;
  user: User;
}

export async function startSession(db: Database, user: User): Promise<Session> {
  await deleteExpiredTokens(db);
  return issueToken(db, { sessionId: randomUUID(), user });
}

/** Adds a token to the session. Earlier tokens stay valid, in case the response is lost. */
export async function issueToken(db: Database, { sessionId, user }: UserSession): Promise<Session> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const issuedAt = new Date();
  await db
    .insert(sessionTokens)
    .values({ tokenHash: hashToken(token), sessionId, userId: user.id, issuedAt });
  return {
    userId: user.id,
    idToken: token,
    expiresAt: new Date(issuedAt.getTime() + ACCESS_LIFETIME_MS).toISOString(),
    email: user.email,
    epoch: user.epoch,
  };
}

/**
 * Returns the session of a token that is younger than `lifetimeMs`. The first use of a token proves
 * that the client received it, and revokes the other tokens of its session.
 */
export async function authenticateToken(
  db: Database,
  token: string,
  lifetimeMs: number,
): Promise<UserSession | undefined> {
  const tokenHash = hashToken(token);
  const isToken = eq(sessionTokens.tokenHash, tokenHash);
  const row = await db
    .select({ sessionId: sessionTokens.sessionId, isUsed: sessionTokens.isUsed, user: users })
    .from(sessionTokens)
    .innerJoin(users, eq(users.id, sessionTokens.userId))
    .where(and(isToken, gt(sessionTokens.issuedAt, new Date(Date.now() - lifetimeMs))))
    .get();
  if (row && !row.isUsed) {
    await db.batch([
      db
        .delete(sessionTokens)
        .where(and(matchSession(db, tokenHash), ne(sessionTokens.tokenHash, tokenHash))),
      db.update(sessionTokens).set({ isUsed: true }).where(isToken),
    ]);
  }
  return row;
}

/** Revokes every token of the session that `token` belongs to. An unknown token is ignored. */
export async function revokeSession(db: Database, token: string): Promise<void> {
  await db.delete(sessionTokens).where(matchSession(db, hashToken(token)));
}

async function deleteExpiredTokens(db: Database): Promise<void> {
  const cutoff = new Date(Date.now() - REFRESH_LIFETIME_MS);
  await db.delete(sessionTokens).where(lte(sessionTokens.issuedAt, cutoff));
}

/** Matches the tokens in the session of `tokenHash`, and none once that token is revoked. */
function matchSession(db: Database, tokenHash: string): SQL {
  return inArray(
    sessionTokens.sessionId,
    db
      .select({ sessionId: sessionTokens.sessionId })
      .from(sessionTokens)
      .where(eq(sessionTokens.tokenHash, tokenHash)),
  );
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
