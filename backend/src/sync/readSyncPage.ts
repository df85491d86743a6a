import type { AccountData, SyncPage } from '@tallygrove/core/api/syncSchemas';
import { countUnreadActivity } from '../activity/countUnreadActivity.ts';
import { listBudgets } from '../budgets/listBudgets.ts';
import type { Database } from '../db/database.ts';
import { getOnlyRow } from '../db/getOnlyRow.ts';
import { memoizeQuery } from '../db/memoizeQuery.ts';
import { listMemberships } from '../groups/memberships.ts';
import type { GroupRow } from '../groups/tables.ts';
import { listInvitations } from '../invitations/listInvitations.ts';
import type { UserRow } from '../users/tables.ts';
import { getUserRow, toUser } from '../users/userQueries.ts';
import { type Cursor, encodeCursor, type GroupPosition } from './cursor.ts';
import { readGroupChanges } from './readGroupChanges.ts';
import { limitRangeSize } from './sequenceRange.ts';
import { serializeWithArray } from './serializeWithArray.ts';
import { syncEpoch } from './tables.ts';

/** A sequence stamps at most one expense or comment, so this bounds the row count of a page. */
const SEQUENCES_PER_PAGE = 2000;
/** An itemized expense can have 800 kB, so a page also ends at about this size. */
const BYTES_PER_PAGE = 8_000_000;

const getEpochQuery = memoizeQuery((db) => db.select().from(syncEpoch).prepare('get_sync_epoch'));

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

/**
 * Returns the JSON text of a `SyncPage`. `db` must be a snapshot transaction, so that the rows match
 * the sequences in the new cursor.
 */
export async function readSyncPage(
  db: Database,
  userId: string,
  requestCursor: Cursor | null,
): Promise<string> {
  const { epoch } = getOnlyRow(await getEpochQuery(db).execute());
  const cursor = requestCursor?.epoch === epoch ? requestCursor : null;
  const user = await getUserRow(db, userId);
  const userMemberships = await listMemberships(db, userId);

  const jsonChanges: string[] = [];
  const positions = new Map<number, GroupPosition>();
  let remainingSequenceCount = SEQUENCES_PER_PAGE;
  let remainingByteCount = BYTES_PER_PAGE;
  let hasMore = false;

  for (const { group, membershipNumber } of userMemberships) {
    let sequence = getStartSequence(group, cursor?.positions.get(membershipNumber));
    const throughSequence = Math.min(group.changeSequence, sequence + remainingSequenceCount);
    if (throughSequence > sequence && remainingByteCount > 0) {
      const maxRange = { afterSequence: sequence, throughSequence };
      const range = await limitRangeSize(db, group.id, maxRange, remainingByteCount);
      const json = await readGroupChanges(db, group, range);
      jsonChanges.push(json);
      remainingByteCount -= json.length;
      remainingSequenceCount -= range.throughSequence - sequence;
      sequence = range.throughSequence;
    }
    positions.set(membershipNumber, { sequence, purgeCount: group.purgeCount });
    hasMore ||= sequence < group.changeSequence;
  }

  const fields: Omit<SyncPage, 'changes'> = {
    cursor: encodeCursor({ epoch, userSequence: user.userSequence, positions }),
    epoch,
    hasMore,
    account: cursor?.userSequence === user.userSequence ? null : await readAccountData(db, user),
    groupIds: userMemberships.map(({ group }) => group.id),
    unreadActivityCount: await countUnreadActivity(db, userId),
  };
  return serializeWithArray(fields, 'changes', jsonChanges);
}
