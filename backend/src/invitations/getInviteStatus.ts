import type { InviteStatus } from '@tallygrove/core/api/invitationSchemas';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { assertGroupMember } from '../groups/assertGroupMember.ts';
import { claims, invitations } from './tables.ts';

export async function getInviteStatus(
  db: Database,
  userId: string,
  groupId: string,
): Promise<InviteStatus> {
  const { people } = await assertGroupMember(db, userId, groupId);
  const claimRows = await db.select().from(claims).where(eq(claims.groupId, groupId));
  const invitationRows = await db
    .select()
    .from(invitations)
    .where(eq(invitations.groupId, groupId));
  const invitedPersonIds = new Set(invitationRows.map(({ personId }) => personId));
  return {
    claimedPersonIds: claimRows.map(({ personId }) => personId),
    // Closing an invitation clears the placeholder's email, so these never had one.
    unsentPersonIds: people
      .filter(({ id, email }) => email !== null && !invitedPersonIds.has(id))
      .map(({ id }) => id),
  };
}
