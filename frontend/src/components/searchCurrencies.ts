import { ACTIVE_CURRENCIES, getCurrencySymbol } from '@tallygrove/core/money/currencies';
import { getCurrencyName } from '../i18n/getCurrencyName';

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toUpperCase()
    .trim();
}

/** Matches the code, name and symbol, ignoring case and accents. Matches by code come first. */
export function searchCurrencies(query: string): string[] {
  const normalizedQuery = normalizeText(query);
  const codeMatches = ACTIVE_CURRENCIES.filter((currency) => currency.startsWith(normalizedQuery));
  const otherMatches = ACTIVE_CURRENCIES.filter((currency) =>
    normalizeText(`${getCurrencyName(currency)} ${getCurrencySymbol(currency)}`).includes(
      normalizedQuery,
    ),
  );
  return [...new Set([...codeMatches, ...otherMatches])];
}
