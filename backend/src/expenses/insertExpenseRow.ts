import { eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { memoizeQuery } from '../db/memoizeQuery.ts';
import { selectJsonRows } from '../db/selectJsonRows.ts';
import { groups } from '../groups/tables.ts';
import { expenses } from './tables.ts';

const getInsertQuery = memoizeQuery((db) => {
  const totalUpdate = db
    .update(groups)
    .set({ absoluteTotalMinor: sql`${sql.placeholder('absoluteTotalMinor')}` })
    .where(eq(groups.id, sql.placeholder('groupId')));
  return db
    .with(db.$with('total_update').as(totalUpdate))
    .insert(expenses)
    .select(selectJsonRows(expenses, sql.placeholder('rows')))
    .prepare('insert_expense_row');
});

/** Inserts an expense and sets its group's `absoluteTotalMinor`, in one round trip. */
export async function insertExpenseRow(
  db: Database,
  row: typeof expenses.$inferSelect,
  absoluteTotalMinor: number,
): Promise<void> {
  const rows = JSON.stringify([row]);
  await getInsertQuery(db).execute({ groupId: row.groupId, absoluteTotalMinor, rows });
}
