import type { Friend } from '@tallygrove/core/friends/listFriends';

export function filterFriendsByName(friends: Friend[], query: string): Friend[] {
  const normalizedQuery = query.trim().toLowerCase();
  return friends.filter(({ person }) => person.name.toLowerCase().includes(normalizedQuery));
}
