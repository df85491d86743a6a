import type { Person } from '@tallygrove/core/api/groupSchemas';
import { buildUserPerson } from '@tallygrove/core/groups/buildPerson';
import { isActivePerson } from '@tallygrove/core/groups/groupRoles';
import { eq, inArray, or } from 'drizzle-orm';
import { uuidv7 } from 'uuidv7';
import { recordActivity } from '../activity/recordActivity.ts';
import { activateMember } from '../groups/activateMember.ts';
import { findUserPerson } from '../groups/departures.ts';
import type { GroupWrite } from '../groups/lockGroup.ts';
import { lockUsers } from '../groups/lockUsers.ts';
import { insertPerson } from '../groups/personQueries.ts';
import type { UserRow } from '../users/tables.ts';
import { getUserRow } from '../users/userQueries.ts';
import { insertClaim } from './claims.ts';
import { closeInvitations, listInvitedEmails } from './groupInvitations.ts';
import { deactivateInviteCodes } from './inviteCodes.ts';
import { invitations, inviteCodes } from './tables.ts';

async function claimOrInsertPerson(
  write: GroupWrite,
  user: UserRow,
  placeholder: Person | null,
): Promise<Person> {
  if (placeholder) {
    await insertClaim(write.db, placeholder);
    return placeholder;
  }
  const person = buildUserPerson(write.group.id, uuidv7(), user);
  await insertPerson(write, person);
  return person;
}

/**
 * Makes a user a member, as `placeholder` or else as a new person. A user is one person in a group,
 * so a former member always returns as their earlier person, and a current member stays as is.
 */
export async function joinGroup(
  write: GroupWrite,
  userId: string,
  placeholder: Person | null,
): Promise<void> {
  await lockUsers(write, { userIds: [userId], emails: await listInvitedEmails(write) });
  const user = await getUserRow(write.db, userId);
  const isAddressedToUser = eq(invitations.email, user.email);
  const ownPerson = await findUserPerson(write, userId);
  if (ownPerson?.userId && isActivePerson(ownPerson)) {
    await closeInvitations(write, isAddressedToUser);
    return;
  }

  const person = ownPerson ?? (await claimOrInsertPerson(write, user, placeholder));
  const personIds = placeholder ? [person.id, placeholder.id] : [person.id];
  await deactivateInviteCodes(write, 'used', inArray(inviteCodes.personId, personIds));
  await closeInvitations(write, or(isAddressedToUser, inArray(invitations.personId, personIds)));
  await activateMember(write, person, userId);
  await recordActivity({ ...write, actor: person }, 'member_joined', person.id);
}
