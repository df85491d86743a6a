import { compareStrings } from '../compareStrings.ts';
import { sumBy } from '../money/sumBy.ts';
import { partitionAmounts } from './partition/partitionAmounts.ts';
import type { StepBudget } from './partition/stepBudget.ts';
import { planGreedily } from './planGreedily.ts';
import type { PersonBalance, RepaymentPlan } from './repaymentTypes.ts';

/** Every subset sum lies between the total debt and the total credit, so it is exact when they are. */
function assertValidAmounts(amounts: readonly number[]): void {
  const creditMinor = sumBy(amounts, (amount) => Math.max(amount, 0));
  const debtMinor = sumBy(amounts, (amount) => Math.max(-amount, 0));
  if (![...amounts, creditMinor].every(Number.isSafeInteger)) {
    throw new RangeError(
      `each balanceMinor and the total credit (${creditMinor}) must be safe integers`,
    );
  }
  if (creditMinor !== debtMinor) {
    throw new RangeError(`sum of balanceMinor (${creditMinor - debtMinor}) must be 0`);
  }
}

/** Replaces each amount with a person who has that balance. Equal balances are assigned by id. */
function assignPeople(
  subsets: readonly number[][],
  balances: readonly PersonBalance[],
): PersonBalance[][] {
  const unassigned = [...balances].sort((left, right) =>
    compareStrings(left.personId, right.personId),
  );
  return subsets.map((subset) =>
    subset.flatMap((amount) => {
      const index = unassigned.findIndex(({ balanceMinor }) => balanceMinor === amount);
      return unassigned.splice(index, 1);
    }),
  );
}

/**
 * A zero-sum subset of k people settles in k − 1 transfers, so the partition with the most subsets
 * gives the shortest plan. Deducts the steps that it takes from `budget`.
 */
export function searchPlan(balances: readonly PersonBalance[], budget: StepBudget): RepaymentPlan {
  const amounts = balances.map(({ balanceMinor }) => balanceMinor).filter((amount) => amount !== 0);
  assertValidAmounts(amounts);

  const { subsets, maxSubsetCount } = partitionAmounts(amounts, budget);
  const subsetTransfers = assignPeople(subsets, balances)
    .flatMap(planGreedily)
    .sort(
      (left, right) =>
        right.amountMinor - left.amountMinor ||
        compareStrings(left.fromPersonId, right.fromPersonId) ||
        compareStrings(left.toPersonId, right.toPersonId),
    );
  const greedyTransfers = planGreedily(balances);
  const transfers =
    subsetTransfers.length < greedyTransfers.length ? subsetTransfers : greedyTransfers;
  return { transfers, isMinimal: transfers.length === amounts.length - maxSubsetCount };
}
