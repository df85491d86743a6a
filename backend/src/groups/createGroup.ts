import type { CreateGroupRequest } from '@tallygrove/core/api/groupSchemas';
import { buildGroup } from '@tallygrove/core/groups/buildGroup';
import { buildUserPerson } from '@tallygrove/core/groups/buildPerson';
import type { Write } from '../sync/runWrite.ts';
import { getUserRow } from '../users/userQueries.ts';
import { addPerson } from './addPerson.ts';
import type { GroupWrite } from './lockGroup.ts';
import { lockUsers } from './lockUsers.ts';
import { addMembership } from './memberships.ts';
import { insertPerson } from './personQueries.ts';
import { groups } from './tables.ts';

/** Inserts a group with its people. The caller records the activity event. */
export async function createGroup(
  write: Write,
  userId: string,
  request: CreateGroupRequest,
): Promise<GroupWrite> {
  const group = {
    ...buildGroup(request, write.now),
    changeSequence: 1,
    purgeCount: 0,
    absoluteTotalMinor: 0,
  };
  await write.db.insert(groups).values(group);
  await lockUsers(write, {
    userIds: [userId, ...request.people.flatMap((person) => person.userId ?? [])],
    emails: request.people.flatMap((person) => person.email ?? []),
  });

  const actor = buildUserPerson(group.id, request.creatorId, await getUserRow(write.db, userId));
  const groupWrite: GroupWrite = { ...write, group, actor, people: [] };
  await insertPerson(groupWrite, actor);
  await addMembership(groupWrite, userId, actor.id);
  for (const newPerson of request.people) await addPerson(groupWrite, newPerson);
  return groupWrite;
}
