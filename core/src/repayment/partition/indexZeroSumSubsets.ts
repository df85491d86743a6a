import type { AmountField, PackedSubset } from './packedSubset.ts';
import type { StepBudget } from './stepBudget.ts';

/** Returns the zero-sum subsets that have `size` amounts. */
export type SubsetIndex = (size: number) => PackedSubset[];

interface HalfSubset {
  subset: PackedSubset;
  size: number;
  sum: number;
}

const STEPS_PER_HALF_SUBSET = 6;
const EMPTY_HALF_SUBSET: HalfSubset = { subset: 0, size: 0, sum: 0 };

function extendHalf(half: readonly HalfSubset[], field: AmountField): HalfSubset[] {
  const extendedHalf = [...half];
  for (let count = 1; count <= field.count; count += 1) {
    for (const { subset, size, sum } of half) {
      extendedHalf.push({
        subset: subset | (count << field.bitOffset),
        size: size + count,
        sum: sum + count * field.amount,
      });
    }
  }
  return extendedHalf;
}

/** Divides `fields` in two and lists every subset of each half. */
function enumerateHalves(fields: readonly AmountField[]): [HalfSubset[], HalfSubset[]] {
  let leftHalf = [EMPTY_HALF_SUBSET];
  let rightHalf = [EMPTY_HALF_SUBSET];
  for (const field of fields) {
    if (leftHalf.length <= rightHalf.length) leftHalf = extendHalf(leftHalf, field);
    else rightHalf = extendHalf(rightHalf, field);
  }
  return [leftHalf, rightHalf];
}

function groupBySumAndSize(half: readonly HalfSubset[]): Map<number, PackedSubset[][]> {
  const subsetsBySum = new Map<number, PackedSubset[][]>();
  for (const { subset, size, sum } of half) {
    const subsetsBySize = subsetsBySum.get(sum) ?? [];
    (subsetsBySize[size] ??= []).push(subset);
    subsetsBySum.set(sum, subsetsBySize);
  }
  return subsetsBySum;
}

/**
 * Meets in the middle: a zero-sum subset is a subset of each half, with opposite sums. Each size is
 * joined on first use, because inputs with many large subsets rarely need them.
 */
export function indexZeroSumSubsets(
  fields: readonly AmountField[],
  budget: StepBudget,
): SubsetIndex {
  const [leftHalf, rightHalf] = enumerateHalves(fields);
  budget.remainingSteps -= (leftHalf.length + rightHalf.length) * STEPS_PER_HALF_SUBSET;
  const rightSubsetsBySum = groupBySumAndSize(rightHalf);
  const matchedLeftHalf = leftHalf.filter(({ sum }) => rightSubsetsBySum.has(-sum));

  function joinHalves(size: number): PackedSubset[] {
    const subsets: PackedSubset[] = [];
    budget.remainingSteps -= matchedLeftHalf.length;
    for (const left of matchedLeftHalf) {
      if (left.size > size) continue;
      const rightSubsets = rightSubsetsBySum.get(-left.sum)?.[size - left.size];
      if (!rightSubsets) continue;
      budget.remainingSteps -= rightSubsets.length;
      if (budget.remainingSteps < 0) break;
      for (const rightSubset of rightSubsets) subsets.push(left.subset | rightSubset);
    }
    return subsets;
  }

  const subsetsBySize: PackedSubset[][] = [];
  return (size) => (subsetsBySize[size] ??= joinHalves(size));
}
