import { sumBy } from '../../money/sumBy.ts';
import { type AmountCounts, countAmounts, listAmounts, removeSubset } from './amountCounts.ts';
import { MIN_SUBSET_SIZE } from './boundSubsetCount.ts';
import { listSmallSubsets } from './listSmallSubsets.ts';
import type { StepBudget } from './stepBudget.ts';

/** Orders `subsets` so that those whose amounts the fewest others need come first. */
function sortByContention(subsets: readonly number[][], counts: AmountCounts): number[][] {
  const usageCounts = countAmounts(subsets.flat());
  return subsets
    .map((subset, index) => ({
      subset,
      index,
      contention: sumBy(
        subset,
        (amount) => (usageCounts.get(amount) ?? 0) / (counts.get(amount) ?? 1),
      ),
    }))
    .sort((left, right) => left.contention - right.contention || left.index - right.index)
    .map(({ subset }) => subset);
}

/**
 * A heuristic for inputs too large to search: removes zero-sum subsets from `counts`, smallest
 * first, until at most `targetSize` amounts remain or `budget` is exceeded. Returns those subsets.
 */
export function extractSmallSubsets(
  counts: AmountCounts,
  targetSize: number,
  budget: StepBudget,
): number[][] {
  const subsets: number[][] = [];
  let remainderSize = listAmounts(counts).length;
  for (let size = MIN_SUBSET_SIZE; size * 2 <= remainderSize; size += 1) {
    if (remainderSize <= targetSize || budget.remainingSteps < 0) break;
    const candidates = listSmallSubsets(listAmounts(counts), size, budget);
    for (const subset of sortByContention(candidates, counts)) {
      while (remainderSize > targetSize && removeSubset(counts, subset)) {
        subsets.push(subset);
        remainderSize -= size;
      }
    }
  }
  return subsets;
}
