import { getCurrencyDecimals } from './currencies.ts';
import { formatPlainAmount } from './formatPlainAmount.ts';

const LAST_DIGIT_RUN = /\d+(?=\D*$)/;

const formatterCache = new Map<string, Intl.NumberFormat>();

function getFormatter(currency: string, locale: string): Intl.NumberFormat {
  const cacheKey = `${locale}:${currency}`;
  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    const decimals = getCurrencyDecimals(currency);
    formatter = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      numberingSystem: 'latn',
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    formatterCache.set(cacheKey, formatter);
  }
  return formatter;
}

/**
 * Formats an amount for display, such as `€1,234.50` or `−¥500`. Intl formats only the integer
 * part, because dividing a large total by 100 in floating point can change its last digit.
 */
export function formatMoney(amountMinor: number, currency: string, locale: string): string {
  const [integerDigits, fractionDigits] = formatPlainAmount(Math.abs(amountMinor), currency).split(
    '.',
  );
  const integerText = getFormatter(currency, locale).format(Number(integerDigits));
  const text = fractionDigits ? integerText.replace(LAST_DIGIT_RUN, fractionDigits) : integerText;
  return amountMinor < 0 ? `−${text}` : text;
}
