import type { Expense } from '../api/expenseSchemas.ts';
import type { Group, Person } from '../api/groupSchemas.ts';
import { type DateRange, isDateInRange } from '../dates/calendarDate.ts';
import { compareExpensesByDate } from '../expenses/compareExpensesByDate.ts';
import { affectsBalances } from '../expenses/expenseStatus.ts';
import { getFriendId } from '../groups/groupRoles.ts';

export type CsvScope =
  | { type: 'group'; groupId: string }
  | { type: 'friend'; friendId: string }
  | { type: 'everything' };

export interface CsvGroup {
  group: Pick<Group, 'id' | 'name' | 'isPrivatePair' | 'deletedAt'>;
  /** Includes former members. */
  people: readonly Pick<Person, 'id' | 'name' | 'userId' | 'contactId'>[];
}

function isGroupInScope({ group, people }: CsvGroup, scope: CsvScope): boolean {
  if (scope.type === 'group') return group.id === scope.groupId;
  if (group.deletedAt !== null) return false;
  if (scope.type === 'everything') return true;
  return people.some((person) => getFriendId(person) === scope.friendId);
}

/** Selects from the user's groups. A deleted group is exported only on its own. */
export function selectCsvGroups<Item extends CsvGroup>(
  groups: readonly Item[],
  scope: CsvScope,
): Item[] {
  return groups.filter((group) => isGroupInScope(group, scope));
}

export function isExportedExpense(
  expense: Pick<Expense, 'date' | 'deletedAt' | 'paymentStatus'>,
  dateRange: DateRange,
): boolean {
  return affectsBalances(expense) && isDateInRange(expense.date, dateRange);
}

/** Returns one expense for each row of the export, in file order. */
export function selectCsvExpenses(
  groups: readonly { expenses: readonly Expense[] }[],
  dateRange: DateRange,
): Expense[] {
  return groups
    .flatMap(({ expenses }) => expenses.filter((expense) => isExportedExpense(expense, dateRange)))
    .sort(compareExpensesByDate);
}
