/** Once opposite pairs are removed, a zero-sum subset has at least this many amounts. */
export const MIN_SUBSET_SIZE = 3;

/** Past this many distinct sums, every amount is assumed to be reachable. */
const MAX_REACHABLE_SUM_COUNT = 1000;

/** Returns an upper bound on how many `targets` equal the sum of some `parts`. All are positive. */
function countReachableTargets(targets: readonly number[], parts: readonly number[]): number {
  const maxTarget = Math.max(...targets);
  const sums = new Set([0]);
  for (const part of parts) {
    for (const sum of [...sums]) {
      if (sum + part <= maxTarget) sums.add(sum + part);
    }
    if (sums.size > MAX_REACHABLE_SUM_COUNT) return targets.length;
  }
  return targets.filter((target) => sums.has(target)).length;
}

/** A subset takes one amount of `side` that `oppositeSide` can add up to, or at least two amounts. */
function boundBySide(side: readonly number[], oppositeSide: readonly number[]): number {
  const reachableCount = countReachableTargets(side, oppositeSide);
  return reachableCount + Math.floor((side.length - reachableCount) / 2);
}

/** Returns an upper bound on the disjoint zero-sum subsets of `amounts`, which has no opposite pair. */
export function boundSubsetCount(amounts: readonly number[]): number {
  const credits = amounts.filter((amount) => amount > 0);
  const debts = amounts.filter((amount) => amount < 0).map(Math.abs);
  return Math.min(
    Math.floor(amounts.length / MIN_SUBSET_SIZE),
    boundBySide(credits, debts),
    boundBySide(debts, credits),
  );
}
