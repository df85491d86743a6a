import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import {
  type DateRange,
  getMonthKey,
  toCalendarDate,
  toLocalDate,
  UNBOUNDED_DATE_RANGE,
} from './calendarDate.ts';

interface DateRangePreset {
  name: 'all' | 'thisMonth' | 'lastMonth' | 'thisYear' | 'lastYear';
  range: DateRange;
}

/** `monthKey` is `YYYY-MM`. */
export function getMonthRange(monthKey: string): DateRange {
  const from = `${monthKey}-01`;
  return { from, to: toCalendarDate(endOfMonth(toLocalDate(from))) };
}

function getYearRange(year: number): DateRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function listDateRangePresets(today: string): DateRangePreset[] {
  const date = toLocalDate(today);
  return [
    { name: 'all', range: UNBOUNDED_DATE_RANGE },
    { name: 'thisMonth', range: getMonthRange(getMonthKey(today)) },
    { name: 'lastMonth', range: getMonthRange(getMonthKey(toCalendarDate(addMonths(date, -1)))) },
    { name: 'thisYear', range: getYearRange(date.getFullYear()) },
    { name: 'lastYear', range: getYearRange(date.getFullYear() - 1) },
  ];
}
