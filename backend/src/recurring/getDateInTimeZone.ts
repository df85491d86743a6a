import { TZDate } from '@date-fns/tz';
import { toCalendarDate } from '@tallygrove/core/dates/calendarDate';

/** Uses UTC for an unknown `timeZone`, because a device's zone database can be newer than Node's. */
export function getDateInTimeZone(instant: Date | string, timeZone: string): string {
  const date = new Date(instant);
  const zonedDate = new TZDate(date, timeZone);
  return toCalendarDate(Number.isNaN(zonedDate.getTime()) ? new TZDate(date, 'UTC') : zonedDate);
}
