import type { ActivityPage } from '@tallygrove/core/api/activitySchemas';
import { and, desc, eq, lt } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { memberships } from '../groups/tables.ts';
import { type EventKey, listEventDetails, toActivityItem, type Viewer } from './eventDetails.ts';
import { activityEvents } from './tables.ts';

const PAGE_SIZE = 30;

/**
 * The newest `limit` events come from the `limit` groups whose latest event is newest. The query
 * reads one index entry a group and at most `limit`² more, whatever the length of the history.
 */
function listLatestEventKeys(
  db: Database,
  userId: string,
  beforeEventId: string | undefined,
  limit: number,
): Promise<(EventKey & Viewer)[]> {
  const precedesCursor = beforeEventId ? lt(activityEvents.id, beforeEventId) : undefined;
  const latestEvent = db
    .select({ id: activityEvents.id })
    .from(activityEvents)
    .where(and(eq(activityEvents.groupId, memberships.groupId), precedesCursor))
    .orderBy(desc(activityEvents.id))
    .limit(1)
    .as('latest_event');
  const recentGroups = db
    .select({
      groupId: memberships.groupId,
      personId: memberships.personId,
      lastReadSequence: memberships.lastReadSequence,
    })
    .from(memberships)
    .crossJoinLateral(latestEvent)
    .where(eq(memberships.userId, userId))
    .orderBy(desc(latestEvent.id))
    .limit(limit)
    .as('recent_groups');
  const groupEvents = db
    .select({ id: activityEvents.id })
    .from(activityEvents)
    .where(and(eq(activityEvents.groupId, recentGroups.groupId), precedesCursor))
    .orderBy(desc(activityEvents.id))
    .limit(limit)
    .as('group_events');

  return db
    .select({
      eventId: groupEvents.id,
      groupId: recentGroups.groupId,
      personId: recentGroups.personId,
      lastReadSequence: recentGroups.lastReadSequence,
    })
    .from(recentGroups)
    .crossJoinLateral(groupEvents)
    .orderBy(desc(groupEvents.id))
    .limit(limit);
}

export async function readActivityPage(
  db: Database,
  userId: string,
  beforeEventId: string | undefined,
): Promise<ActivityPage> {
  const rows = await listLatestEventKeys(db, userId, beforeEventId, PAGE_SIZE + 1);
  const pageRows = rows.slice(0, PAGE_SIZE);
  const viewersByGroupId = new Map(pageRows.map((row) => [row.groupId, row]));
  const items = (await listEventDetails(db, pageRows)).flatMap((details) => {
    const viewer = viewersByGroupId.get(details.event.groupId);
    return viewer ? [toActivityItem(details, viewer)] : [];
  });
  const lastRow = pageRows.at(-1);
  return { items, nextCursor: lastRow && rows.length > PAGE_SIZE ? lastRow.eventId : null };
}
