import { eq } from 'drizzle-orm';
import { disconnectSessions } from '../auth/disconnectSessions.ts';
import { revokeAllSessions } from '../auth/sessions.ts';
import { signInCodes } from '../auth/tables.ts';
import type { Dependencies } from '../dependencies.ts';
import { detachUserFromGroups } from '../groups/detachUserFromGroups.ts';
import { lockGroupAsCreator } from '../groups/lockGroup.ts';
import { closeInvitations } from '../invitations/groupInvitations.ts';
import { invitations } from '../invitations/tables.ts';
import { runWrite } from '../sync/runWrite.ts';
import { mutationOutcomes } from '../sync/tables.ts';
import { users } from './tables.ts';
import { getUserRow } from './userQueries.ts';

/** Uses one transaction a group: locking these with the user's own groups would break the id order. */
async function closeInvitationsTo(dependencies: Dependencies, email: string): Promise<void> {
  const isAddressed = eq(invitations.email, email);
  for (const { groupId } of await dependencies.db.select().from(invitations).where(isAddressed)) {
    await runWrite(dependencies, async (write) =>
      closeInvitations(await lockGroupAsCreator(write, groupId), isAddressed),
    );
  }
}

/**
 * Budgets and support requests cascade with the user's row. The `deleteUnusedImages` job removes
 * the user's photos afterwards.
 */
export async function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  const { email } = await getUserRow(dependencies.db, userId);
  await closeInvitationsTo(dependencies, email);

  const revokedSessions = await runWrite(dependencies, async (write) => {
    const { db } = write;
    await detachUserFromGroups(write, userId);
    await db.delete(mutationOutcomes).where(eq(mutationOutcomes.userId, userId));
    await db.delete(signInCodes).where(eq(signInCodes.email, email));
    const sessions = await revokeAllSessions(db, userId);
    await db.delete(users).where(eq(users.id, userId));
    return sessions;
  });
  await disconnectSessions(dependencies, revokedSessions);
}
