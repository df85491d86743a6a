import { ACTIVE_CURRENCIES } from '@tallygrove/core/money/currencies';
import currencyByRegion from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';

/** The locale whose decimal mark the user types, whatever the interface language. */
export function getInputLocale(): string {
  return getLocales()[0].languageTag;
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
