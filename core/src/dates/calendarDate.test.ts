import { afterEach, expect, it, vi } from 'vitest';
import { getOccurrenceDate } from '../recurrence/getOccurrenceDate.ts';
import { getToday, toCalendarDate, toLocalDate } from './calendarDate.ts';
import { listDateRangePresets } from './dateRangePresets.ts';

const TIME_ZONES = ['Pacific/Pago_Pago', 'Pacific/Kiritimati', 'America/Santiago'];

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

it('returns July 3 at 18:00 on July 3 in Los Angeles', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  vi.setSystemTime('2027-07-04T01:00:00Z');
  expect(getToday()).toBe('2027-07-03');
});

it.each(TIME_ZONES)('keeps March 1 through a date picker in %s', (timeZone) => {
  vi.stubEnv('TZ', timeZone);
  expect(toCalendarDate(toLocalDate('2027-03-01'))).toBe('2027-03-01');
});

it.each(TIME_ZONES)('displays 2027-03-01 as March 1 in %s', (timeZone) => {
  vi.stubEnv('TZ', timeZone);
  expect(
    toLocalDate('2027-03-01').toLocaleDateString('en-US', { month: 'long', day: 'numeric' }),
  ).toBe('March 1');
});

it.each(TIME_ZONES)('keeps a weekly bill on its weekday for half a year in %s', (timeZone) => {
  vi.stubEnv('TZ', timeZone);
  expect(getOccurrenceDate('2027-03-07', 'weekly', 26)).toBe('2027-09-05');
});

it.each(TIME_ZONES)('ends last month on a leap day in %s', (timeZone) => {
  vi.stubEnv('TZ', timeZone);
  expect(listDateRangePresets('2028-03-31')).toContainEqual({
    name: 'lastMonth',
    range: { from: '2028-02-01', to: '2028-02-29' },
  });
});
