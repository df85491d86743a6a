import type { Language } from '@tallygrove/core/languages';
import currencyNames from './currencyNames.json';
import { getCurrentLanguage } from './i18n';

/** From the Unicode CLDR, written by `npm run generate`. Hermes has no Intl.DisplayNames. */
const CURRENCY_NAMES: Record<Language, Record<string, string>> = currencyNames;

export function getCurrencyName(currency: string): string {
  return CURRENCY_NAMES[getCurrentLanguage()][currency] ?? currency;
}
