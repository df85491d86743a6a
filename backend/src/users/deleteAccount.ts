import { eq } from 'drizzle-orm';
import { disconnectSessions } from '../auth/disconnectSessions.ts';
import { revokeAllSessions } from '../auth/sessions.ts';
import { signInCodes } from '../auth/tables.ts';
import type { Dependencies } from '../dependencies.ts';
import { detachUserFromGroups } from '../groups/detachUserFromGroups.ts';
import { runAccountWrite } from '../groups/lockUserGroups.ts';
import { removeInvitedEmail } from '../invitations/removeInvitedEmail.ts';
import { mutationOutcomes } from '../sync/tables.ts';
import { users } from './tables.ts';
import { getUserRow } from './userQueries.ts';

/**
 * Budgets and support requests cascade with the user's row. The `deleteUnusedImages` job removes
 * the user's photos afterwards.
 */
export async function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  const { email } = await getUserRow(dependencies.db, userId);
  await removeInvitedEmail(dependencies, email);

  const revokedSessions = await runAccountWrite(dependencies, async (write) => {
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
