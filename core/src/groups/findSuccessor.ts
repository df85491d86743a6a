import type { Person } from '../api/groupSchemas.ts';
import { isActivePerson } from './groupRoles.ts';

/** Returns the first other member with an account. `people` is in id order, which is joining order. */
export function findSuccessor(
  people: readonly Person[],
  departingPersonId: string,
): Person | undefined {
  return people.find(
    (person) => person.id !== departingPersonId && person.userId !== null && isActivePerson(person),
  );
}
