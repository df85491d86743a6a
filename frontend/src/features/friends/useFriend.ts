import type { Friend, FriendGroupLine } from '@tallygrove/core/friends/listFriends';
import { useMemo } from 'react';
import type { GroupView } from '../../store/appStore';
import { useAppState } from '../../store/hooks';
import { selectFriends } from '../../store/selectors';

export interface SharedGroup extends FriendGroupLine {
  view: GroupView;
}

export interface FriendView extends Friend {
  /** A friend always shares at least one group. */
  lines: [SharedGroup, ...SharedGroup[]];
}

/** True when a breakdown by group would only repeat the friend's balance. */
export function hasOnlyPrivatePair({ lines }: FriendView): boolean {
  return lines.length === 1 && lines[0].group.isPrivatePair;
}

export function useFriend(friendId: string): FriendView | undefined {
  const friends = useAppState(selectFriends);
  const groups = useAppState((state) => state.groups);

  return useMemo(() => {
    const friend =
      friends.find((candidate) => candidate.friendId === friendId) ??
      // A placeholder's id changes to their user id when they join.
      friends.find(({ person }) => person.contactId === friendId);
    if (!friend) return undefined;
    const [firstLine, ...otherLines] = friend.lines.flatMap((line) => {
      const view = groups.get(line.group.id);
      return view ? [{ ...line, view }] : [];
    });
    return firstLine && { ...friend, lines: [firstLine, ...otherLines] };
  }, [friends, groups, friendId]);
}
