import type { CreateGroupRequest, NewPerson } from '@tallygrove/core/api/groupSchemas';
import type { User } from '@tallygrove/core/api/userSchemas';
import type { Friend } from '@tallygrove/core/friends/listFriends';
import { buildGroup } from '@tallygrove/core/groups/buildGroup';
import { buildPerson, buildUserPerson } from '@tallygrove/core/groups/buildPerson';
import type { AppState, GroupView } from '../../store/appStore';

/** The group or private pair that an entry is saved in. */
export interface EntryTarget {
  /** The group when it was chosen. The form uses it while the store has no such group. */
  view: GroupView;
  /** Set for a private pair that Save has yet to create. */
  newPair?: CreateGroupRequest;
}

export function createPairTarget(
  user: User,
  { name, userId, contactId }: Pick<NewPerson, 'name' | 'userId' | 'contactId'>,
  generateId: () => string,
): EntryTarget {
  const groupId = generateId();
  const me = buildUserPerson(groupId, generateId(), user);
  const friend = { id: generateId(), name, userId, contactId, email: null };
  const newPair: CreateGroupRequest = {
    id: groupId,
    creatorId: me.id,
    name,
    type: 'other',
    defaultCurrency: user.defaultCurrency,
    isPrivatePair: true,
    people: [friend],
  };
  const people = [me, buildPerson(groupId, friend)];
  const view: GroupView = {
    group: buildGroup(newPair, new Date().toISOString()),
    people,
    expenses: [],
    comments: [],
    series: [],
    me,
    peopleById: new Map(people.map((person) => [person.id, person])),
    syncStates: new Map(),
  };
  return { view, newPair };
}

/** Returns the private pair with `friend`, or a new one when they share only groups. */
export function getFriendTarget(
  { groups, confirmed }: AppState,
  friend: Friend,
  generateId: () => string,
): EntryTarget {
  const pairLine = friend.lines.find(({ group }) => group.isPrivatePair);
  const view = pairLine && groups.get(pairLine.group.id);
  return view ? { view } : createPairTarget(confirmed.account.user, friend.person, generateId);
}
