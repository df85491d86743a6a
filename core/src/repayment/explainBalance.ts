import type { Expense } from '../api/expenseSchemas.ts';
import { getNetMinor, getOwedMinor, getPaidMinor } from '../balances/personAmounts.ts';
import type { ExpenseKind } from '../expenses/expenseEnums.ts';
import { sumBy } from '../money/sumBy.ts';
import { listBalanceEntries } from './directDebts.ts';
import { type ItemizedTotal, itemizeTotal } from './itemizeTotal.ts';

/** `balanceMinor` = paid − share + lent − borrowed + sent − received. */
export interface BalanceExplanation {
  balanceMinor: number;
  paid: ItemizedTotal;
  share: ItemizedTotal;
  lent: ItemizedTotal;
  borrowed: ItemizedTotal;
  sent: ItemizedTotal;
  received: ItemizedTotal;
}

/** Breaks a person's balance in `currency` down into expenses, IOUs and payments. */
export function explainBalance(
  expenses: readonly Expense[],
  currency: string,
  personId: string,
): BalanceExplanation {
  const entries = listBalanceEntries(expenses, currency);
  const itemizeKind = (kind: ExpenseKind, getAmountMinor: typeof getPaidMinor): ItemizedTotal =>
    itemizeTotal(
      entries.filter((entry) => entry.kind === kind),
      (entry) => getAmountMinor(entry, personId),
    );
  return {
    balanceMinor: sumBy(entries, (entry) => getNetMinor(entry, personId)),
    paid: itemizeKind('expense', getPaidMinor),
    share: itemizeKind('expense', getOwedMinor),
    lent: itemizeKind('iou', getPaidMinor),
    borrowed: itemizeKind('iou', getOwedMinor),
    sent: itemizeKind('payment', getPaidMinor),
    received: itemizeKind('payment', getOwedMinor),
  };
}
