import { TZDate } from '@date-fns/tz';
import { toCalendarDate } from '@tallygrove/core/dates/calendarDate';
import { DomainError } from '@tallygrove/core/errors';

export function getDateInTimeZone(instant: Date | string, timeZone: string): string {
  const zonedDate = new TZDate(new Date(instant), timeZone);
  if (Number.isNaN(zonedDate.getTime())) {
    throw new DomainError('invalid_request', `timeZone (${timeZone}) must be an IANA time zone`);
  }
  return toCalendarDate(zonedDate);
}
