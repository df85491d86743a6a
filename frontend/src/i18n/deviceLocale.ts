import { ACTIVE_CURRENCIES } from '@tallygrove/core/money/currencies';
import currencyByRegion from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';

const DECIMAL_COMMA_LOCALE = 'de';
const DECIMAL_POINT_LOCALE = 'en';

/** Returns a locale with the keypad's decimal mark. On iOS, the language tag can have the other mark. */
export function getInputLocale(): string {
  return getLocales()[0].decimalSeparator === ',' ? DECIMAL_COMMA_LOCALE : DECIMAL_POINT_LOCALE;
}

/** Combines the interface language with the device's region, such as `en-GB` or `de-CH`. */
export function getDisplayLocale(language: string): string {
  const { regionCode } = getLocales()[0];
  return regionCode ? `${language}-${regionCode}` : language;
}

/** Uses the region, because browsers report no currency. */
export function getDeviceCurrency(): string {
  const currencies: Record<string, string> = currencyByRegion;
  const currency = currencies[getLocales()[0].regionCode ?? ''];
  return currency && ACTIVE_CURRENCIES.includes(currency) ? currency : 'USD';
}

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
