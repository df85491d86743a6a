import type { Person } from '@tallygrove/core/api/groupSchemas';
import { linkPersonToUser } from '@tallygrove/core/groups/buildPerson';
import { isActivePerson } from '@tallygrove/core/groups/groupRoles';
import { getUserRow } from '../users/userQueries.ts';
import { deleteDeparture } from './departures.ts';
import type { GroupWrite } from './lockGroup.ts';
import { addMembership } from './memberships.ts';
import { assertBelowMemberLimit, updatePerson } from './personQueries.ts';

/** Gives a user access to the group as an existing person, who takes the user's current profile. */
export async function activateMember(
  write: GroupWrite,
  person: Person,
  userId: string,
): Promise<void> {
  if (!isActivePerson(person)) assertBelowMemberLimit(write);
  await addMembership(write, userId, person.id);
  await deleteDeparture(write.db, person);
  const user = await getUserRow(write.db, userId);
  await updatePerson(write, { ...linkPersonToUser(person, user), removedAt: null });
}
