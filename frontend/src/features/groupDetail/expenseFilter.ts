import type { Expense } from '@tallygrove/core/api/expenseSchemas';
import { getMonthKey } from '@tallygrove/core/dates/calendarDate';
import { getParticipantIds } from '@tallygrove/core/expenses/expenseContent';

/** Null matches every expense. */
export interface ExpenseFilter {
  personId: string | null;
  monthKey: string | null;
}

export const EMPTY_FILTER: ExpenseFilter = { personId: null, monthKey: null };

export function matchesFilter(expense: Expense, { personId, monthKey }: ExpenseFilter): boolean {
  return (
    (monthKey === null || getMonthKey(expense.date) === monthKey) &&
    (personId === null || getParticipantIds(expense).has(personId))
  );
}
