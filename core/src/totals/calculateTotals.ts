import type { Expense } from '../api/expenseSchemas.ts';
import { getOwedMinor, getPaidMinor } from '../balances/personAmounts.ts';
import { compareStrings } from '../compareStrings.ts';
import { type DateRange, isDateInRange, UNBOUNDED_DATE_RANGE } from '../dates/calendarDate.ts';
import type { CategoryId } from '../expenses/expenseEnums.ts';
import { isSpending } from '../expenses/expenseStatus.ts';

export interface TotalsGroup {
  expenses: readonly Expense[];
  /** The user's person in this group. */
  me: { id: string };
}

export interface CategoryTotal {
  categoryId: CategoryId;
  spentMinor: number;
  myShareMinor: number;
}

export interface CurrencyTotals {
  currency: string;
  expenseCount: number;
  spentMinor: number;
  myShareMinor: number;
  myPaidMinor: number;
  /** The categories that have an expense, by descending `spentMinor`. */
  categories: CategoryTotal[];
}

function createEmptyTotals(currency: string): CurrencyTotals {
  return {
    currency,
    expenseCount: 0,
    spentMinor: 0,
    myShareMinor: 0,
    myPaidMinor: 0,
    categories: [],
  };
}

function addExpense(totals: CurrencyTotals, expense: Expense, myPersonId: string): void {
  const { categoryId, amountMinor } = expense;
  const myShareMinor = getOwedMinor(expense, myPersonId);
  totals.expenseCount += 1;
  totals.spentMinor += amountMinor;
  totals.myShareMinor += myShareMinor;
  totals.myPaidMinor += getPaidMinor(expense, myPersonId);

  const category = totals.categories.find((candidate) => candidate.categoryId === categoryId);
  if (category) {
    category.spentMinor += amountMinor;
    category.myShareMinor += myShareMinor;
  } else {
    totals.categories.push({ categoryId, spentMinor: amountMinor, myShareMinor });
  }
}

/**
 * Sums the spending of each currency, the currency with the most expenses first. Refunds subtract,
 * so a sum can be negative. IOUs, payments and deleted expenses do not count.
 */
export function calculateTotals(
  groups: readonly TotalsGroup[],
  dateRange: DateRange = UNBOUNDED_DATE_RANGE,
): CurrencyTotals[] {
  const totalsByCurrency = new Map<string, CurrencyTotals>();
  for (const { expenses, me } of groups) {
    for (const expense of expenses) {
      if (!isSpending(expense) || !isDateInRange(expense.date, dateRange)) continue;
      const totals = totalsByCurrency.get(expense.currency) ?? createEmptyTotals(expense.currency);
      addExpense(totals, expense, me.id);
      totalsByCurrency.set(expense.currency, totals);
    }
  }

  for (const { categories } of totalsByCurrency.values()) {
    categories.sort(
      (left, right) =>
        right.spentMinor - left.spentMinor || compareStrings(left.categoryId, right.categoryId),
    );
  }
  return [...totalsByCurrency.values()].sort(
    (left, right) =>
      right.expenseCount - left.expenseCount || compareStrings(left.currency, right.currency),
  );
}
