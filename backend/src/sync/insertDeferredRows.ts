import { sql } from 'drizzle-orm';
import { type ActivityEventRow, activityEvents } from '../activity/tables.ts';
import type { Database } from '../db/database.ts';
import { memoizeQuery } from '../db/memoizeQuery.ts';
import { selectJsonRows } from '../db/selectJsonRows.ts';
import { expenseRevisions } from '../expenses/tables.ts';
import { mutationOutcomes } from './tables.ts';

/** Rows that a write does not read back, so that one statement before its commit can insert them. */
export interface DeferredRows {
  revisions: (typeof expenseRevisions.$inferSelect)[];
  events: ActivityEventRow[];
  outcomes: (typeof mutationOutcomes.$inferSelect)[];
}

const getInsertQuery = memoizeQuery((db) => {
  const revisionInsert = db
    .insert(expenseRevisions)
    .select(selectJsonRows(expenseRevisions, sql.placeholder('revisions')));
  const eventInsert = db
    .insert(activityEvents)
    .select(selectJsonRows(activityEvents, sql.placeholder('events')));
  return db
    .with(db.$with('revision_insert').as(revisionInsert), db.$with('event_insert').as(eventInsert))
    .insert(mutationOutcomes)
    .select(selectJsonRows(mutationOutcomes, sql.placeholder('outcomes')))
    .prepare('insert_deferred_rows');
});

export async function insertDeferredRows(
  db: Database,
  { revisions, events, outcomes }: DeferredRows,
): Promise<void> {
  if (revisions.length + events.length + outcomes.length === 0) return;
  await getInsertQuery(db).execute({
    revisions: JSON.stringify(revisions),
    events: JSON.stringify(events),
    outcomes: JSON.stringify(outcomes),
  });
}
