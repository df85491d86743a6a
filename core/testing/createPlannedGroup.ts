import type { Expense } from '../src/api/expenseSchemas.ts';
import type { Group, Person } from '../src/api/groupSchemas.ts';
import type { PlannedGroup } from '../src/friends/listFriends.ts';
import { planGroupRepayments } from '../src/repayment/planGroupRepayments.ts';
import { createTestGroupData, createTestPerson } from './factories.ts';

/** Builds a group of A, whose `userId` is `user`, and `otherPeople`. */
export function createPlannedGroup(
  group: Partial<Group>,
  expenses: readonly Expense[] = [],
  otherPeople: readonly Person[] = [createTestPerson('B')],
): PlannedGroup {
  return {
    group: createTestGroupData({ group }).group,
    people: [createTestPerson('A', { userId: 'user' }), ...otherPeople],
    plans: planGroupRepayments(expenses),
  };
}
