import { buildActivityEntry } from '@tallygrove/core/activity/buildActivityEntry';
import type { ActivityItem } from '@tallygrove/core/api/activitySchemas';
import type { ExpenseContent } from '@tallygrove/core/api/expenseSchemas';
import { and, desc, eq, isNull, lte, or, sql } from 'drizzle-orm';
import { comments } from '../comments/tables.ts';
import type { Database } from '../db/database.ts';
import { memoizeQuery } from '../db/memoizeQuery.ts';
import { expenseRevisions } from '../expenses/tables.ts';
import { recurringSeries } from '../recurring/tables.ts';
import { type ActivityEventRow, activityEvents } from './tables.ts';

export interface EventKey {
  groupId: string;
  eventId: string;
}

/** The fields of a membership that make an event specific to one member. */
export interface Viewer {
  personId: string;
  lastReadSequence: number;
}

interface EventSubject {
  id: string;
  content: ExpenseContent;
}

interface EventDetails {
  event: ActivityEventRow;
  commentText: string | null;
  expense: EventSubject | null;
  series: EventSubject | null;
}

const getDetailsQuery = memoizeQuery((db) => {
  const { id, groupId, targetId, targetVersion, createdAt } = activityEvents;

  // A comment has no targetVersion, so its revision is selected by time. Version 1 always qualifies,
  // because the clocks of two instances can differ.
  const precedesEvent = or(
    eq(expenseRevisions.version, 1),
    lte(expenseRevisions.version, targetVersion),
    and(isNull(targetVersion), lte(expenseRevisions.changedAt, createdAt)),
  );
  const revision = db
    .select({ expenseId: expenseRevisions.expenseId, snapshot: expenseRevisions.snapshot })
    .from(expenseRevisions)
    .where(
      and(
        eq(expenseRevisions.groupId, groupId),
        eq(expenseRevisions.expenseId, sql`coalesce(${comments.expenseId}, ${targetId})`),
        expenseRevisions.isApplied,
        precedesEvent,
      ),
    )
    .orderBy(desc(expenseRevisions.version))
    .limit(1)
    .as('revision');
  const keys = sql`select * from unnest(
    ${sql.placeholder('groupIds')}::uuid[], ${sql.placeholder('eventIds')}::uuid[])`;

  return db
    .select({
      event: activityEvents,
      commentText: comments.text,
      expense: { id: revision.expenseId, content: revision.snapshot },
      series: { id: recurringSeries.id, content: recurringSeries.template },
    })
    .from(activityEvents)
    .leftJoin(comments, and(eq(comments.groupId, groupId), eq(comments.id, targetId)))
    .leftJoin(
      recurringSeries,
      and(eq(recurringSeries.groupId, groupId), eq(recurringSeries.id, targetId)),
    )
    .leftJoinLateral(revision, sql`true`)
    .where(sql`(${groupId}, ${id}) in (${keys})`)
    .orderBy(desc(id))
    .prepare('list_event_details');
});

/** Reads events, newest first, each with its comment, its series or its expense as it was then. */
export function listEventDetails(db: Database, keys: EventKey[]): Promise<EventDetails[]> {
  return getDetailsQuery(db).execute({
    groupIds: keys.map(({ groupId }) => groupId),
    eventIds: keys.map(({ eventId }) => eventId),
  });
}

export function toActivityItem(
  { event, commentText, expense, series }: EventDetails,
  { personId, lastReadSequence }: Viewer,
): ActivityItem {
  const subject = expense ?? series;
  return {
    ...event,
    commentText,
    entry: subject && buildActivityEntry(subject.id, subject.content, personId),
    isUnread: event.changeSequence > lastReadSequence && event.actorId !== personId,
  };
}
