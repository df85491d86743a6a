import { toLocalDate } from '@tallygrove/core/dates/calendarDate';
import { formatMoney } from '@tallygrove/core/money/formatMoney';
import { useTranslation } from 'react-i18next';
import { getDisplayLocale } from './deviceLocale';

export interface Formatters {
  locale: string;
  formatMoney(amountMinor: number, currency: string): string;
  /** At most two decimals. */
  formatNumber(value: number): string;
  formatPercent(fraction: number): string;
  /** `2027-01-05` becomes `Jan 5, 2027`. */
  formatDate(calendarDate: string): string;
  /** `2027-01-05` becomes `Jan 5`. */
  formatDayAndMonth(calendarDate: string): string;
  /** `2027-01` becomes `January 2027`. */
  formatMonth(monthKey: string): string;
  /** `2027-01` becomes `Jan`. */
  formatShortMonth(monthKey: string): string;
  formatTime(timestamp: string): string;
  formatDateTime(timestamp: string): string;
}

function createFormatters(locale: string): Formatters {
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const percentFormat = new Intl.NumberFormat(locale, {
    style: 'percent',
    maximumFractionDigits: 1,
  });
  const dateFormat = new Intl.DateTimeFormat(locale, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
  const dayAndMonthFormat = new Intl.DateTimeFormat(locale, { month: 'short', day: 'numeric' });
  const monthFormat = new Intl.DateTimeFormat(locale, { year: 'numeric', month: 'long' });
  const shortMonthFormat = new Intl.DateTimeFormat(locale, { month: 'short' });
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });
  return {
    locale,
    formatMoney: (amountMinor, currency) => formatMoney(amountMinor, currency, locale),
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (fraction) => percentFormat.format(fraction),
    formatDate: (calendarDate) => dateFormat.format(toLocalDate(calendarDate)),
    formatDayAndMonth: (calendarDate) => dayAndMonthFormat.format(toLocalDate(calendarDate)),
    formatMonth: (monthKey) => monthFormat.format(toLocalDate(`${monthKey}-15`)),
    formatShortMonth: (monthKey) => shortMonthFormat.format(toLocalDate(`${monthKey}-15`)),
    formatTime: (timestamp) => timeFormat.format(new Date(timestamp)),
    formatDateTime: (timestamp) =>
      `${dateFormat.format(new Date(timestamp))}, ${timeFormat.format(new Date(timestamp))}`,
  };
}

/** Constructing an Intl formatter is slow on Hermes, so each set is built once. */
const formatterCache = new Map<string, Formatters>();

function getFormatters(language: string): Formatters {
  // A DateTimeFormat keeps the time zone that the device had at its construction.
  const cacheKey = `${language}/${new Date().getTimezoneOffset()}`;
  const formatters = formatterCache.get(cacheKey) ?? createFormatters(getDisplayLocale(language));
  formatterCache.set(cacheKey, formatters);
  return formatters;
}

export function useFormatters(): Formatters {
  return getFormatters(useTranslation().i18n.language);
}
