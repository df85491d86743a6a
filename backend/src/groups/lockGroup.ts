import type { Person } from '@tallygrove/core/api/groupSchemas';
import { DomainError } from '@tallygrove/core/errors';
import { eq } from 'drizzle-orm';
import type { Write } from '../sync/runWrite.ts';
import { assertGroupMember, createGroupNotFoundError, getMember } from './assertGroupMember.ts';
import { incrementChangeSequence } from './incrementChangeSequence.ts';
import { type GroupRow, groups } from './tables.ts';

/** A write that holds a group's lock. It stamps each changed row with `group.changeSequence`. */
export interface GroupWrite extends Write {
  group: GroupRow;
  people: Person[];
  /** The person that revisions and activity events name. */
  actor: Person;
}

export function createGroupWrite(
  write: Write,
  group: GroupRow,
  people: Person[],
  actor: Person,
): GroupWrite {
  for (const { userId, removedAt } of people) {
    if (userId && !removedAt) write.changedUserIds.add(userId);
  }
  return { ...write, group, people, actor };
}

export function assertGroupNotDeleted({ id, deletedAt }: GroupRow): void {
  if (deletedAt) throw new DomainError('group_deleted', `groupId (${id}) is deleted`);
}

/** Locks a group for one of its members, also when the group is deleted. */
export async function lockGroupIncludingDeleted(
  write: Write,
  userId: string,
  groupId: string,
): Promise<GroupWrite> {
  const { group, people } = await incrementChangeSequence(write.db, groupId, write.now);
  return createGroupWrite(write, group, people, getMember(people, userId, groupId));
}

/**
 * Locks a non-deleted group for one of its members. To avoid deadlocks, lock several groups in id
 * order, and groups before users.
 */
export async function lockGroup(
  write: Write,
  userId: string,
  groupId: string,
): Promise<GroupWrite> {
  const groupWrite = await lockGroupIncludingDeleted(write, userId, groupId);
  assertGroupNotDeleted(groupWrite.group);
  return groupWrite;
}

async function lockGroupRow({ db }: Write, groupId: string): Promise<GroupRow | undefined> {
  const [group] = await db.select().from(groups).where(eq(groups.id, groupId)).for('no key update');
  return group;
}

/** Like `lockGroup`, for a write that changes no synced row and so needs no new sequence. */
export async function lockGroupWithoutChange(
  write: Write,
  userId: string,
  groupId: string,
): Promise<GroupWrite> {
  const group = await lockGroupRow(write, groupId);
  if (!group) throw createGroupNotFoundError(groupId);
  const { people, actor } = await assertGroupMember(write.db, userId, groupId);
  assertGroupNotDeleted(group);
  return { ...write, group, people, actor };
}

/** Locks a group with no membership check. Returns null when it does not exist. */
export async function lockGroupIfExists(write: Write, groupId: string): Promise<GroupWrite | null> {
  const group = await lockGroupRow(write, groupId);
  return group ? lockGroupAsPerson(write, groupId, group.creatorId) : null;
}

/** Locks a non-deleted group with no membership check, for an invite code or an invitation. */
export async function lockGroupAsCreator(write: Write, groupId: string): Promise<GroupWrite> {
  const groupWrite = await lockGroupIfExists(write, groupId);
  if (!groupWrite) throw createGroupNotFoundError(groupId);
  assertGroupNotDeleted(groupWrite.group);
  return groupWrite;
}

/** Locks a group with no membership check, for a job or a signed callback. */
export async function lockGroupAsPerson(
  write: Write,
  groupId: string,
  personId: string,
): Promise<GroupWrite> {
  const { group, people } = await incrementChangeSequence(write.db, groupId, write.now);
  const actor = people.find(({ id }) => id === personId);
  if (!actor)
    throw new DomainError('person_not_in_group', `personId (${personId}) is not in this group`);
  return createGroupWrite(write, group, people, actor);
}

export async function updateGroup(write: GroupWrite, changes: Partial<GroupRow>): Promise<void> {
  await write.db.update(groups).set(changes).where(eq(groups.id, write.group.id));
  write.group = { ...write.group, ...changes };
}

/**
 * Reserves `count` more sequences and returns the first. A write that changes several expenses gives
 * each its own sequence, because sync pages and cache chunks are sequence ranges.
 */
export async function reserveSequences(write: GroupWrite, count: number): Promise<number> {
  const firstSequence = write.group.changeSequence + 1;
  await updateGroup(write, { changeSequence: write.group.changeSequence + count });
  return firstSequence;
}

export function getActorUserId({ actor }: GroupWrite): string {
  if (!actor.userId) throw new Error(`actor personId (${actor.id}) must have a userId`);
  return actor.userId;
}
