import type { RecurringSeries } from '../api/expenseSchemas.ts';
import {
  type BalanceEntry,
  calculateBalances,
  getPersonBalances,
} from '../balances/calculateBalances.ts';
import { getNetMinor } from '../balances/personAmounts.ts';
import { getParticipantIds } from '../expenses/expenseContent.ts';

export type RemovalBlocker = 'balance_not_settled' | 'payment_pending' | 'recurring_bill_active';

interface GroupEntries {
  expenses: readonly BalanceEntry[];
  series: readonly Pick<RecurringSeries, 'template' | 'nextDueDate'>[];
}

/** Returns the error code that keeps a person from leaving or being removed, or null. */
export function findRemovalBlocker(
  { expenses, series }: GroupEntries,
  personId: string,
): RemovalBlocker | null {
  const hasPendingPayment = expenses.some(
    (expense) => expense.paymentStatus === 'pending' && getNetMinor(expense, personId) !== 0,
  );
  if (hasPendingPayment) return 'payment_pending';

  if (getPersonBalances(calculateBalances(expenses), personId).length > 0)
    return 'balance_not_settled';

  const hasActiveSeries = series.some(
    ({ nextDueDate, template }) =>
      nextDueDate !== null && getParticipantIds(template).has(personId),
  );
  return hasActiveSeries ? 'recurring_bill_active' : null;
}
