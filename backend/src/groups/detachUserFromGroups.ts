import { compareStrings } from '@tallygrove/core/compareStrings';
import { findSuccessor } from '@tallygrove/core/groups/findSuccessor';
import { convertToPlaceholder } from '@tallygrove/core/groups/placeholders';
import { eq } from 'drizzle-orm';
import { uuidv7 } from 'uuidv7';
import { deleteClaim } from '../invitations/claims.ts';
import { listInvitedEmails } from '../invitations/groupInvitations.ts';
import type { Write } from '../sync/runWrite.ts';
import { deleteDeparture, findUserPerson } from './departures.ts';
import { type GroupWrite, lockGroupAsPerson, updateGroup } from './lockGroup.ts';
import { assertAllGroupsLocked } from './lockUserGroups.ts';
import { lockUsers } from './lockUsers.ts';
import { updatePerson } from './personQueries.ts';
import { revokeAccess } from './revokeAccess.ts';
import { departures, people } from './tables.ts';

/** Locks, in id order, every group that the user is or was in. */
async function lockCurrentAndFormerGroups(write: Write, userId: string): Promise<GroupWrite[]> {
  const { db } = write;
  const rows = await db
    .select({ groupId: people.groupId, personId: people.id })
    .from(people)
    .where(eq(people.userId, userId))
    .union(
      db
        .select({ groupId: departures.groupId, personId: departures.personId })
        .from(departures)
        .where(eq(departures.userId, userId)),
    );
  rows.sort((left, right) => compareStrings(left.groupId, right.groupId));
  const groupWrites: GroupWrite[] = [];
  for (const { groupId, personId } of rows)
    groupWrites.push(await lockGroupAsPerson(write, groupId, personId));
  return groupWrites;
}

async function detachUserFromGroup(
  write: GroupWrite,
  userId: string,
  contactId: string,
): Promise<void> {
  const person = await findUserPerson(write, userId);
  if (!person) return;
  await revokeAccess(write, person);
  await deleteClaim(write.db, person);
  await deleteDeparture(write.db, person);
  await updatePerson(write, { ...convertToPlaceholder(person), contactId });

  const successor = findSuccessor(write.people, person.id);
  if (!successor) return updateGroup(write, { deletedAt: write.group.deletedAt ?? write.now });
  if (write.group.creatorId === person.id) await updateGroup(write, { creatorId: successor.id });
  // Whoever claims `person` next has the creator's rights too, and could undo the successor's claim.
  if (write.group.isPrivatePair) await deleteClaim(write.db, successor);
}

/**
 * Turns all of a user's people into placeholders, so that the account can be deleted with no change
 * to any balance. They share one contactId and so remain one friend. A group with no other user is
 * marked deleted, for the purge job. Call it first in a `runAccountWrite`.
 */
export async function detachUserFromGroups(write: Write, userId: string): Promise<void> {
  const groupWrites = await lockCurrentAndFormerGroups(write, userId);
  const emails: string[] = [];
  for (const groupWrite of groupWrites) emails.push(...(await listInvitedEmails(groupWrite)));
  await lockUsers(write, { userIds: [userId], emails });
  await assertAllGroupsLocked(write.db, userId, groupWrites);

  const contactId = uuidv7();
  for (const groupWrite of groupWrites) await detachUserFromGroup(groupWrite, userId, contactId);
}
