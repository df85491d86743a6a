import type { Database } from '@tallygrove/backend/db/database';
import type { DailyRates } from '@tallygrove/backend/fx/dailyRates';
import { saveFxRates } from '@tallygrove/backend/fx/saveFxRates';
import { toCalendarDate } from '@tallygrove/core/dates/calendarDate';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { getDayOfYear } from 'date-fns/getDayOfYear';
import { isWeekend } from 'date-fns/isWeekend';
import { subDays } from 'date-fns/subDays';

/** Reaches back past the oldest sample expense. */
const HISTORY_DAY_COUNT = 150;
const MAX_RELATIVE_DEVIATION = 0.01;
const SIGNIFICANT_DIGITS = 5;

/** Invented rates for one euro. The other currencies have none, which shows the missing-rate state. */
// prettier-ignore
const MEAN_RATES = {
  AUD: 1.65, BRL: 6.2, CAD: 1.52, CHF: 0.94, GBP: 0.85, INR: 95, JPY: 163, KRW: 1510, MXN: 21, USD: 1.12,
};

/** Depends only on `day`, so seeding again changes no rate. */
function buildDailyRates(day: Date): DailyRates {
  const rates = Object.entries(MEAN_RATES).map(([quote, meanRate], index) => {
    const deviation = MAX_RELATIVE_DEVIATION * Math.sin(getDayOfYear(day) / 5 + index);
    return [quote, Number((meanRate * (1 + deviation)).toPrecision(SIGNIFICANT_DIGITS))];
  });
  return { base: 'EUR', date: toCalendarDate(day), rates: Object.fromEntries(rates) };
}

/** Stores sample rates for recent weekdays. Like the ECB's, they skip weekends. */
export async function seedFxRates(db: Database): Promise<void> {
  const today = new Date();
  const days = eachDayOfInterval({ start: subDays(today, HISTORY_DAY_COUNT), end: today });
  await saveFxRates(db, days.filter((day) => !isWeekend(day)).map(buildDailyRates));
}
