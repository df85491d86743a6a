import type { ReadPosition } from '@tallygrove/core/api/activitySchemas';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { listMemberships } from '../groups/memberships.ts';

/** A position only advances, and never past its group's sequence, so later events stay unread. */
export async function advanceReadPositions(
  db: Database,
  userId: string,
  positions: ReadPosition[],
): Promise<void> {
  // The rows are locked in group order first, so that two concurrent requests cannot deadlock.
  await db.execute(sql`
    with advanced as materialized (
      select groups.id as group_id,
        least(positions."changeSequence", groups.change_sequence) as read_sequence
      from jsonb_to_recordset(${JSON.stringify(positions)}::jsonb)
        as positions("groupId" uuid, "changeSequence" bigint)
      join groups on groups.id = positions."groupId"
      join memberships on memberships.group_id = groups.id and memberships.user_id = ${userId}
      where memberships.last_read_sequence < positions."changeSequence"
      order by groups.id
      for no key update of memberships
    )
    update memberships
    set last_read_sequence = greatest(last_read_sequence, advanced.read_sequence)
    from advanced
    where memberships.user_id = ${userId} and memberships.group_id = advanced.group_id`);
}

export async function listLatestPositions(db: Database, userId: string): Promise<ReadPosition[]> {
  const userMemberships = await listMemberships(db, userId);
  return userMemberships.map(({ group }) => ({
    groupId: group.id,
    changeSequence: group.changeSequence,
  }));
}
