import { createHash, randomBytes } from 'node:crypto';
import { addSeconds } from 'date-fns/addSeconds';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import { uuidv7 } from 'uuidv7';
import type { Database } from '../db/database.ts';
import { memoizeQuery } from '../db/memoizeQuery.ts';
import { sessions } from './tables.ts';

export interface Session {
  id: string;
  userId: string;
}

export const SESSION_LIFETIME_SECONDS = 365 * 24 * 60 * 60;
const TOKEN_BYTE_COUNT = 32;
const SESSION_COLUMNS = { id: sessions.id, userId: sessions.userId };
const IS_UNEXPIRED = gt(sessions.expiresAt, sql`now()`);

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(db: Database, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const expiresAt = addSeconds(new Date(), SESSION_LIFETIME_SECONDS).toISOString();
  await db
    .insert(sessions)
    .values({ id: uuidv7(), userId, tokenHash: hashToken(token), expiresAt });
  return token;
}

const getSessionByTokenQuery = memoizeQuery((db) =>
  db
    .select(SESSION_COLUMNS)
    .from(sessions)
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), IS_UNEXPIRED))
    .prepare('find_session_by_token'),
);

export async function findSession(db: Database, token: string): Promise<Session | undefined> {
  const [session] = await getSessionByTokenQuery(db).execute({ tokenHash: hashToken(token) });
  return session;
}

const getSessionByIdQuery = memoizeQuery((db) =>
  db
    .select(SESSION_COLUMNS)
    .from(sessions)
    .where(and(eq(sessions.id, sql.placeholder('id')), IS_UNEXPIRED))
    .prepare('find_session_by_id'),
);

export async function isSessionActive(db: Database, { id }: Session): Promise<boolean> {
  return (await getSessionByIdQuery(db).execute({ id })).length > 0;
}

export async function revokeSession(db: Database, { id }: Session): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, id));
}

/** Returns the revoked sessions. */
export function revokeOtherSessions(db: Database, { id, userId }: Session): Promise<Session[]> {
  return db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), ne(sessions.id, id)))
    .returning(SESSION_COLUMNS);
}

/** Returns the revoked sessions. */
export function revokeAllSessions(db: Database, userId: string): Promise<Session[]> {
  return db.delete(sessions).where(eq(sessions.userId, userId)).returning(SESSION_COLUMNS);
}
