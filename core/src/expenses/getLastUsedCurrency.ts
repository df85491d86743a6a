import type { GroupData } from '../api/syncSchemas.ts';
import { ACTIVE_CURRENCIES } from '../money/currencies.ts';

/** Returns the currency that the latest expense or IOU was entered in, or the group's default. */
export function getLastUsedCurrency({ group, expenses }: GroupData): string {
  const latest = expenses.filter(({ kind, deletedAt }) => kind !== 'payment' && !deletedAt).at(-1);
  const currency = latest?.convertedFrom?.currency ?? latest?.currency;
  return currency && ACTIVE_CURRENCIES.includes(currency) ? currency : group.defaultCurrency;
}
