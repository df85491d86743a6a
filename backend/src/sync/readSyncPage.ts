import type { AccountData, GroupChanges, SyncPage } from '@tallygrove/core/api/syncSchemas';
import { countUnreadActivity } from '../activity/countUnreadActivity.ts';
import { listBudgets } from '../budgets/listBudgets.ts';
import type { Database } from '../db/database.ts';
import { getOnlyRow } from '../db/getOnlyRow.ts';
import { listMemberships } from '../groups/memberships.ts';
import type { GroupRow } from '../groups/tables.ts';
import { listInvitations } from '../invitations/listInvitations.ts';
import type { UserRow } from '../users/tables.ts';
import { getUserRow, toUser } from '../users/userQueries.ts';
import { type Cursor, encodeCursor, type GroupPosition } from './cursor.ts';
import { readGroupChanges } from './readGroupChanges.ts';
import { syncEpoch } from './tables.ts';

/** A sequence stamps at most one expense or comment, so this bounds the size of a page. */
const SEQUENCES_PER_PAGE = 2000;

async function readAccountData(db: Database, user: UserRow): Promise<AccountData> {
  return {
    user: toUser(user),
    budgets: await listBudgets(db, user.id),
    invitations: await listInvitations(db, user.email),
  };
}

/** Returns 0, which starts a snapshot, for a position from before a purge or ahead of the server. */
function getStartSequence(group: GroupRow, position: GroupPosition | undefined): number {
  const isUsable =
    position?.purgeCount === group.purgeCount && position.sequence <= group.changeSequence;
  return isUsable ? position.sequence : 0;
}

/** `db` must be a snapshot transaction, so that the rows match the sequences in the new cursor. */
export async function readSyncPage(
  db: Database,
  userId: string,
  requestCursor: Cursor | null,
): Promise<SyncPage> {
  const { epoch } = getOnlyRow(await db.select().from(syncEpoch));
  const cursor = requestCursor?.epoch === epoch ? requestCursor : null;
  const user = await getUserRow(db, userId);
  const userMemberships = await listMemberships(db, userId);

  const changes: GroupChanges[] = [];
  const positions = new Map<number, GroupPosition>();
  let remainingSequenceCount = SEQUENCES_PER_PAGE;
  let hasMore = false;

  for (const { group, membershipNumber } of userMemberships) {
    const startSequence = getStartSequence(group, cursor?.positions.get(membershipNumber));
    const endSequence = Math.min(group.changeSequence, startSequence + remainingSequenceCount);
    if (endSequence > startSequence) {
      changes.push({
        ...(await readGroupChanges(db, group, startSequence, endSequence)),
        isSnapshot: startSequence === 0,
      });
    }
    positions.set(membershipNumber, { sequence: endSequence, purgeCount: group.purgeCount });
    remainingSequenceCount -= endSequence - startSequence;
    hasMore ||= endSequence < group.changeSequence;
  }

  return {
    cursor: encodeCursor({ epoch, userSequence: user.userSequence, positions }),
    epoch,
    hasMore,
    account: cursor?.userSequence === user.userSequence ? null : await readAccountData(db, user),
    groupIds: userMemberships.map(({ group }) => group.id),
    changes,
    unreadActivityCount: await countUnreadActivity(db, userId),
  };
}
