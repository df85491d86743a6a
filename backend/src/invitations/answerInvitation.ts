import type { JoinResponse } from '@tallygrove/core/api/invitationSchemas';
import { DomainError } from '@tallygrove/core/errors';
import { and, eq } from 'drizzle-orm';
import { lockGroupAsCreator } from '../groups/lockGroup.ts';
import { getActivePlaceholder } from '../groups/personQueries.ts';
import type { Write } from '../sync/runWrite.ts';
import { getUserRow } from '../users/userQueries.ts';
import { closeInvitations } from './groupInvitations.ts';
import { joinGroup } from './joinGroup.ts';
import { type InvitationRow, invitations } from './tables.ts';

async function getOwnInvitation(
  { db }: Write,
  userId: string,
  invitationId: string,
): Promise<InvitationRow> {
  const { email } = await getUserRow(db, userId);
  const [invitation] = await db
    .select()
    .from(invitations)
    .where(and(eq(invitations.email, email), eq(invitations.id, invitationId)));
  if (!invitation)
    throw new DomainError('not_found', `invitationId (${invitationId}) is not open for the caller`);
  return invitation;
}

export async function acceptInvitation(
  write: Write,
  userId: string,
  invitationId: string,
): Promise<JoinResponse> {
  const { groupId } = await getOwnInvitation(write, userId, invitationId);
  const groupWrite = await lockGroupAsCreator(write, groupId);
  // A concurrent request can close the invitation until this one holds the group's lock.
  const { personId } = await getOwnInvitation(write, userId, invitationId);
  await joinGroup(groupWrite, userId, getActivePlaceholder(groupWrite, personId));
  return { groupId };
}

/** The placeholder stays in the group, with its expenses. */
export async function declineInvitation(
  write: Write,
  userId: string,
  invitationId: string,
): Promise<void> {
  const { groupId } = await getOwnInvitation(write, userId, invitationId);
  await closeInvitations(
    await lockGroupAsCreator(write, groupId),
    eq(invitations.id, invitationId),
  );
}
