import type { ActivityItem, ReadPosition } from '../api/activitySchemas.ts';

/** Returns the highest unread sequence of each group in `items`. */
export function listReadPositions(items: readonly ActivityItem[]): ReadPosition[] {
  const sequencesByGroupId = new Map<string, number>();
  for (const { groupId, changeSequence } of items.filter(({ isUnread }) => isUnread)) {
    sequencesByGroupId.set(groupId, Math.max(changeSequence, sequencesByGroupId.get(groupId) ?? 0));
  }
  return [...sequencesByGroupId].map(([groupId, changeSequence]) => ({ groupId, changeSequence }));
}
