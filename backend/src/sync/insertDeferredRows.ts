import { sql } from 'drizzle-orm';
import { type ActivityEventRow, activityEvents } from '../activity/tables.ts';
import type { Database } from '../db/database.ts';
import { memoizeQuery } from '../db/memoizeQuery.ts';
import { selectJsonRows } from '../db/selectJsonRows.ts';
import { mutationOutcomes } from './tables.ts';

/** Rows that a write does not read back, so that one statement before its commit can insert them. */
export interface DeferredRows {
  events: ActivityEventRow[];
  outcomes: (typeof mutationOutcomes.$inferSelect)[];
}

const getInsertQuery = memoizeQuery((db) => {
  const eventInsert = db
    .insert(activityEvents)
    .select(selectJsonRows(activityEvents, sql.placeholder('events')));
  return db
    .with(db.$with('event_insert').as(eventInsert))
    .insert(mutationOutcomes)
    .select(selectJsonRows(mutationOutcomes, sql.placeholder('outcomes')))
    .prepare('insert_deferred_rows');
});

export async function insertDeferredRows(
  db: Database,
  { events, outcomes }: DeferredRows,
): Promise<void> {
  if (events.length === 0 && outcomes.length === 0) return;
  await getInsertQuery(db).execute({
    events: JSON.stringify(events),
    outcomes: JSON.stringify(outcomes),
  });
}
