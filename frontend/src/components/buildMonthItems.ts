import { getMonthKey } from '@tallygrove/core/dates/calendarDate';
import { compareExpensesByDate } from '@tallygrove/core/expenses/compareExpensesByDate';
import type { GroupExpense } from '../store/selectors';

/** A month heading (`YYYY-MM`) or an expense. */
export type MonthItem = string | GroupExpense;

/** Orders expenses newest first, with a heading before each month. */
export function buildMonthItems(entries: readonly GroupExpense[]): {
  items: MonthItem[];
  headingIndexes: number[];
} {
  const items: MonthItem[] = [];
  const headingIndexes: number[] = [];
  let currentMonthKey = '';

  for (const entry of [...entries].sort((left, right) =>
    compareExpensesByDate(right.expense, left.expense),
  )) {
    const monthKey = getMonthKey(entry.expense.date);
    if (monthKey !== currentMonthKey) {
      currentMonthKey = monthKey;
      headingIndexes.push(items.length);
      items.push(monthKey);
    }
    items.push(entry);
  }
  return { items, headingIndexes };
}
