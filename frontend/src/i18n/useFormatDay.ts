import { toLocalDate } from '@tallygrove/core/dates/calendarDate';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters';

/** Returns a function that formats a calendar date as "Today", "Yesterday" or the full date. */
export function useFormatDay(): (calendarDate: string) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (calendarDate) => {
    if (isToday(toLocalDate(calendarDate))) return t('shared.today');
    return isYesterday(toLocalDate(calendarDate))
      ? t('shared.yesterday')
      : formatDate(calendarDate);
  };
}
