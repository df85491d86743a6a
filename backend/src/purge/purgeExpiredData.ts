import { LIMITS } from '@tallygrove/core/limits';
import { subDays } from 'date-fns/subDays';
import { and, eq, inArray, lt, or, sql } from 'drizzle-orm';
import { makeWorkerUtils } from 'graphile-worker';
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

/** Uses one transaction a group, so that it never holds one group's lock while it waits for another. */
async function purgeGroups(db: Database, deletedBefore: string): Promise<void> {
  const isExpired = lt(groups.deletedAt, deletedBefore);
  for (const { id } of await db.select({ id: groups.id }).from(groups).where(isExpired)) {
    await db.delete(groups).where(and(eq(groups.id, id), isExpired));
  }
}

/** Skips locked rows: a write can hold one expired row and wait for another, which would deadlock. */
async function purgeSignInRecords(db: Database, now: Date): Promise<void> {
  for (const { table, key } of [
    { table: sessions, key: sessions.id },
    { table: signInCodes, key: signInCodes.email },
    { table: attemptCounters, key: attemptCounters.key },
  ]) {
    const expiredKeys = db
      .select({ key })
      .from(table)
      .where(lt(table.expiresAt, now.toISOString()))
      .for('update', { skipLocked: true });
    await db.delete(table).where(inArray(key, expiredKeys));
  }
}

/** The payload of an undeliverable email holds an address, and an invite code or a support message. */
async function purgeFailedJobs({ pool }: Dependencies): Promise<void> {
  const workerUtils = await makeWorkerUtils({ pgPool: pool });
  try {
    await workerUtils.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] });
  } finally {
    await workerUtils.release();
  }
}

/**
 * Permanently deletes groups and expenses past the retention period, expired sign-in records, and
 * jobs that have used all their attempts.
 */
export async function purgeExpiredData(dependencies: Dependencies, now: Date): Promise<void> {
  const { db } = dependencies;
  const deletedBefore = subDays(now, LIMITS.deletedItemRetentionDays).toISOString();
  await purgeGroups(db, deletedBefore);

  const affectedGroups = await db
    .selectDistinct({ groupId: expenses.groupId })
    .from(expenses)
    .where(lt(expenses.deletedAt, deletedBefore));
  for (const { groupId } of affectedGroups) {
    await db.transaction((transaction) => purgeGroupExpenses(transaction, groupId, deletedBefore));
  }

  await purgeSignInRecords(db, now);
  await purgeFailedJobs(dependencies);
}
