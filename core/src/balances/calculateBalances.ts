import type { Expense } from '../api/expenseSchemas.ts';
import { compareStrings } from '../compareStrings.ts';
import { affectsBalances } from '../expenses/expenseStatus.ts';

export type BalanceEntry = Pick<
  Expense,
  'currency' | 'payers' | 'shares' | 'deletedAt' | 'paymentStatus'
>;

/** Maps a currency to each person's paid minus owed, in minor units. Positive is a creditor. */
export type BalancesByCurrency = Map<string, Map<string, number>>;

export interface Money {
  currency: string;
  amountMinor: number;
}

export function calculateBalances(expenses: readonly BalanceEntry[]): BalancesByCurrency {
  const balancesByCurrency: BalancesByCurrency = new Map();
  for (const expense of expenses) {
    if (!affectsBalances(expense)) continue;
    let balances = balancesByCurrency.get(expense.currency);
    if (!balances) {
      balances = new Map();
      balancesByCurrency.set(expense.currency, balances);
    }
    for (const { personId, amountMinor } of expense.payers) {
      balances.set(personId, (balances.get(personId) ?? 0) + amountMinor);
    }
    for (const { personId, owedMinor } of expense.shares) {
      balances.set(personId, (balances.get(personId) ?? 0) - owedMinor);
    }
  }
  return balancesByCurrency;
}

/** Returns one person's non-zero balances, ordered by currency code. */
export function getPersonBalances(
  balancesByCurrency: BalancesByCurrency,
  personId: string,
): Money[] {
  return [...balancesByCurrency]
    .map(([currency, balances]) => ({ currency, amountMinor: balances.get(personId) ?? 0 }))
    .filter(({ amountMinor }) => amountMinor !== 0)
    .sort((left, right) => compareStrings(left.currency, right.currency));
}
