import { compareStrings } from '../compareStrings.ts';
import type { Money } from './calculateBalances.ts';

/** Returns the non-zero sum of each currency, ordered by currency code. */
export function sumByCurrency(amounts: readonly Money[]): Money[] {
  const totals = new Map<string, number>();
  for (const { currency, amountMinor } of amounts) {
    totals.set(currency, (totals.get(currency) ?? 0) + amountMinor);
  }
  return [...totals]
    .map(([currency, amountMinor]) => ({ currency, amountMinor }))
    .filter(({ amountMinor }) => amountMinor !== 0)
    .sort((left, right) => compareStrings(left.currency, right.currency));
}
