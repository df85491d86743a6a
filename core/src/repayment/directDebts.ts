import type { Expense } from '../api/expenseSchemas.ts';
import { calculateBalances } from '../balances/calculateBalances.ts';
import { affectsBalances } from '../expenses/expenseStatus.ts';
import { addToBalance, type BalanceMap, listOpenBalances } from './balanceMap.ts';
import { planGreedily } from './planGreedily.ts';
import type { Transfer } from './repaymentTypes.ts';

/** Returns the entries that count in the balances of `currency`. */
export function listBalanceEntries(expenses: readonly Expense[], currency: string): Expense[] {
  return expenses.filter((expense) => expense.currency === currency && affectsBalances(expense));
}

/**
 * Returns the debts that one entry creates: each share is owed to the payer, and is negative for a
 * refund. With several payers, the greedy rule decides who owes which of them.
 */
export function listEntryDebts(expense: Expense): Transfer[] {
  const payer = expense.payers[0];
  if (!payer || expense.payers.length > 1) {
    return planGreedily([...calculateBalances([expense]).values()].flatMap(listOpenBalances));
  }
  return expense.shares
    .filter(({ personId }) => personId !== payer.personId)
    .map(({ personId, owedMinor }) => ({
      fromPersonId: personId,
      toPersonId: payer.personId,
      amountMinor: owedMinor,
    }));
}

/** Returns the transfers that would be needed if every two people settled only with each other. */
export function listDirectDebts(expenses: readonly Expense[], currency: string): Transfer[] {
  // Each pair is stored once, as what the lower id owes the higher id.
  const debtsByLowerId = new Map<string, BalanceMap>();
  function addDebt(lowerId: string, higherId: string, amountMinor: number): void {
    const debts = debtsByLowerId.get(lowerId) ?? new Map<string, number>();
    addToBalance(debts, higherId, amountMinor);
    debtsByLowerId.set(lowerId, debts);
  }

  for (const expense of listBalanceEntries(expenses, currency)) {
    for (const { fromPersonId, toPersonId, amountMinor } of listEntryDebts(expense)) {
      if (fromPersonId < toPersonId) addDebt(fromPersonId, toPersonId, amountMinor);
      else addDebt(toPersonId, fromPersonId, -amountMinor);
    }
  }
  return [...debtsByLowerId].flatMap(([lowerId, debts]) =>
    listOpenBalances(debts).map(({ personId: higherId, balanceMinor }) =>
      balanceMinor > 0
        ? { fromPersonId: lowerId, toPersonId: higherId, amountMinor: balanceMinor }
        : { fromPersonId: higherId, toPersonId: lowerId, amountMinor: -balanceMinor },
    ),
  );
}

/** Returns the 7 of "3 payments instead of 7". */
export function countDirectPayments(expenses: readonly Expense[], currency: string): number {
  return listDirectDebts(expenses, currency).length;
}
