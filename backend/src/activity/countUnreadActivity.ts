import { sql } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { getOnlyRow } from '../db/getOnlyRow.ts';

/** Every sync counts, so only this many of each group's latest events are examined. */
const MAX_EVENTS_PER_GROUP = 100;

export async function countUnreadActivity(db: Database, userId: string): Promise<number> {
  const { rows } = await db.execute<{ count: number }>(sql`
    select count(*)::int
    from memberships, lateral (
      select actor_id from activity_events
      where group_id = memberships.group_id and change_sequence > memberships.last_read_sequence
      order by change_sequence desc
      limit ${MAX_EVENTS_PER_GROUP}
    ) latest_events
    where memberships.user_id = ${userId} and latest_events.actor_id <> memberships.person_id`);
  return getOnlyRow(rows).count;
}
