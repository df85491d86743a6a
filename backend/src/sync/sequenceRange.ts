import { and, eq, gt, lte, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database.ts';
import { memoizeQuery } from '../db/memoizeQuery.ts';
import { expenses } from '../expenses/tables.ts';

/** The sequences above `afterSequence`, up to and including `throughSequence`. */
export interface SequenceRange {
  afterSequence: number;
  throughSequence: number;
}

interface SyncedTable {
  groupId: PgColumn;
  changeSequence: PgColumn;
}

/** Estimates of JSON sizes. Measuring them would cost as much as reading the page. */
const BYTES_PER_EXPENSE = 700;
const BYTES_PER_PAYER_OR_SHARE = 90;

/** Builds a condition whose placeholders are `groupId` and the fields of a `SequenceRange`. */
export function matchSequenceRange(table: SyncedTable): SQL | undefined {
  return and(
    eq(table.groupId, sql.placeholder('groupId')),
    gt(table.changeSequence, sql.placeholder('afterSequence')),
    lte(table.changeSequence, sql.placeholder('throughSequence')),
  );
}

const getOverflowQuery = memoizeQuery((db) => {
  const { changeSequence, notes, items, payers, shares } = expenses;
  const byteCount = sql`${BYTES_PER_EXPENSE} + octet_length(${notes}) + octet_length(${items}::text)
    + ${BYTES_PER_PAYER_OR_SHARE} * (jsonb_array_length(${payers}) + jsonb_array_length(${shares}))`;
  const runningTotals = db
    .select({
      changeSequence,
      byteCount:
        sql`sum(${byteCount}) over (order by ${changeSequence} rows unbounded preceding)`.as(
          'byte_count',
        ),
    })
    .from(expenses)
    .where(matchSequenceRange(expenses))
    .as('running_totals');
  return db
    .select({ changeSequence: runningTotals.changeSequence })
    .from(runningTotals)
    .where(gt(runningTotals.byteCount, sql.placeholder('maxByteCount')))
    .orderBy(runningTotals.changeSequence)
    .limit(1)
    .prepare('find_page_overflow');
});

/** Ends `range` with the expense that takes its size above `maxByteCount`, so it is never empty. */
export async function limitRangeSize(
  db: Database,
  groupId: string,
  range: SequenceRange,
  maxByteCount: number,
): Promise<SequenceRange> {
  if (range.throughSequence === range.afterSequence + 1) return range;
  const [overflow] = await getOverflowQuery(db).execute({ ...range, groupId, maxByteCount });
  return overflow ? { ...range, throughSequence: overflow.changeSequence } : range;
}
