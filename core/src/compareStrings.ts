/** Orders ids, currency codes and ISO dates by code unit, which is the same on every device. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
