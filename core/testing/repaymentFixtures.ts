import fc from 'fast-check';
import type { Expense } from '../src/api/expenseSchemas.ts';
import { sumBy } from '../src/money/sumBy.ts';
import type { Transfer } from '../src/repayment/repaymentTypes.ts';
import { createRandom } from './createRandom.ts';
import { createTestExpense } from './factories.ts';
import { AMOUNT_GENERATORS, createTestBalances } from './generateBalances.ts';

/** Generates balances that sum to zero, from every distribution in AMOUNT_GENERATORS. */
export function createAmountsArbitrary(minCount: number, maxCount: number): fc.Arbitrary<number[]> {
  return fc
    .tuple(
      fc.constantFrom(...Object.values(AMOUNT_GENERATORS)),
      fc.integer({ min: minCount, max: maxCount }),
      fc.nat(),
    )
    .map(([generateAmounts, count, seed]) => generateAmounts(count, createRandom(seed)));
}

/** Builds one expense that gives A, B, C and so on these balances. */
export function createExpenseWithBalances(balancesMinor: readonly number[]): Expense {
  const balances = createTestBalances(balancesMinor);
  const payers = balances
    .filter(({ balanceMinor }) => balanceMinor > 0)
    .map(({ personId, balanceMinor }) => ({ personId, amountMinor: balanceMinor }));
  const shares = balances
    .filter(({ balanceMinor }) => balanceMinor < 0)
    .map(({ personId, balanceMinor }) => ({ personId, value: -balanceMinor }));
  const amountMinor = sumBy(payers, (payer) => payer.amountMinor);
  return createTestExpense({ amountMinor, payers, splitMode: 'exact', shares });
}

export function formatTransfers(transfers: readonly Transfer[]): string[] {
  return transfers.map(
    ({ fromPersonId, toPersonId, amountMinor }) => `${fromPersonId}→${toPersonId} ${amountMinor}`,
  );
}
