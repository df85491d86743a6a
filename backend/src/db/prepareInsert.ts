import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './database.ts';
import { memoizeQuery } from './memoizeQuery.ts';

/** Returns a function that inserts one row, with a value for every column, by a prepared statement. */
export function prepareInsert<Table extends PgTable>(
  table: Table,
): (db: Database, row: Table['$inferSelect']) => Promise<void> {
  const columnEntries = Object.entries(getTableColumns(table));
  // Drizzle encodes null for a bare jsonb placeholder as JSON null, so the values are encoded below.
  const placeholders = Object.fromEntries(
    columnEntries.map(([key]) => [key, sql`${sql.placeholder(key)}`]),
  );
  const getInsertQuery = memoizeQuery((db) =>
    db
      .insert<PgTable>(table)
      .values(placeholders)
      .prepare(`insert_${getTableName(table)}`),
  );

  return async (db, row) => {
    const values: Record<string, unknown> = {};
    for (const [key, column] of columnEntries) {
      values[key] = row[key] === null ? null : column.mapToDriverValue(row[key]);
    }
    await getInsertQuery(db).execute(values);
  };
}
