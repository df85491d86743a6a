import type { Expense } from '../api/expenseSchemas.ts';
import { compareStrings } from '../compareStrings.ts';
import { type DateRange, isDateInRange } from '../dates/calendarDate.ts';
import { isSpending } from '../expenses/expenseStatus.ts';

export interface PersonTotal {
  personId: string;
  paidMinor: number;
  shareMinor: number;
}

/** Sums one group's spending for each person who takes part in it, by descending `shareMinor`. */
export function calculatePersonTotals(
  expenses: readonly Expense[],
  currency: string,
  dateRange: DateRange,
): PersonTotal[] {
  const totalsByPersonId = new Map<string, PersonTotal>();

  function getTotal(personId: string): PersonTotal {
    const total = totalsByPersonId.get(personId) ?? { personId, paidMinor: 0, shareMinor: 0 };
    totalsByPersonId.set(personId, total);
    return total;
  }

  for (const expense of expenses) {
    if (!isSpending(expense) || expense.currency !== currency) continue;
    if (!isDateInRange(expense.date, dateRange)) continue;
    for (const payer of expense.payers) getTotal(payer.personId).paidMinor += payer.amountMinor;
    for (const share of expense.shares) getTotal(share.personId).shareMinor += share.owedMinor;
  }
  return [...totalsByPersonId.values()].sort(
    (left, right) =>
      right.shareMinor - left.shareMinor || compareStrings(left.personId, right.personId),
  );
}
