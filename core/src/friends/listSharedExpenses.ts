import type { Expense } from '../api/expenseSchemas.ts';
import { getParticipantIds } from '../expenses/expenseContent.ts';
import type { FriendGroupLine } from './listFriends.ts';

/** Returns a group's non-deleted entries that involve both people, or all of a private pair's. */
export function listSharedExpenses(
  { group, userPersonId, friendPersonId }: Omit<FriendGroupLine, 'balances'>,
  expenses: readonly Expense[],
): Expense[] {
  return expenses.filter((expense) => {
    if (expense.deletedAt !== null) return false;
    if (group.isPrivatePair) return true;
    const participantIds = getParticipantIds(expense);
    return participantIds.has(userPersonId) && participantIds.has(friendPersonId);
  });
}
