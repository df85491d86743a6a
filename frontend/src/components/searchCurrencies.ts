import { ACTIVE_CURRENCIES, getCurrencySymbol } from '@tallygrove/core/money/currencies';
import { getCurrencyName } from '../i18n/getCurrencyName';
import { normalizeSearchText } from './normalizeSearchText';

/** Among the many dollars, pounds and francs, these are the most likely to be meant. */
export const MAJOR_CURRENCIES = ['USD', 'EUR', 'JPY', 'GBP', 'CNY', 'CHF', 'CAD', 'AUD', 'INR'];
const RANKED_CURRENCIES = [...new Set([...MAJOR_CURRENCIES, ...ACTIVE_CURRENCIES])];

/** Returns the matches by code, then by symbol, then by name, ignoring case and accents. */
export function searchCurrencies(query: string): string[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return [...ACTIVE_CURRENCIES];

  const codeMatches = RANKED_CURRENCIES.filter((currency) =>
    currency.startsWith(normalizedQuery.toUpperCase()),
  );
  const symbolMatches = RANKED_CURRENCIES.filter(
    (currency) => normalizeSearchText(getCurrencySymbol(currency)) === normalizedQuery,
  );
  const partialMatches = RANKED_CURRENCIES.filter((currency) =>
    normalizeSearchText(`${getCurrencyName(currency)} ${getCurrencySymbol(currency)}`).includes(
      normalizedQuery,
    ),
  );
  return [...new Set([...codeMatches, ...symbolMatches, ...partialMatches])];
}
