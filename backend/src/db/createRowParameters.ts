import { getTableColumns, getTableName, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

type RowPlaceholders<Table extends PgTable> = Record<keyof Table['$inferInsert'], SQL>;

interface RowParameters<Table extends PgTable> {
  /** For `values` in a prepared query. Their names differ from those of every other table. */
  placeholders: RowPlaceholders<Table>;
  /** Returns the values of the placeholders, for `execute`. */
  encodeRow(row: Table['$inferSelect']): Record<string, unknown>;
}

/** Creates a placeholder for every column of `table`. */
export function createRowParameters<Table extends PgTable>(table: Table): RowParameters<Table> {
  const fields = Object.entries(getTableColumns(table)).map(([key, column]) => ({
    key,
    column,
    name: `${getTableName(table)}.${key}`,
  }));
  // Drizzle encodes null for a bare jsonb placeholder as JSON null, so `encodeRow` encodes instead.
  const entries = fields.map(({ key, name }) => [key, sql`${sql.placeholder(name)}`]);

  return {
    placeholders: Object.fromEntries(entries),
    encodeRow(row) {
      const values: Record<string, unknown> = {};
      for (const { key, column, name } of fields) {
        values[name] = row[key] === null ? null : column.mapToDriverValue(row[key]);
      }
      return values;
    },
  };
}
