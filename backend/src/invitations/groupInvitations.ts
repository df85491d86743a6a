import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { GroupWrite } from '../groups/lockGroup.ts';
import { lockUsers } from '../groups/lockUsers.ts';
import { getPerson, updatePerson } from '../groups/personQueries.ts';
import { updateUser } from '../users/userQueries.ts';
import { deactivateInviteCodes } from './inviteCodes.ts';
import { invitations, inviteCodes } from './tables.ts';

export async function listInvitedEmails({ db, group }: GroupWrite): Promise<string[]> {
  const rows = await db.select().from(invitations).where(eq(invitations.groupId, group.id));
  return rows.map(({ email }) => email);
}

/** Makes the devices of the accounts with these addresses fetch their invitations again. */
export async function invalidateInvitationLists(
  write: GroupWrite,
  emails: string[],
): Promise<void> {
  for (const userId of await lockUsers(write, { emails })) await updateUser(write, userId);
}

/** Deletes the group's invitations that match `condition`, and resets the codes in their emails. */
export async function closeInvitations(
  write: GroupWrite,
  condition: SQL | undefined,
): Promise<void> {
  const rows = await write.db
    .delete(invitations)
    .where(and(eq(invitations.groupId, write.group.id), condition))
    .returning();
  if (rows.length === 0) return;

  const invitationIds = rows.map(({ id }) => id);
  const emails = rows.map(({ email }) => email);
  await deactivateInviteCodes(write, 'reset', inArray(inviteCodes.invitationId, invitationIds));
  for (const { personId } of rows)
    await updatePerson(write, { ...getPerson(write, personId), email: null });
  await invalidateInvitationLists(write, emails);
}
