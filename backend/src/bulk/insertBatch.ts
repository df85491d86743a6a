import { getTableColumns, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database.ts';

/**
 * Inserts `rows` through one JSON parameter, because Drizzle's `values` builds a parameter for each
 * cell on the event loop. An omitted column is null, not its default.
 */
export async function insertBatch<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const columnDefinitions = Object.entries(getTableColumns(table))
    .map(([key, column]) => `"${key}" ${column.getSQLType()}`)
    .join(', ');
  await db
    .insert(table)
    .select(
      sql`select * from jsonb_to_recordset(${JSON.stringify(rows)}) as batch(${sql.raw(columnDefinitions)})`,
    );
}
