import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database.ts';
import { selectJsonRows } from '../db/selectJsonRows.ts';

/**
 * Inserts `rows` through one JSON parameter, because Drizzle's `values` builds a parameter for each
 * cell on the event loop. An omitted column is null, not its default.
 */
export async function insertBatch<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  await db.insert(table).select(selectJsonRows(table, JSON.stringify(rows)));
}
