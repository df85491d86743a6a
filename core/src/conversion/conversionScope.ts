import type { Expense } from '../api/expenseSchemas.ts';
import { compareStrings } from '../compareStrings.ts';

type Entry = Pick<Expense, 'kind' | 'currency' | 'deletedAt' | 'paymentStatus'>;

export function isConvertible({ kind, deletedAt }: Entry): boolean {
  return kind !== 'payment' && deletedAt === null;
}

export function listConvertibleCurrencies(entries: readonly Entry[]): string[] {
  return [...new Set(entries.filter(isConvertible).map(({ currency }) => currency))].sort(
    compareStrings,
  );
}

export function listConvertibleEntries<Item extends Entry>(
  entries: readonly Item[],
  currency: string,
): Item[] {
  return entries.filter((entry) => entry.currency === currency && isConvertible(entry));
}

/**
 * A payment is never converted, so converting the debts that it settles would leave a balance in
 * both currencies. A pending payment counts, because the provider can still confirm it.
 */
export function hasPaymentInCurrency(entries: readonly Entry[], currency: string): boolean {
  return entries.some(
    (entry) =>
      entry.kind === 'payment' &&
      entry.currency === currency &&
      entry.deletedAt === null &&
      entry.paymentStatus !== 'failed',
  );
}

/** Returns the first of `preferredCurrencies` that differs from `fromCurrency`, else USD or EUR. */
export function suggestTargetCurrency(
  fromCurrency: string,
  preferredCurrencies: readonly string[],
): string {
  const fallbackCurrency = fromCurrency === 'USD' ? 'EUR' : 'USD';
  return preferredCurrencies.find((currency) => currency !== fromCurrency) ?? fallbackCurrency;
}
