import { getTableColumns, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

/** Selects the columns of `table` from a JSON array of its rows. An omitted column is null. */
export function selectJsonRows(table: PgTable, json: string | Placeholder): SQL {
  const columnDefinitions = Object.entries(getTableColumns(table))
    .map(([key, column]) => `"${key}" ${column.getSQLType()}`)
    .join(', ');
  return sql`select * from jsonb_to_recordset(${json}) as batch(${sql.raw(columnDefinitions)})`;
}
