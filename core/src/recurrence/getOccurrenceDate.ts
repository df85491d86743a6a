import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { toCalendarDate, toLocalDate } from '../dates/calendarDate.ts';
import type { Recurrence } from '../expenses/expenseEnums.ts';

/**
 * Returns the date of a series' occurrence; index 0 is `startDate`. Every date is computed from
 * `startDate`, so clamping January 31 to February 28 does not shift March.
 */
export function getOccurrenceDate(
  startDate: string,
  recurrence: Recurrence,
  occurrenceIndex: number,
): string {
  const start = toLocalDate(startDate);
  switch (recurrence) {
    case 'none':
      return startDate;
    case 'weekly':
      return toCalendarDate(addDays(start, 7 * occurrenceIndex));
    case 'fortnightly':
      return toCalendarDate(addDays(start, 14 * occurrenceIndex));
    case 'monthly':
      return toCalendarDate(addMonths(start, occurrenceIndex));
    case 'yearly':
      return toCalendarDate(addMonths(start, 12 * occurrenceIndex));
  }
}
