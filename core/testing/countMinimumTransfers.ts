/** The plain O(n·2^n) subset algorithm: the planner's test oracle and benchmark baseline. */
export function countMinimumTransfers(balancesMinor: readonly number[]): number {
  const amounts = balancesMinor.filter((amount) => amount !== 0);
  const amountCount = amounts.length;
  const maskCount = 2 ** amountCount;
  const sums = new Float64Array(maskCount);
  const subsetCounts = new Uint8Array(maskCount);
  for (let mask = 1; mask < maskCount; mask += 1) {
    const highestIndex = 31 - Math.clz32(mask);
    const sum = (sums[mask ^ (1 << highestIndex)] ?? 0) + (amounts[highestIndex] ?? 0);
    let bestCount = 0;
    for (let index = 0; index < amountCount; index += 1) {
      if ((mask & (1 << index)) === 0) continue;
      const count = subsetCounts[mask ^ (1 << index)] ?? 0;
      if (count > bestCount) bestCount = count;
    }
    sums[mask] = sum;
    subsetCounts[mask] = sum === 0 ? bestCount + 1 : bestCount;
  }
  return amountCount - (subsetCounts[maskCount - 1] ?? 0);
}
