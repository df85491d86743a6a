import { LIMITS } from '@tallygrove/core/limits';
import { subDays } from 'date-fns/subDays';
import { and, eq, inArray, lt, or, sql } from 'drizzle-orm';
import { activityEvents } from '../activity/tables.ts';
import { attemptCounters, sessions, signInCodes } from '../auth/tables.ts';
import { comments } from '../comments/tables.ts';
import type { Database } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { expenses } from '../expenses/tables.ts';
import { groups } from '../groups/tables.ts';

/** Revisions and comments go with their expense, by cascade. */
async function purgeGroupExpenses(
  db: Database,
  groupId: string,
  deletedBefore: string,
): Promise<void> {
  await db
    .update(groups)
    .set({
      changeSequence: sql`${groups.changeSequence} + 1`,
      purgeCount: sql`${groups.purgeCount} + 1`,
    })
    .where(eq(groups.id, groupId));

  const isExpired = and(eq(expenses.groupId, groupId), lt(expenses.deletedAt, deletedBefore));
  const expenseIds = db.select({ id: expenses.id }).from(expenses).where(isExpired);
  const commentIds = db
    .select({ id: comments.id })
    .from(comments)
    .where(and(eq(comments.groupId, groupId), inArray(comments.expenseId, expenseIds)));
  const { targetId } = activityEvents;
  await db
    .delete(activityEvents)
    .where(
      and(
        eq(activityEvents.groupId, groupId),
        or(inArray(targetId, expenseIds), inArray(targetId, commentIds)),
      ),
    );
  await db.delete(expenses).where(isExpired);
}

/** Permanently deletes groups and expenses past the retention period, and expired sign-in records. */
export async function purgeExpiredData({ db }: Dependencies, now: Date): Promise<void> {
  const deletedBefore = subDays(now, LIMITS.deletedItemRetentionDays).toISOString();
  await db.delete(groups).where(lt(groups.deletedAt, deletedBefore));

  const affectedGroups = await db
    .selectDistinct({ groupId: expenses.groupId })
    .from(expenses)
    .where(lt(expenses.deletedAt, deletedBefore));
  for (const { groupId } of affectedGroups) {
    await db.transaction((transaction) => purgeGroupExpenses(transaction, groupId, deletedBefore));
  }

  for (const table of [sessions, signInCodes, attemptCounters]) {
    await db.delete(table).where(lt(table.expiresAt, now.toISOString()));
  }
}
