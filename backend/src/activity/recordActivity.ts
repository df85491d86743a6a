import type { ActivityType } from '@tallygrove/core/activity/activityTypes';
import { uuidv7 } from 'uuidv7';
import type { GroupWrite } from '../groups/lockGroup.ts';
import { enqueueJob } from '../jobs/enqueueJob.ts';

/** Stores an event by the write's actor, and enqueues its notification for the other members. */
export async function recordActivity(
  write: GroupWrite,
  type: ActivityType,
  targetId: string,
  targetVersion: number | null = null,
): Promise<void> {
  const { db, group, people, actor, now } = write;
  const id = uuidv7();
  write.deferredRows.events.push({
    groupId: group.id,
    id,
    actorId: actor.id,
    type,
    targetId,
    targetVersion,
    changeSequence: group.changeSequence,
    createdAt: now,
  });

  if (write.isPushEnabled && people.some((person) => person.userId && person.id !== actor.id)) {
    await enqueueJob(db, 'sendActivityPush', { groupId: group.id, eventId: id });
  }
}
