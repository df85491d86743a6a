import type { Expense } from '../api/expenseSchemas.ts';
import { getOwedMinor } from '../balances/personAmounts.ts';
import { type DateRange, isDateInRange } from '../dates/calendarDate.ts';
import type { CategoryId } from '../expenses/expenseEnums.ts';
import { isSpending } from '../expenses/expenseStatus.ts';
import type { TotalsGroup } from '../totals/calculateTotals.ts';

export interface SpendingFilter {
  currency: string;
  dateRange: DateRange;
  categoryId?: CategoryId;
  /** Excludes the expenses in which the user's share is zero. */
  requiresMyShare?: boolean;
}

function matchesFilter(expense: Expense, myPersonId: string, filter: SpendingFilter): boolean {
  return (
    isSpending(expense) &&
    expense.currency === filter.currency &&
    isDateInRange(expense.date, filter.dateRange) &&
    (!filter.categoryId || expense.categoryId === filter.categoryId) &&
    (!filter.requiresMyShare || getOwedMinor(expense, myPersonId) !== 0)
  );
}

/** Lists the expenses and refunds that a figure sums, each with its group and the user's share. */
export function listSpending<View extends TotalsGroup>(
  views: readonly View[],
  filter: SpendingFilter,
): { view: View; expense: Expense; myShareMinor: number }[] {
  return views.flatMap((view) =>
    view.expenses
      .filter((expense) => matchesFilter(expense, view.me.id, filter))
      .map((expense) => ({ view, expense, myShareMinor: getOwedMinor(expense, view.me.id) })),
  );
}
