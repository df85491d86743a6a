import type { ActivityItem } from '../api/activitySchemas.ts';
import type { Expense } from '../api/expenseSchemas.ts';
import { compareStrings } from '../compareStrings.ts';
import { affectsBalances } from '../expenses/expenseStatus.ts';
import { buildActivityEntry } from './buildActivityEntry.ts';

const MAX_ITEM_COUNT = 50;

interface LocalGroup {
  /** In creation order. */
  expenses: readonly Expense[];
  me: { id: string };
}

function buildCreationItem(expense: Expense, viewerId: string): ActivityItem {
  return {
    id: expense.id,
    groupId: expense.groupId,
    actorId: expense.createdBy,
    type: expense.kind === 'payment' ? 'payment_recorded' : 'expense_added',
    targetId: expense.id,
    targetVersion: expense.version,
    createdAt: expense.createdAt,
    changeSequence: expense.creationSequence,
    isUnread: false,
    entry: buildActivityEntry(expense.id, expense, viewerId),
    commentText: null,
  };
}

/** Reads from the end, so that its duration does not grow with the group's history. */
function listLatestEntries(expenses: readonly Expense[]): Expense[] {
  const entries: Expense[] = [];
  for (let index = expenses.length - 1; index >= 0 && entries.length < MAX_ITEM_COUNT; index -= 1) {
    const expense = expenses[index];
    if (expense && affectsBalances(expense)) entries.push(expense);
  }
  return entries;
}

/**
 * Builds a feed without the server, newest first. A device stores no events, so it lists only the
 * creation of the latest entries, with their current content.
 */
export function deriveLocalActivity(groups: readonly LocalGroup[]): ActivityItem[] {
  return groups
    .flatMap(({ expenses, me }) =>
      listLatestEntries(expenses).map((expense) => buildCreationItem(expense, me.id)),
    )
    .sort((left, right) => compareStrings(right.createdAt, left.createdAt))
    .slice(0, MAX_ITEM_COUNT);
}
