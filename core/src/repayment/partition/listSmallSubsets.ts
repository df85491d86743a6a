import type { StepBudget } from './stepBudget.ts';

const STEPS_PER_PREFIX = 3;
/** Includes the cost of ranking the subset afterwards. */
const STEPS_PER_RESULT = 80;

/**
 * Lists the distinct zero-sum subsets that have `size` of the ascending `amounts`, until `budget` is
 * exceeded. It enumerates all but the last amount of a subset and looks that one up.
 */
export function listSmallSubsets(
  amounts: readonly number[],
  size: number,
  budget: StepBudget,
): number[][] {
  const lastIndexByAmount = new Map(amounts.map((amount, index) => [amount, index]));
  const maxAmount = Math.max(...amounts);
  const subsets: number[][] = [];
  const prefix: number[] = [];

  function extendPrefix(startIndex: number, prefixSum: number): void {
    const suffixSize = size - prefix.length - 1;
    for (let index = startIndex; budget.remainingSteps >= 0; index += 1) {
      const amount = amounts[index];
      if (amount === undefined) return;
      budget.remainingSteps -= STEPS_PER_PREFIX;
      const suffixSum = -(prefixSum + amount);
      if (suffixSum < suffixSize * amount) return;
      if (suffixSum > suffixSize * maxAmount) continue;
      if (index > startIndex && amount === amounts[index - 1]) continue;

      if (suffixSize > 1) {
        prefix.push(amount);
        extendPrefix(index + 1, prefixSum + amount);
        prefix.pop();
      } else if ((lastIndexByAmount.get(suffixSum) ?? -1) > index) {
        budget.remainingSteps -= STEPS_PER_RESULT;
        subsets.push([...prefix, amount, suffixSum]);
      }
    }
  }

  extendPrefix(0, 0);
  return subsets;
}
