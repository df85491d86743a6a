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

async function addFriend(write: GroupWrite, newPerson: NewPerson, userId: string): Promise<void> {
  const { db, group } = write;
  if (await findUserPerson(write, userId))
    throw new DomainError(
      'already_member',
      `userId (${userId}) already has a person in this group`,
    );

  // Locked first, so that the friend's profile edit or account deletion is complete or has to wait.
  await lockUsers(write, { userIds: [userId] });
  if (!(await areFriends(db, getActorUserId(write), userId))) {
    // A friendship can end while a device is offline, and its queued expenses still need the person.
    return insertPerson(write, buildPerson(group.id, { ...newPerson, userId: null, email: null }));
  }
  await insertPerson(write, buildUserPerson(group.id, newPerson.id, await getUserRow(db, userId)));
  await addMembership(write, userId, newPerson.id);
}

/** Adds an existing friend as a member, or anyone else as a placeholder, invited if it has an email. */
export async function addPerson(write: GroupWrite, newPerson: NewPerson): Promise<void> {
  if (newPerson.userId) return addFriend(write, newPerson, newPerson.userId);
  await insertPerson(write, buildPerson(write.group.id, newPerson));
  if (newPerson.email) await sendInvitationWithinLimit(write, newPerson.id, newPerson.email);
}
