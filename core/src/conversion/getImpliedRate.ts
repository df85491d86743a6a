import type { Money } from '../balances/calculateBalances.ts';
import { getCurrencyDecimals } from '../money/currencies.ts';

/**
 * Returns the rate at which `convertAmount` turns `source` into exactly `target`, ignoring signs.
 * Amounts have at most 14 digits, so the rounding error of the rate stays far below one minor unit.
 */
export function getImpliedRate(source: Money, target: Money): number {
  const scaledTarget = target.amountMinor * 10 ** getCurrencyDecimals(source.currency);
  const scaledSource = source.amountMinor * 10 ** getCurrencyDecimals(target.currency);
  return Math.abs(scaledTarget / scaledSource);
}
