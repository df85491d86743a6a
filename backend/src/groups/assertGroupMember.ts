import type { Person } from '@tallygrove/core/api/groupSchemas';
import { DomainError } from '@tallygrove/core/errors';
import { isActivePerson } from '@tallygrove/core/groups/groupRoles';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { memoizeQuery } from '../db/memoizeQuery.ts';
import { people, personColumns } from './tables.ts';

export function createGroupNotFoundError(groupId: string): DomainError {
  return new DomainError(
    'group_not_found',
    `groupId (${groupId}) does not exist or the caller is not a member`,
  );
}

const getPeopleQuery = memoizeQuery((db) =>
  db
    .select(personColumns)
    .from(people)
    .where(eq(people.groupId, sql.placeholder('groupId')))
    .orderBy(people.id)
    .prepare('list_people'),
);

export function listPeople(db: Database, groupId: string): Promise<Person[]> {
  return getPeopleQuery(db).execute({ groupId });
}

export function findMember(groupPeople: Person[], userId: string): Person | undefined {
  return groupPeople.find((person) => person.userId === userId && isActivePerson(person));
}

/** The one membership check. Anyone but a current member gets the same 404 as for an unknown group. */
export function getMember(groupPeople: Person[], userId: string, groupId: string): Person {
  const member = findMember(groupPeople, userId);
  if (!member) throw createGroupNotFoundError(groupId);
  return member;
}

export async function assertGroupMember(
  db: Database,
  userId: string,
  groupId: string,
): Promise<{ actor: Person; people: Person[] }> {
  const groupPeople = await listPeople(db, groupId);
  return { actor: getMember(groupPeople, userId, groupId), people: groupPeople };
}
