import { eq, sql, type WithSubquery } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { type ActivityEventRow, activityEvents } from '../activity/tables.ts';
import type { Database } from '../db/database.ts';
import { memoizeQuery } from '../db/memoizeQuery.ts';
import { selectJsonRows } from '../db/selectJsonRows.ts';
import { expenseRevisions, expenses } from '../expenses/tables.ts';
import { groups } from '../groups/tables.ts';
import { mutationOutcomes } from './tables.ts';

/** Rows that a write does not read back, so that one statement before its commit can insert them. */
export interface DeferredRows {
  /** `absoluteTotalMinor` is the total of the expense's group after the insert. */
  newExpense: { row: typeof expenses.$inferSelect; absoluteTotalMinor: number } | null;
  revisions: (typeof expenseRevisions.$inferSelect)[];
  events: ActivityEventRow[];
  outcomes: (typeof mutationOutcomes.$inferSelect)[];
}

export function createDeferredRows(): DeferredRows {
  return { newExpense: null, revisions: [], events: [], outcomes: [] };
}

function buildInsertClause(db: Database, table: PgTable, placeholderName: string): WithSubquery {
  const rows = selectJsonRows(table, sql.placeholder(placeholderName));
  return db.$with(`${placeholderName}_insert`).as(db.insert(table).select(rows));
}

const getInsertQuery = memoizeQuery((db) => {
  // A null groupId matches no row.
  const totalUpdate = db
    .update(groups)
    .set({ absoluteTotalMinor: sql`${sql.placeholder('absoluteTotalMinor')}` })
    .where(eq(groups.id, sql.placeholder('groupId')));
  return db
    .with(
      db.$with('total_update').as(totalUpdate),
      buildInsertClause(db, expenses, 'expenses'),
      buildInsertClause(db, expenseRevisions, 'revisions'),
      buildInsertClause(db, activityEvents, 'events'),
    )
    .insert(mutationOutcomes)
    .select(selectJsonRows(mutationOutcomes, sql.placeholder('outcomes')))
    .prepare('insert_deferred_rows');
});

/** Inserts `deferredRows`, and empties it. */
export async function insertDeferredRows(db: Database, deferredRows: DeferredRows): Promise<void> {
  const { newExpense, revisions, events, outcomes } = deferredRows;
  if (!newExpense && revisions.length + events.length + outcomes.length === 0) return;
  Object.assign(deferredRows, createDeferredRows());
  await getInsertQuery(db).execute({
    groupId: newExpense?.row.groupId ?? null,
    absoluteTotalMinor: newExpense?.absoluteTotalMinor ?? null,
    expenses: JSON.stringify(newExpense ? [newExpense.row] : []),
    revisions: JSON.stringify(revisions),
    events: JSON.stringify(events),
    outcomes: JSON.stringify(outcomes),
  });
}
