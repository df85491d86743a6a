import type { Person } from '@tallygrove/core/api/groupSchemas';
import { DomainError } from '@tallygrove/core/errors';
import { isActivePerson } from '@tallygrove/core/groups/groupRoles';
import { LIMITS } from '@tallygrove/core/limits';
import { and, eq } from 'drizzle-orm';
import type { GroupWrite } from './lockGroup.ts';
import { people } from './tables.ts';

export function getPerson(write: GroupWrite, personId: string): Person {
  const person = write.people.find(({ id }) => id === personId);
  if (!person)
    throw new DomainError('person_not_in_group', `personId (${personId}) is not in this group`);
  return person;
}

export function getActivePerson(write: GroupWrite, personId: string): Person {
  const person = getPerson(write, personId);
  if (!isActivePerson(person))
    throw new DomainError('not_found', `personId (${personId}) was removed from this group`);
  return person;
}

export function getActivePlaceholder(write: GroupWrite, personId: string): Person {
  const person = getActivePerson(write, personId);
  if (person.userId)
    throw new DomainError('person_already_claimed', `personId (${personId}) has an account`);
  return person;
}

export function assertBelowMemberLimit(write: GroupWrite): void {
  const maxMemberCount = write.group.isPrivatePair ? 2 : LIMITS.groupMemberCount;
  if (write.people.filter(isActivePerson).length >= maxMemberCount) {
    throw new DomainError(
      'group_member_limit',
      `this group must not exceed ${maxMemberCount} members`,
    );
  }
}

export async function insertPerson(write: GroupWrite, person: Person): Promise<void> {
  assertBelowMemberLimit(write);
  await write.db.insert(people).values({ ...person, changeSequence: write.group.changeSequence });
  write.people = [...write.people, person];
}

export async function updatePerson(write: GroupWrite, person: Person): Promise<void> {
  await write.db
    .update(people)
    .set({ ...person, changeSequence: write.group.changeSequence })
    .where(and(eq(people.groupId, write.group.id), eq(people.id, person.id)));
  write.people = write.people.map((other) => (other.id === person.id ? person : other));
}
