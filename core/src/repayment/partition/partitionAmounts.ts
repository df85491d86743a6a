import { type AmountCounts, countAmounts, listAmounts, removeSubset } from './amountCounts.ts';
import { boundSubsetCount } from './boundSubsetCount.ts';
import { extractSmallSubsets } from './extractSmallSubsets.ts';
import { MAX_SEARCH_SIZE, type Partition, searchPartition } from './searchPartition.ts';
import { runWithStepLimit, type StepBudget } from './stepBudget.ts';

/** Up to this many amounts, the search nearly always completes in a fraction of its budget. */
export const FAST_SEARCH_SIZE = 25;
const EXTRACTION_STEP_LIMIT = 500_000;

/** Some best partition has each opposite pair as a subset, so removing them loses nothing. */
function extractOppositePairs(counts: AmountCounts): number[][] {
  const pairs: number[][] = [];
  for (const amount of listAmounts(counts)) {
    const pair = [amount, -amount];
    if (counts.has(-amount) && removeSubset(counts, pair)) pairs.push(pair);
  }
  return pairs;
}

function partitionUnpaired(counts: AmountCounts, budget: StepBudget): Partition {
  const amounts = listAmounts(counts);
  if (amounts.length <= MAX_SEARCH_SIZE) return searchPartition(amounts, budget);

  const maxSubsetCount = boundSubsetCount(amounts);
  if (maxSubsetCount === 1) return { subsets: [amounts], maxSubsetCount };
  const smallSubsets = runWithStepLimit(budget, EXTRACTION_STEP_LIMIT, (limitedBudget) =>
    extractSmallSubsets(counts, FAST_SEARCH_SIZE, limitedBudget),
  );
  const { subsets } = searchPartition(listAmounts(counts), budget);
  return { subsets: [...smallSubsets, ...subsets], maxSubsetCount };
}

/** Splits non-zero `amounts` that sum to zero into as many zero-sum subsets as `budget` can find. */
export function partitionAmounts(amounts: readonly number[], budget: StepBudget): Partition {
  const counts = countAmounts(amounts);
  const pairs = extractOppositePairs(counts);
  const { subsets, maxSubsetCount } = partitionUnpaired(counts, budget);
  return { subsets: [...pairs, ...subsets], maxSubsetCount: pairs.length + maxSubsetCount };
}
