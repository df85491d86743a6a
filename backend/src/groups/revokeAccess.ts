import type { Person } from '@tallygrove/core/api/groupSchemas';
import { and, eq, isNull, or } from 'drizzle-orm';
import { closeInvitations } from '../invitations/groupInvitations.ts';
import { deactivateInviteCodes } from '../invitations/inviteCodes.ts';
import { invitations, inviteCodes } from '../invitations/tables.ts';
import { getUserRow } from '../users/userQueries.ts';
import type { GroupWrite } from './lockGroup.ts';
import { memberships } from './tables.ts';

/**
 * Ends a person's membership, withdraws the invitations to and from them, and resets the codes
 * that they could know: a placeholder's own, or every code that members can read.
 */
export async function revokeAccess(write: GroupWrite, { id, userId }: Person): Promise<void> {
  await write.db
    .delete(memberships)
    .where(and(eq(memberships.groupId, write.group.id), eq(memberships.personId, id)));
  const user = userId ? await getUserRow(write.db, userId) : undefined;
  await closeInvitations(
    write,
    or(
      eq(invitations.personId, id),
      eq(invitations.inviterId, id),
      user && eq(invitations.email, user.email),
    ),
  );
  await deactivateInviteCodes(
    write,
    'reset',
    userId ? isNull(inviteCodes.invitationId) : eq(inviteCodes.personId, id),
  );
}
