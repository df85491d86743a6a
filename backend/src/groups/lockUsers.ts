import { inArray, or } from 'drizzle-orm';
import type { Write } from '../sync/runWrite.ts';
import { users } from '../users/tables.ts';

/**
 * Locks the matching users in id order and returns their ids. A write that updates several users
 * calls this first with all of them, so that two such writes cannot deadlock.
 */
export async function lockUsers(
  write: Write,
  { userIds = [], emails = [] }: { userIds?: string[]; emails?: string[] },
): Promise<string[]> {
  if (userIds.length === 0 && emails.length === 0) return [];
  const rows = await write.db
    .select({ id: users.id })
    .from(users)
    .where(or(inArray(users.id, userIds), inArray(users.email, emails)))
    .orderBy(users.id)
    .for('no key update');
  return rows.map(({ id }) => id);
}
