import type { User } from '@tallygrove/core/api/userSchemas';
import { DomainError } from '@tallygrove/core/errors';
import { isProActive } from '@tallygrove/core/isProActive';
import { eq, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { uuidv7 } from 'uuidv7';
import type { Database } from '../db/database.ts';
import { getOnlyRow } from '../db/getOnlyRow.ts';
import { memoizeQuery } from '../db/memoizeQuery.ts';
import type { Write } from '../sync/runWrite.ts';
import { type UserRow, users } from './tables.ts';

export function toUser(row: UserRow): User {
  const { passwordHash, userSequence, ...fields } = row;
  return { ...fields, hasPassword: passwordHash !== null, isPro: isProActive(row, new Date()) };
}

const getUserQuery = memoizeQuery((db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('get_user'),
);

/** An account can be deleted after its request was authenticated. */
function getExistingUser([row]: UserRow[], userId: string): UserRow {
  if (!row) throw new DomainError('unauthenticated', `userId (${userId}) no longer exists`);
  return row;
}

export async function getUserRow(db: Database, userId: string): Promise<UserRow> {
  return getExistingUser(await getUserQuery(db).execute({ userId }), userId);
}

/** Serializes the transaction with the other writes to the account, its deletion included. */
export async function lockUser(db: Database, userId: string): Promise<UserRow> {
  const rows = await db.select().from(users).where(eq(users.id, userId)).for('no key update');
  return getExistingUser(rows, userId);
}

export async function findUserByEmail(db: Database, email: string): Promise<UserRow | undefined> {
  const [row] = await db.select().from(users).where(eq(users.email, email));
  return row;
}

export async function findOrCreateUser(db: Database, email: string): Promise<UserRow> {
  const rows = await db
    .insert(users)
    .values({ id: uuidv7(), email })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  return getOnlyRow(rows);
}

/** Locks and updates the user's row, and makes their devices fetch the account data again. */
export async function updateUser(
  write: Pick<Write, 'db' | 'changedUserIds'>,
  userId: string,
  changes: PgUpdateSetSource<typeof users> = {},
): Promise<UserRow> {
  write.changedUserIds.add(userId);
  const rows = await write.db
    .update(users)
    .set({ ...changes, userSequence: sql`${users.userSequence} + 1` })
    .where(eq(users.id, userId))
    .returning();
  return getExistingUser(rows, userId);
}
