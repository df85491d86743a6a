import type { NewPerson } from '@tallygrove/core/api/groupSchemas';
import { DomainError } from '@tallygrove/core/errors';
import { buildPerson, buildUserPerson } from '@tallygrove/core/groups/buildPerson';
import { sendInvitationWithinLimit } from '../invitations/sendInvitation.ts';
import { getUserRow } from '../users/userQueries.ts';
import { findUserPerson } from './departures.ts';
import { getActorUserId, type GroupWrite } from './lockGroup.ts';
import { lockUsers } from './lockUsers.ts';
import { addMembership, areFriends } from './memberships.ts';
import { insertPerson } from './personQueries.ts';

async function addFriend(write: GroupWrite, personId: string, friendUserId: string): Promise<void> {
  if (await findUserPerson(write, friendUserId)) {
    throw new DomainError(
      'already_member',
      `userId (${friendUserId}) already has a person in this group`,
    );
  }
  // Locked first, so that the friend's profile edit or account deletion is complete or has to wait.
  await lockUsers(write, { userIds: [friendUserId] });
  if (!(await areFriends(write.db, getActorUserId(write), friendUserId))) {
    throw new DomainError('not_found', `userId (${friendUserId}) is not a friend of the caller`);
  }
  await insertPerson(
    write,
    buildUserPerson(write.group.id, personId, await getUserRow(write.db, friendUserId)),
  );
  await addMembership(write, friendUserId, personId);
}

/** Adds an existing friend as a member, or anyone else as a placeholder, invited if it has an email. */
export async function addPerson(write: GroupWrite, newPerson: NewPerson): Promise<void> {
  if (newPerson.userId) return addFriend(write, newPerson.id, newPerson.userId);
  await insertPerson(write, buildPerson(write.group.id, newPerson));
  if (newPerson.email) await sendInvitationWithinLimit(write, newPerson.id, newPerson.email);
}
