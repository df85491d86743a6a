import type { ActivityItem } from '../api/activitySchemas.ts';
import type { GroupData } from '../api/syncSchemas.ts';
import { getFriendId } from '../groups/groupRoles.ts';

/** Returns the app path that opens the subject of `item` for the person `viewerId`. */
export function getActivityPath(
  { type, entry }: ActivityItem,
  viewerId: string,
  { group, people }: Pick<GroupData, 'group' | 'people'>,
): string {
  if (group.deletedAt) return '/account/deleted';
  if (type === 'series_edited' || type === 'series_stopped') return `/group/${group.id}/repeating`;
  if (entry) return `/expense/${entry.id}`;
  const friend = group.isPrivatePair && people.find(({ id }) => id !== viewerId);
  return friend ? `/friend/${getFriendId(friend)}` : `/group/${group.id}`;
}
