import { DomainError } from '@tallygrove/core/errors';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { runWrite, type Write } from '../sync/runWrite.ts';
import { lockUser } from '../users/userQueries.ts';
import { findMember } from './assertGroupMember.ts';
import { incrementChangeSequence } from './incrementChangeSequence.ts';
import { createGroupWrite, type GroupWrite } from './lockGroup.ts';
import { memberships } from './tables.ts';

const MAX_ATTEMPT_COUNT = 10;

class ConcurrentJoinError extends Error {}

async function listGroupIds(db: Database, userId: string): Promise<string[]> {
  const rows = await db
    .select({ groupId: memberships.groupId })
    .from(memberships)
    .where(eq(memberships.userId, userId))
    .orderBy(memberships.groupId);
  return rows.map(({ groupId }) => groupId);
}

function isGroupListOutdated(error: unknown): boolean {
  const isGroupPurged = error instanceof DomainError && error.code === 'group_not_found';
  return isGroupPurged || error instanceof ConcurrentJoinError;
}

/**
 * Runs a write that lists a user's groups, locks them and then locks the user. It starts again when
 * the list changes in between, because locking another group last would break the lock order.
 */
export async function runAccountWrite<Result>(
  dependencies: Dependencies,
  applyWrite: (write: Write) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await runWrite(dependencies, applyWrite);
    } catch (error) {
      if (!isGroupListOutdated(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

/** Call it within `runAccountWrite` while holding the user's lock, which blocks further joins. */
export async function assertAllGroupsLocked(
  db: Database,
  userId: string,
  groupWrites: GroupWrite[],
): Promise<void> {
  const lockedGroupIds = new Set(groupWrites.map(({ group }) => group.id));
  for (const groupId of await listGroupIds(db, userId)) {
    if (!lockedGroupIds.has(groupId))
      throw new ConcurrentJoinError(`userId (${userId}) joined groupId (${groupId}) concurrently`);
  }
}

/** Locks a user's groups, then the user. Leaves `updatedAt`, which orders the group list, unchanged. */
export async function lockUserGroups(write: Write, userId: string): Promise<GroupWrite[]> {
  const groupWrites: GroupWrite[] = [];
  for (const groupId of await listGroupIds(write.db, userId)) {
    const { group, people } = await incrementChangeSequence(write.db, groupId, null);
    // A concurrent write can remove the user until this one holds the group's lock.
    const actor = findMember(people, userId);
    if (actor) groupWrites.push(createGroupWrite(write, group, people, actor));
  }
  await lockUser(write.db, userId);
  await assertAllGroupsLocked(write.db, userId, groupWrites);
  return groupWrites;
}
