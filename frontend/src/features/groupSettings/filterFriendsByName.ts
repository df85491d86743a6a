import type { Friend } from '@tallygrove/core/friends/listFriends';
import { normalizeSearchText } from '../../components/normalizeSearchText';

export function filterFriendsByName(friends: Friend[], query: string): Friend[] {
  const normalizedQuery = normalizeSearchText(query);
  return friends.filter(({ person }) => normalizeSearchText(person.name).includes(normalizedQuery));
}
