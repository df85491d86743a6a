import { eq } from 'drizzle-orm';
import type { Dependencies } from '../dependencies.ts';
import { lockGroupIfExists } from '../groups/lockGroup.ts';
import { updatePerson } from '../groups/personQueries.ts';
import { people } from '../groups/tables.ts';
import { runWrite, type Write } from '../sync/runWrite.ts';
import { closeInvitations } from './groupInvitations.ts';
import { invitations } from './tables.ts';

async function removeEmailFromGroup(write: Write, groupId: string, email: string): Promise<void> {
  const groupWrite = await lockGroupIfExists(write, groupId);
  if (!groupWrite) return;
  await closeInvitations(groupWrite, eq(invitations.email, email));
  // A placeholder has an address but no invitation when the rate limit skipped it.
  for (const person of groupWrite.people) {
    if (person.email === email) await updatePerson(groupWrite, { ...person, email: null });
  }
}

/**
 * Removes `email` from the invitations and placeholders of every group, deleted ones included. Each
 * group has its own transaction: locking these with the user's own groups would break the id order.
 */
export async function removeInvitedEmail(dependencies: Dependencies, email: string): Promise<void> {
  const { db } = dependencies;
  const rows = await db
    .select({ groupId: invitations.groupId })
    .from(invitations)
    .where(eq(invitations.email, email))
    .union(db.select({ groupId: people.groupId }).from(people).where(eq(people.email, email)));
  for (const { groupId } of rows) {
    await runWrite(dependencies, (write) => removeEmailFromGroup(write, groupId, email));
  }
}
