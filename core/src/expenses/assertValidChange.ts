import { dequal } from 'dequal';
import type { Expense } from '../api/expenseSchemas.ts';
import type { Person } from '../api/groupSchemas.ts';
import { calculateBalances, getPersonBalances } from '../balances/calculateBalances.ts';
import { DomainError } from '../errors.ts';
import { assertValidContent } from './assertValidContent.ts';
import { getParticipantIds } from './expenseContent.ts';

type PersonStatus = Pick<Person, 'id' | 'removedAt'>;

export function assertPeopleInGroup(
  personIds: Iterable<string>,
  people: readonly PersonStatus[],
): void {
  const groupPersonIds = new Set(people.map(({ id }) => id));
  for (const personId of personIds) {
    if (!groupPersonIds.has(personId)) {
      throw new DomainError('person_not_in_group', `personId (${personId}) is not in this group`);
    }
  }
}

/** A member is removed with a zero balance, and no later write may give them another one. */
function assertRemovedBalancesUnchanged(
  previous: Expense | null,
  next: Expense,
  people: readonly PersonStatus[],
): void {
  const removedPeople = people.filter(({ removedAt }) => removedAt !== null);
  if (removedPeople.length === 0) return;

  const previousBalances = calculateBalances(previous ? [previous] : []);
  const nextBalances = calculateBalances([next]);
  for (const { id: personId } of removedPeople) {
    if (
      !dequal(
        getPersonBalances(previousBalances, personId),
        getPersonBalances(nextBalances, personId),
      )
    ) {
      throw new DomainError(
        'person_removed',
        `the write changes the balance of removed personId (${personId})`,
        { personId },
      );
    }
  }
}

/**
 * Checks a create (`previous` is null), edit, delete or restore against the group's people. The
 * device runs it before queueing a write, and the server runs it again under the group's lock.
 */
export function assertValidChange(
  previous: Expense | null,
  next: Expense,
  people: readonly PersonStatus[],
): void {
  if (previous && previous.kind !== next.kind) {
    throw new DomainError(
      'invalid_request',
      `kind (${previous.kind}) cannot change to ${next.kind}`,
    );
  }
  assertValidContent(next);
  assertPeopleInGroup(getParticipantIds(next), people);
  assertRemovedBalancesUnchanged(previous, next, people);
}
