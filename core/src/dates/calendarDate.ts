/** A calendar date is a `YYYY-MM-DD` string. It names the same day in every time zone. */

export const MIN_CALENDAR_DATE = '1970-01-01';
export const MAX_CALENDAR_DATE = '2199-12-31';

/** Inclusive bounds. Null leaves that side open. */
export interface DateRange {
  from: string | null;
  to: string | null;
}

export const UNBOUNDED_DATE_RANGE: DateRange = { from: null, to: null };

export function isDateInRange(date: string, { from, to }: DateRange): boolean {
  return (from === null || date >= from) && (to === null || date <= to);
}

export function isSupportedDate(date: string): boolean {
  return date >= MIN_CALENDAR_DATE && date <= MAX_CALENDAR_DATE;
}

/** Returns the day that `instant` falls on in the local time zone. */
export function toCalendarDate(instant: Date): string {
  const month = String(instant.getMonth() + 1).padStart(2, '0');
  const day = String(instant.getDate()).padStart(2, '0');
  return `${instant.getFullYear()}-${month}-${day}`;
}

/** Returns local noon of `calendarDate`, which no daylight-saving change moves to another day. */
export function toLocalDate(calendarDate: string): Date {
  return new Date(
    Number(calendarDate.slice(0, 4)),
    Number(calendarDate.slice(5, 7)) - 1,
    Number(calendarDate.slice(8, 10)),
    12,
  );
}

export function getToday(): string {
  return toCalendarDate(new Date());
}

/** Returns `YYYY-MM`. */
export function getMonthKey(calendarDate: string): string {
  return calendarDate.slice(0, 7);
}
