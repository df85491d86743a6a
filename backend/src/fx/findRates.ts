import type { CurrencyPair, DatedRate, RatesByDate } from '@tallygrove/core/api/fxSchemas';
import { toLocalDate } from '@tallygrove/core/dates/calendarDate';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { fxRates } from './tables.ts';

/**
 * Lists one rate a day up to `lastDate`, newest first. A day's direct rate is preferred to the inverse
 * of the opposite rate, and that to a cross rate through a common base.
 */
async function listRates(
  db: Database,
  { base, quote }: CurrencyPair,
  lastDate: string,
  maxRowCount: number,
): Promise<DatedRate[]> {
  const { rows } = await db.execute<DatedRate>(sql`
    select distinct on (date) date::text as "rateDate", rate::float8 as rate
    from (
      select date, rate, 1 as preference, base
      from ${fxRates} where base = ${base} and quote = ${quote}
      union all
      select date, 1 / rate, 2, base
      from ${fxRates} where base = ${quote} and quote = ${base}
      union all
      select date, target.rate / source.rate, 3, base
      from ${fxRates} as source join ${fxRates} as target using (base, date)
      where source.quote = ${base} and target.quote = ${quote}
    ) as candidates
    where date <= ${lastDate}
    order by date desc, preference, base
    limit ${maxRowCount}
  `);
  return rows;
}

/** Finds the rate on, or nearest before, each of `dates`. A date without one is omitted. */
export async function findRates(
  db: Database,
  pair: CurrencyPair,
  dates: string[],
): Promise<RatesByDate> {
  if (pair.base === pair.quote)
    return Object.fromEntries(dates.map((date) => [date, { rate: 1, rateDate: date }]));

  const descendingDates = dates.toSorted().reverse();
  const lastDate = descendingDates.at(0);
  const firstDate = descendingDates.at(-1);
  if (!lastDate || !firstDate) return {};
  // With at most one row a day, this many rows always reach back to `firstDate` or before it.
  const dayCount = differenceInCalendarDays(toLocalDate(lastDate), toLocalDate(firstDate)) + 1;
  const rates = await listRates(db, pair, lastDate, dayCount);

  const ratesByDate: RatesByDate = {};
  let rateIndex = 0;
  let rate = rates[rateIndex];
  for (const date of descendingDates) {
    while (rate && rate.rateDate > date) {
      rateIndex += 1;
      rate = rates[rateIndex];
    }
    if (rate) ratesByDate[date] = rate;
  }
  return ratesByDate;
}
