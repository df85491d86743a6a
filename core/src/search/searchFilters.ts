import type { Expense } from '../api/expenseSchemas.ts';
import { type DateRange, isDateInRange, UNBOUNDED_DATE_RANGE } from '../dates/calendarDate.ts';
import type { CategoryId } from '../expenses/expenseEnums.ts';

/** Inclusive bounds for the absolute amount in one currency. Null leaves that side open. */
export interface AmountRange {
  currency: string;
  minMinor: number | null;
  maxMinor: number | null;
}

export interface SearchFilters {
  categoryId: CategoryId | null;
  dateRange: DateRange;
  amountRange: AmountRange | null;
}

export const EMPTY_SEARCH_FILTERS: SearchFilters = {
  categoryId: null,
  dateRange: UNBOUNDED_DATE_RANGE,
  amountRange: null,
};

export function hasActiveFilter({ categoryId, dateRange, amountRange }: SearchFilters): boolean {
  return [categoryId, dateRange.from, dateRange.to, amountRange].some((value) => value !== null);
}

function isAmountInRange(expense: Expense, { currency, minMinor, maxMinor }: AmountRange): boolean {
  const absoluteMinor = Math.abs(expense.amountMinor);
  return (
    expense.currency === currency &&
    absoluteMinor >= (minMinor ?? 0) &&
    absoluteMinor <= (maxMinor ?? Infinity)
  );
}

/** IOUs and payments show no category, so they match no category filter. */
export function matchesFilters(
  expense: Expense,
  { categoryId, dateRange, amountRange }: SearchFilters,
): boolean {
  return (
    (categoryId === null || (expense.kind === 'expense' && expense.categoryId === categoryId)) &&
    isDateInRange(expense.date, dateRange) &&
    (amountRange === null || isAmountInRange(expense, amountRange))
  );
}
