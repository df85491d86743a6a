/** A multiset: maps each amount to its number of occurrences. */
export type AmountCounts = Map<number, number>;

function addCount(counts: AmountCounts, amount: number, increment: number): void {
  counts.set(amount, (counts.get(amount) ?? 0) + increment);
}

export function countAmounts(amounts: readonly number[]): AmountCounts {
  const counts: AmountCounts = new Map();
  for (const amount of amounts) addCount(counts, amount, 1);
  return counts;
}

/** Returns every occurrence, in ascending order. */
export function listAmounts(counts: AmountCounts): number[] {
  return [...counts]
    .flatMap(([amount, count]) => new Array<number>(count).fill(amount))
    .sort((left, right) => left - right);
}

/** Removes `subset` if `counts` contains all of it, and returns whether it did. */
export function removeSubset(counts: AmountCounts, subset: readonly number[]): boolean {
  for (const amount of subset) addCount(counts, amount, -1);
  if (subset.every((amount) => (counts.get(amount) ?? 0) >= 0)) return true;
  for (const amount of subset) addCount(counts, amount, 1);
  return false;
}
