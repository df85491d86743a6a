import { index, numeric, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { calendarDate, isoTimestamp } from '../db/columns.ts';

export const fxRates = pgTable(
  'fx_rates',
  {
    base: text().notNull(),
    quote: text().notNull(),
    date: calendarDate().notNull(),
    /** Units of `quote` for one unit of `base`. Decimal, so a cross rate is rounded only once. */
    rate: numeric({ mode: 'number' }).notNull(),
    fetchedAt: isoTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.base, table.quote, table.date] }),
    index().on(table.quote, table.date),
  ],
);
