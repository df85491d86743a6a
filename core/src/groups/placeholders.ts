import type { Person } from '../api/groupSchemas.ts';
import { isActivePerson } from './groupRoles.ts';

/** True for a person who can get a personal invite code or an invitation. */
export function isActivePlaceholder(person: Person): boolean {
  return person.userId === null && isActivePerson(person);
}

/** True for a person whom anyone with the group's code can become. */
export function isClaimableWithGroupCode(person: Person): boolean {
  return isActivePlaceholder(person) && !person.hasHadAccount;
}

/** Returns `person` without an account and without the profile fields, except for the name. */
export function convertToPlaceholder(person: Person): Person {
  return { ...person, userId: null, email: null, avatarUrl: null, paymentDetails: '' };
}
