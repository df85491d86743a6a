import { i18n } from '../i18n/i18n';
import type { GroupView } from '../store/appStore';

export function getPersonName({ peopleById }: GroupView, personId: string): string {
  return peopleById.get(personId)?.name ?? i18n.t('shared.someone');
}

/** Returns "You" for the user. For a label only: a sentence about the user needs its own translation. */
export function getPersonLabel(view: GroupView, personId: string): string {
  return personId === view.me.id ? i18n.t('shared.you') : getPersonName(view, personId);
}

/** A private pair is named after the other person. */
export function getGroupTitle({ group, people, me }: GroupView): string {
  if (!group.isPrivatePair) return group.name;
  return people.find(({ id }) => id !== me.id)?.name ?? group.name;
}
