import type { Expense } from '../api/expenseSchemas.ts';
import { sumBy } from '../money/sumBy.ts';

export interface ItemizedTotal {
  totalMinor: number;
  /** The entries with a non-zero part in the total, in input order. */
  entries: { expense: Expense; amountMinor: number }[];
}

export function itemizeTotal(
  expenses: readonly Expense[],
  getAmountMinor: (expense: Expense) => number,
): ItemizedTotal {
  const entries = expenses
    .map((expense) => ({ expense, amountMinor: getAmountMinor(expense) }))
    .filter(({ amountMinor }) => amountMinor !== 0);
  return { totalMinor: sumBy(entries, ({ amountMinor }) => amountMinor), entries };
}
