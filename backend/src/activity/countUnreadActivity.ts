import { and, count, desc, eq, gt, ne, sql } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { getOnlyRow } from '../db/getOnlyRow.ts';
import { memoizeQuery } from '../db/memoizeQuery.ts';
import { memberships } from '../groups/tables.ts';
import { activityEvents } from './tables.ts';

/** Every sync counts, so this bounds both the count and the events examined in each group. */
const MAX_EVENT_COUNT = 100;

const getUnreadCountQuery = memoizeQuery((db) => {
  const { groupId, actorId, changeSequence } = activityEvents;
  const latestEvents = db
    .select({ actorId })
    .from(activityEvents)
    .where(and(eq(groupId, memberships.groupId), gt(changeSequence, memberships.lastReadSequence)))
    .orderBy(desc(changeSequence))
    .limit(MAX_EVENT_COUNT)
    .as('latest_events');
  const unreadEvents = db
    .select({ actorId: latestEvents.actorId })
    .from(memberships)
    .crossJoinLateral(latestEvents)
    .where(
      and(
        eq(memberships.userId, sql.placeholder('userId')),
        ne(latestEvents.actorId, memberships.personId),
      ),
    )
    .limit(MAX_EVENT_COUNT)
    .as('unread_events');
  return db.select({ count: count() }).from(unreadEvents).prepare('count_unread_activity');
});

export async function countUnreadActivity(db: Database, userId: string): Promise<number> {
  return getOnlyRow(await getUnreadCountQuery(db).execute({ userId })).count;
}
