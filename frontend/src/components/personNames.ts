import type { Person } from '@tallygrove/core/api/groupSchemas';
import { isActivePerson } from '@tallygrove/core/groups/groupRoles';
import type { TransferParties } from '@tallygrove/core/repayment/repaymentTypes';
import { i18n } from '../i18n/i18n';
import type { GroupView } from '../store/appStore';

export function getPersonName({ peopleById }: GroupView, personId: string): string {
  return peopleById.get(personId)?.name ?? i18n.t('shared.someone');
}

/** Returns "You" for the user. For a label only: a sentence about the user needs its own translation. */
export function getPersonLabel(view: GroupView, personId: string): string {
  return personId === view.me.id ? i18n.t('shared.you') : getPersonName(view, personId);
}

/** Returns undefined for a current member. */
export function getRemovalLabel(person: Person): string | undefined {
  return isActivePerson(person) ? undefined : i18n.t('shared.leftGroup');
}

/** Returns the other person of a private pair, and undefined for a group. */
export function findPairFriend({ group, people, me }: GroupView): Person | undefined {
  return group.isPrivatePair ? people.find(({ id }) => id !== me.id) : undefined;
}

/** A private pair is named after the other person. */
export function getGroupTitle(view: GroupView): string {
  return findPairFriend(view)?.name ?? view.group.name;
}

/** Returns the key suffix of a sentence about two people. One about the user has its own translation. */
export function getPerspective(
  { me }: GroupView,
  parties: TransferParties,
): 'FromYou' | 'ToYou' | 'Between' {
  if (parties.fromPersonId === me.id) return 'FromYou';
  return parties.toPersonId === me.id ? 'ToYou' : 'Between';
}

export function getPartyNames(
  view: GroupView,
  parties: TransferParties,
): { from: string; to: string } {
  return {
    from: getPersonName(view, parties.fromPersonId),
    to: getPersonName(view, parties.toPersonId),
  };
}
