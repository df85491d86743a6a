import type { ConversionSource } from '@tallygrove/core/api/expenseSchemas';
import { i18n } from '../i18n/i18n';
import type { Formatters } from '../i18n/useFormatters';

const RATE_SIGNIFICANT_DIGITS = 6;

/** Returns a line such as `1 USD = 0.87 EUR on Jan 5, 2027`. */
export function formatConversionRate(
  { currency, rate, rateDate }: ConversionSource,
  targetCurrency: string,
  { locale, formatDate }: Formatters,
): string {
  return i18n.t('expenseDetail.conversion.rate', {
    from: currency,
    to: targetCurrency,
    rate: rate.toLocaleString(locale, { maximumSignificantDigits: RATE_SIGNIFICANT_DIGITS }),
    date: formatDate(rateDate),
  });
}
