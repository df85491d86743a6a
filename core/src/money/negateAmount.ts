/** Unlike the unary minus, never returns negative zero. */
export function negateAmount(amountMinor: number): number {
  return 0 - amountMinor;
}
