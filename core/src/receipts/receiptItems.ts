import type { ReceiptItem } from '../api/expenseSchemas.ts';
import { LIMITS } from '../limits.ts';
import { getCurrencyDecimals } from '../money/currencies.ts';
import { divideHalfUp } from '../money/divideHalfUp.ts';
import { negateAmount } from '../money/negateAmount.ts';
import { sumBy } from '../money/sumBy.ts';

export function sumItems(items: readonly ReceiptItem[]): number {
  return sumBy(items, ({ amountMinor }) => amountMinor);
}

export function toggleAssignee(item: ReceiptItem, personId: string): ReceiptItem {
  const personIds = item.personIds.includes(personId)
    ? item.personIds.filter((id) => id !== personId)
    : [...item.personIds, personId];
  return { ...item, personIds };
}

/** Keeps the number when the currency changes: 1200.00 USD becomes 1200 JPY. Rounds half up. */
export function rescaleAmount(
  amountMinor: number,
  fromCurrency: string,
  toCurrency: string,
): number {
  const rescaledMinor = divideHalfUp(
    BigInt(Math.abs(amountMinor)) * BigInt(10 ** getCurrencyDecimals(toCurrency)),
    BigInt(10 ** getCurrencyDecimals(fromCurrency)),
  );
  const absoluteMinor = Math.min(Number(rescaledMinor), LIMITS.amountMinor);
  return amountMinor < 0 ? negateAmount(absoluteMinor) : absoluteMinor;
}

export function rescaleItems(
  items: readonly ReceiptItem[],
  fromCurrency: string,
  toCurrency: string,
): ReceiptItem[] {
  return items.map((item) => ({
    ...item,
    amountMinor: rescaleAmount(item.amountMinor, fromCurrency, toCurrency),
  }));
}
