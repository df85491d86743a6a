import { dequal } from 'dequal';
import type { Expense } from '../api/expenseSchemas.ts';
import type { GroupData } from '../api/syncSchemas.ts';
import { calculateBalances, getPersonBalances, type Money } from '../balances/calculateBalances.ts';

/** One person's non-zero balances. */
export interface BalanceChange {
  personId: string;
  before: Money[];
  after: Money[];
}

/** Lists the people whose balances in `currencies` change when `converted` replace their originals. */
export function listBalanceChanges(
  { expenses, people }: Pick<GroupData, 'expenses' | 'people'>,
  converted: readonly Expense[],
  currencies: readonly string[],
): BalanceChange[] {
  const convertedById = new Map(converted.map((expense) => [expense.id, expense]));
  const originals = expenses.filter(({ currency }) => currencies.includes(currency));
  const balancesBefore = calculateBalances(originals);
  const balancesAfter = calculateBalances(
    originals.map((expense) => convertedById.get(expense.id) ?? expense),
  );
  return people
    .map(({ id: personId }) => ({
      personId,
      before: getPersonBalances(balancesBefore, personId),
      after: getPersonBalances(balancesAfter, personId),
    }))
    .filter(({ before, after }) => !dequal(before, after));
}
