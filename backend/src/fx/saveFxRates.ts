import { sql } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import type { DailyRates } from './dailyRates.ts';
import { fxRates } from './tables.ts';

const BATCH_ROW_COUNT = 10_000;

/** Inserts or corrects rates in one transaction, and returns their count. */
export async function saveFxRates(db: Database, days: DailyRates[]): Promise<number> {
  const rows = days.flatMap(({ base, date, rates }) =>
    Object.entries(rates).map(([quote, rate]) => ({ base, quote, date, rate })),
  );
  await db.transaction(async (transaction) => {
    for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_ROW_COUNT) {
      const batchJson = JSON.stringify(rows.slice(startIndex, startIndex + BATCH_ROW_COUNT));
      await transaction
        .insert(fxRates)
        .select(
          sql`select base, quote, date, rate, now()
              from jsonb_to_recordset(${batchJson}) as batch(base text, quote text, date date, rate numeric)`,
        )
        .onConflictDoUpdate({
          target: [fxRates.base, fxRates.quote, fxRates.date],
          set: { rate: sql`excluded.rate`, fetchedAt: sql`excluded.fetched_at` },
          setWhere: sql`${fxRates.rate} <> excluded.rate`,
        });
    }
  });
  return rows.length;
}
