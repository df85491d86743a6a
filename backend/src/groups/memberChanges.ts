import type { Person } from '@tallygrove/core/api/groupSchemas';
import { DomainError } from '@tallygrove/core/errors';
import { findRemovalBlocker } from '@tallygrove/core/groups/findRemovalBlocker';
import { findSuccessor } from '@tallygrove/core/groups/findSuccessor';
import { isActivePerson } from '@tallygrove/core/groups/groupRoles';
import { convertToPlaceholder } from '@tallygrove/core/groups/placeholders';
import { eq } from 'drizzle-orm';
import { recordActivity } from '../activity/recordActivity.ts';
import { deleteClaim } from '../invitations/claims.ts';
import { sendInvitationWithinLimit } from '../invitations/sendInvitation.ts';
import { recurringSeries, seriesColumns } from '../recurring/tables.ts';
import { getUserRow } from '../users/userQueries.ts';
import { activateMember } from './activateMember.ts';
import { findDepartedUserId } from './departures.ts';
import { assertCreatorRights, assertNotPrivatePair } from './groupPermissions.ts';
import { getActorUserId, type GroupWrite, updateGroup } from './lockGroup.ts';
import { areFriends } from './memberships.ts';
import {
  assertBelowMemberLimit,
  getActivePerson,
  getPerson,
  updatePerson,
} from './personQueries.ts';
import { revokeAccess } from './revokeAccess.ts';
import { sumPersonEntries } from './sumPersonEntries.ts';
import { departures } from './tables.ts';

async function assertRemovable({ db, group }: GroupWrite, personId: string): Promise<void> {
  const entries = {
    expenses: await sumPersonEntries(db, group.id, personId),
    series: await db
      .select(seriesColumns)
      .from(recurringSeries)
      .where(eq(recurringSeries.groupId, group.id)),
  };
  const blocker = findRemovalBlocker(entries, personId);
  if (blocker) {
    throw new DomainError(
      blocker,
      `personId (${personId}) must have no balance, pending payment or active series`,
      { personId },
    );
  }
}

async function deactivatePerson(write: GroupWrite, person: Person): Promise<void> {
  await assertRemovable(write, person.id);
  await revokeAccess(write, person);
  await updatePerson(write, { ...person, email: null, removedAt: write.now });
  if (write.group.defaultSplit?.shares.some(({ personId }) => personId === person.id)) {
    await updateGroup(write, { defaultSplit: null });
  }
}

async function leaveGroup(write: GroupWrite): Promise<void> {
  const { group, actor } = write;
  const successor = findSuccessor(write.people, actor.id);
  if (!successor)
    throw new DomainError(
      'last_member',
      `personId (${actor.id}) is the last member with an account`,
    );

  await deactivatePerson(write, actor);
  await write.db
    .insert(departures)
    .values({ groupId: group.id, personId: actor.id, userId: getActorUserId(write) });
  if (group.creatorId === actor.id) await updateGroup(write, { creatorId: successor.id });
  await recordActivity(write, 'member_left', actor.id);
}

/** Any member can remove themselves. Only the creator can remove someone else. */
export async function removePerson(write: GroupWrite, personId: string): Promise<void> {
  assertNotPrivatePair(write);
  if (personId === write.actor.id) return leaveGroup(write);

  assertCreatorRights(write);
  const person = getPerson(write, personId);
  if (!isActivePerson(person)) return;
  await deactivatePerson(write, person);
  await recordActivity(write, 'member_removed', personId);
}

/**
 * Adds a removed person back. A user who left by choice and is not the actor's friend must consent:
 * their person returns as a placeholder, and they get an invitation to become it again.
 */
export async function restorePerson(write: GroupWrite, personId: string): Promise<void> {
  const person = getPerson(write, personId);
  if (isActivePerson(person)) return;
  const departedUserId = await findDepartedUserId(write.db, person);
  const needsConsent =
    departedUserId !== undefined &&
    !(await areFriends(write.db, getActorUserId(write), departedUserId));
  const userId = person.userId ?? departedUserId;

  if (userId && !needsConsent) {
    await activateMember(write, person, userId);
  } else {
    assertBelowMemberLimit(write);
    await deleteClaim(write.db, person);
    await updatePerson(write, { ...convertToPlaceholder(person), removedAt: null });
  }
  if (needsConsent) {
    // The address is not copied to the placeholder, where members could read it.
    const { email } = await getUserRow(write.db, departedUserId);
    await sendInvitationWithinLimit(write, personId, email);
  }
  await recordActivity(write, 'member_added', personId);
}

export async function transferCreatorRole(write: GroupWrite, personId: string): Promise<void> {
  assertNotPrivatePair(write);
  assertCreatorRights(write);
  if (!getActivePerson(write, personId).userId)
    throw new DomainError('invalid_request', `personId (${personId}) must have an account`);
  await updateGroup(write, { creatorId: personId });
  await recordActivity(write, 'group_updated', write.group.id);
}
