import { DomainError } from '@tallygrove/core/errors';
import { LIMITS } from '@tallygrove/core/limits';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database.ts';
import { memoizeQuery } from '../db/memoizeQuery.ts';
import { updateUser } from '../users/userQueries.ts';
import type { GroupWrite } from './lockGroup.ts';
import { type GroupRow, groups, memberships } from './tables.ts';

interface Membership {
  group: GroupRow;
  personId: string;
  membershipNumber: number;
}

const getMembershipsQuery = memoizeQuery((db) =>
  db
    .select({
      group: groups,
      personId: memberships.personId,
      membershipNumber: memberships.membershipNumber,
    })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(eq(memberships.userId, sql.placeholder('userId')))
    .orderBy(memberships.groupId)
    .prepare('list_memberships'),
);

/** Lists the user's groups in id order, deleted ones included. */
export function listMemberships(db: Database, userId: string): Promise<Membership[]> {
  return getMembershipsQuery(db).execute({ userId });
}

export async function addMembership(
  write: GroupWrite,
  userId: string,
  personId: string,
): Promise<void> {
  const { userSequence } = await updateUser(write, userId);
  if (
    (await write.db.$count(memberships, eq(memberships.userId, userId))) >= LIMITS.userGroupCount
  ) {
    throw new DomainError(
      'user_group_limit',
      `a user must not exceed ${LIMITS.userGroupCount} groups and friendships`,
    );
  }
  await write.db.insert(memberships).values({
    userId,
    personId,
    groupId: write.group.id,
    membershipNumber: userSequence,
    lastReadSequence: write.group.changeSequence - 1,
  });
}

/** Two users are friends while they share a non-deleted group or private pair. */
export async function areFriends(
  db: Database,
  userId: string,
  otherUserId: string,
): Promise<boolean> {
  const otherMemberships = alias(memberships, 'other_memberships');
  const rows = await db
    .select({ groupId: memberships.groupId })
    .from(memberships)
    .innerJoin(otherMemberships, eq(otherMemberships.groupId, memberships.groupId))
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(
      and(
        eq(memberships.userId, userId),
        eq(otherMemberships.userId, otherUserId),
        isNull(groups.deletedAt),
      ),
    )
    .limit(1);
  return rows.length > 0;
}
