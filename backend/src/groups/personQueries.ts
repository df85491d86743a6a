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

export async function insertPerson(write: GroupWrite, person: Person): Promise<void> {
  const maxMemberCount = write.group.isPrivatePair ? 2 : LIMITS.groupMemberCount;
  if (write.people.filter(isActivePerson).length >= maxMemberCount) {
    throw new DomainError(
      'group_member_limit',
      `this group must not exceed ${maxMemberCount} members`,
    );
  }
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
