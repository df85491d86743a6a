import { eq, sql } from 'drizzle-orm';
import { createRowParameters } from '../db/createRowParameters.ts';
import type { Database } from '../db/database.ts';
import { memoizeQuery } from '../db/memoizeQuery.ts';
import { groups } from '../groups/tables.ts';
import { expenseRevisions, expenses } from './tables.ts';

interface ExpenseRows {
  expense: typeof expenses.$inferSelect;
  revision: typeof expenseRevisions.$inferSelect;
  /** The group's total after the change. */
  absoluteTotalMinor: number;
}

const expenseParameters = createRowParameters(expenses);
const revisionParameters = createRowParameters(expenseRevisions);

const getInsertQuery = memoizeQuery((db) => {
  const totalUpdate = db
    .update(groups)
    .set({ absoluteTotalMinor: sql`${sql.placeholder('absoluteTotalMinor')}` })
    .where(eq(groups.id, expenseParameters.placeholders.groupId));
  const expenseInsert = db.insert(expenses).values(expenseParameters.placeholders);
  return db
    .with(db.$with('total_update').as(totalUpdate), db.$with('expense_insert').as(expenseInsert))
    .insert(expenseRevisions)
    .values(revisionParameters.placeholders)
    .prepare('insert_expense_rows');
});

/** Inserts an expense and its revision, and updates its group's total, in one round trip. */
export async function insertExpenseRows(
  db: Database,
  { expense, revision, absoluteTotalMinor }: ExpenseRows,
): Promise<void> {
  await getInsertQuery(db).execute({
    absoluteTotalMinor,
    ...expenseParameters.encodeRow(expense),
    ...revisionParameters.encodeRow(revision),
  });
}
