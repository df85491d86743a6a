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
  await db.execute(sql`
    update memberships
    set last_read_sequence = least(positions."changeSequence", groups.change_sequence)
    from jsonb_to_recordset(${JSON.stringify(positions)}::jsonb)
      as positions("groupId" uuid, "changeSequence" bigint)
    join groups on groups.id = positions."groupId"
    where memberships.user_id = ${userId}
      and memberships.group_id = groups.id
      and memberships.last_read_sequence < positions."changeSequence"`);
}

export async function listLatestPositions(db: Database, userId: string): Promise<ReadPosition[]> {
  const userMemberships = await listMemberships(db, userId);
  return userMemberships.map(({ group }) => ({
    groupId: group.id,
    changeSequence: group.changeSequence,
  }));
}
