import type { Expense } from '../api/expenseSchemas.ts';
import { calculateBalances } from '../balances/calculateBalances.ts';
import { compareStrings } from '../compareStrings.ts';
import { listOpenBalances } from './balanceMap.ts';
import { listTrailingPayments } from './listTrailingPayments.ts';
import type { CurrencyPlan } from './repaymentTypes.ts';
import { replayPayments } from './replayPayments.ts';

export type { CurrencyPlan } from './repaymentTypes.ts';

/**
 * Returns a plan for each unsettled currency, ordered by currency code. Paying all or part of a
 * transfer leaves the others unchanged, unless a shorter plan appears. `expenses` is in
 * `creationSequence` order, with unsent ones last. A caller that has their balances can pass them.
 */
export function planGroupRepayments(
  expenses: readonly Expense[],
  balancesByCurrency = calculateBalances(expenses),
): CurrencyPlan[] {
  const paymentsByCurrency = listTrailingPayments(expenses);
  return [...balancesByCurrency]
    .filter(([, balances]) => listOpenBalances(balances).length > 0)
    .map(([currency, balances]) => ({
      currency,
      ...replayPayments(balances, paymentsByCurrency.get(currency) ?? []),
    }))
    .sort((left, right) => compareStrings(left.currency, right.currency));
}
