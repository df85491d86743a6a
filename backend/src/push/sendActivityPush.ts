import type { ActivityItem } from '@tallygrove/core/api/activitySchemas';
import type { NotificationSettings } from '@tallygrove/core/api/userSchemas';
import { and, eq, ne, sql } from 'drizzle-orm';
import { type EventKey, listEventDetails, toActivityItem } from '../activity/eventDetails.ts';
import { memoizeQuery } from '../db/memoizeQuery.ts';
import type { Dependencies } from '../dependencies.ts';
import { listPeople } from '../groups/assertGroupMember.ts';
import { groups, memberships } from '../groups/tables.ts';
import { users } from '../users/tables.ts';
import { buildPushEvent } from './buildPushEvent.ts';

const getGroupQuery = memoizeQuery((db) =>
  db
    .select()
    .from(groups)
    .where(eq(groups.id, sql.placeholder('groupId')))
    .prepare('get_notified_group'),
);

const getRecipientsQuery = memoizeQuery((db) =>
  db
    .select({
      userId: users.id,
      language: users.language,
      notificationSettings: users.notificationSettings,
      personId: memberships.personId,
      lastReadSequence: memberships.lastReadSequence,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(memberships.groupId, sql.placeholder('groupId')),
        ne(memberships.personId, sql.placeholder('actorId')),
      ),
    )
    .prepare('list_push_recipients'),
);

function getNotificationTopic({ type, entry }: ActivityItem): keyof NotificationSettings {
  if (type === 'comment_added') return 'comments';
  if (entry?.kind === 'payment') return 'payments';
  return entry || type === 'group_converted' ? 'expenses' : 'groups';
}

/**
 * Notifies the group's current members, except the actor. It attempts every recipient and then
 * throws if any delivery failed, so that the job is retried with the same notification ids.
 */
export async function sendActivityPush(
  { db, pushSender }: Dependencies,
  key: EventKey,
): Promise<void> {
  const [details] = await listEventDetails(db, [key]);
  const [group] = await getGroupQuery(db).execute({ groupId: key.groupId });
  if (!pushSender || !details || !group) return;

  const people = await listPeople(db, group.id);
  const recipients = await getRecipientsQuery(db).execute({
    groupId: group.id,
    actorId: details.event.actorId,
  });

  const results = await Promise.allSettled(
    recipients.map(async (recipient) => {
      const item = toActivityItem(details, recipient);
      if (!recipient.notificationSettings[getNotificationTopic(item)]) return;
      await pushSender.send(recipient.userId, buildPushEvent(item, recipient, { group, people }));
    }),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
