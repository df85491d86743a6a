import type { Group, Person } from '../api/groupSchemas.ts';
import type { Money } from '../balances/calculateBalances.ts';
import { sumByCurrency } from '../balances/sumByCurrency.ts';
import { compareStrings } from '../compareStrings.ts';
import { getFriendId, isActivePerson } from '../groups/groupRoles.ts';
import type { CurrencyPlan } from '../repayment/repaymentTypes.ts';
import { getNetTransferMinor } from '../repayment/transfers.ts';

export interface PlannedGroup {
  group: Group;
  people: readonly Person[];
  plans: readonly CurrencyPlan[];
}

export interface FriendGroupLine {
  group: Group;
  userPersonId: string;
  friendPersonId: string;
  /** Non-zero, ordered by currency code. Positive when the friend owes the user. */
  balances: Money[];
}

export interface Friend {
  friendId: string;
  /** The friend's name, avatar and payment details: their person in the group of the first line. */
  person: Person;
  /** The non-zero sums of the lines' balances, ordered by currency code. */
  balances: Money[];
  /** One per shared group, settled ones included: private pairs first, then by group id. */
  lines: FriendGroupLine[];
}

function buildGroupLine(
  { group, plans }: PlannedGroup,
  userPersonId: string,
  friendPersonId: string,
): FriendGroupLine {
  const parties = { fromPersonId: friendPersonId, toPersonId: userPersonId };
  const balances = plans
    .map(({ currency, transfers }) => ({
      currency,
      amountMinor: getNetTransferMinor(transfers, parties),
    }))
    .filter(({ amountMinor }) => amountMinor !== 0);
  return { group, userPersonId, friendPersonId, balances };
}

function compareGroups({ group: left }: PlannedGroup, { group: right }: PlannedGroup): number {
  return (
    Number(right.isPrivatePair) - Number(left.isPrivatePair) || compareStrings(left.id, right.id)
  );
}

/** Returns everyone who shares a non-deleted group with `userId`, ordered by `friendId`. */
export function listFriends(groups: readonly PlannedGroup[], userId: string): Friend[] {
  const friendsById = new Map<string, Omit<Friend, 'balances'>>();
  const activeGroups = groups.filter(({ group }) => group.deletedAt === null).sort(compareGroups);
  for (const plannedGroup of activeGroups) {
    const members = plannedGroup.people.filter(isActivePerson);
    const userPerson = members.find((person) => person.userId === userId);
    if (!userPerson) continue;
    for (const person of members) {
      if (person === userPerson) continue;
      const friendId = getFriendId(person);
      const friend = friendsById.get(friendId) ?? { friendId, person, lines: [] };
      friend.lines.push(buildGroupLine(plannedGroup, userPerson.id, person.id));
      friendsById.set(friendId, friend);
    }
  }
  return [...friendsById.values()]
    .map((friend) => ({
      ...friend,
      balances: sumByCurrency(friend.lines.flatMap((line) => line.balances)),
    }))
    .sort((left, right) => compareStrings(left.friendId, right.friendId));
}
