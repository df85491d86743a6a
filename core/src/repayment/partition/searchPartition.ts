import { boundSubsetCount, MIN_SUBSET_SIZE } from './boundSubsetCount.ts';
import { indexZeroSumSubsets, type SubsetIndex } from './indexZeroSumSubsets.ts';
import {
  countInFields,
  createSubsetLayout,
  filterContained,
  type PackedSubset,
  unpackSubset,
} from './packedSubset.ts';
import type { StepBudget } from './stepBudget.ts';

export interface Partition {
  /** Disjoint zero-sum subsets that together hold every amount. */
  subsets: number[][];
  /** A proved upper bound on the subset count of any partition. */
  maxSubsetCount: number;
}

interface SearchNode {
  selected: PackedSubset[];
  remainder: PackedSubset;
  remainderSize: number;
  minSize: number;
  /** Lists the zero-sum subsets of `remainder`. */
  listCandidates: SubsetIndex;
}

/** The capacity of a PackedSubset. */
export const MAX_SEARCH_SIZE = 30;
const STEPS_PER_NODE = 28;

/**
 * Branch and bound for the partition with the most zero-sum subsets. Subsets are selected smallest
 * first, and the remainder is always the last one. `amounts` is sorted and has no opposite pair.
 */
export function searchPartition(amounts: readonly number[], budget: StepBudget): Partition {
  const maxSubsetCount = boundSubsetCount(amounts);
  if (maxSubsetCount === 0) return { subsets: [], maxSubsetCount };
  if (maxSubsetCount === 1 || amounts.length > MAX_SEARCH_SIZE) {
    return { subsets: [[...amounts]], maxSubsetCount };
  }

  const layout = createSubsetLayout(amounts);
  const minoritySign = amounts.filter((amount) => amount > 0).length * 2 < amounts.length ? 1 : -1;
  const minorityFields = layout.fields.filter(({ amount }) => Math.sign(amount) === minoritySign);
  const depthByRemainder = new Map<PackedSubset, number>();
  let bestSubsets = [layout.fullSet];

  function filterCandidates(candidates: PackedSubset[], remainder: PackedSubset): PackedSubset[] {
    budget.remainingSteps -= candidates.length;
    return filterContained(layout, candidates, remainder);
  }

  function canImprove({ selected, remainderSize }: SearchNode, size: number): boolean {
    const reachableCount = selected.length + Math.floor(remainderSize / size);
    return (
      budget.remainingSteps >= 0 && Math.min(reachableCount, maxSubsetCount) > bestSubsets.length
    );
  }

  function selectCandidate(
    parent: SearchNode,
    subset: PackedSubset,
    size: number,
    index: number,
  ): void {
    const remainder = parent.remainder - subset;
    const depth = parent.selected.length + 1;
    budget.remainingSteps -= STEPS_PER_NODE;
    if ((depthByRemainder.get(remainder) ?? 0) >= depth) return;
    depthByRemainder.set(remainder, depth);
    // Every further subset needs a debtor and a creditor.
    if (depth + countInFields(remainder, minorityFields) <= bestSubsets.length) return;

    // Partitions with an earlier candidate of this size belong to that candidate's branch.
    const candidatesBySize: PackedSubset[][] = [];
    candidatesBySize[size] = filterCandidates(parent.listCandidates(size).slice(index), remainder);
    visitNode({
      selected: [...parent.selected, subset],
      remainder,
      remainderSize: parent.remainderSize - size,
      minSize: size,
      listCandidates: (nextSize) =>
        (candidatesBySize[nextSize] ??= filterCandidates(
          parent.listCandidates(nextSize),
          remainder,
        )),
    });
  }

  function visitNode(node: SearchNode): void {
    budget.remainingSteps -= STEPS_PER_NODE;
    if (node.selected.length >= bestSubsets.length)
      bestSubsets = [...node.selected, node.remainder];
    for (let size = node.minSize; canImprove(node, size); size += 1) {
      let index = 0;
      for (const subset of node.listCandidates(size)) {
        if (!canImprove(node, size)) return;
        selectCandidate(node, subset, size, index);
        index += 1;
      }
    }
  }

  visitNode({
    selected: [],
    remainder: layout.fullSet,
    remainderSize: amounts.length,
    minSize: MIN_SUBSET_SIZE,
    listCandidates: indexZeroSumSubsets(layout.fields, budget),
  });
  return {
    subsets: bestSubsets.map((subset) => unpackSubset(layout, subset)),
    maxSubsetCount: budget.remainingSteps >= 0 ? bestSubsets.length : maxSubsetCount,
  };
}
