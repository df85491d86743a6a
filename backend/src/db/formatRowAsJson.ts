import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

function formatValue(column: PgColumn): SQL | PgColumn {
  if (!column.getSQLType().startsWith('timestamp')) return column;
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/**
 * Builds the expression for the JSON text of what `select(columns)` returns for a row. The server
 * can send that text without parsing and serializing it on the event loop.
 */
export function formatRowAsJson(columns: Record<string, PgColumn>): SQL<string> {
  const fields = Object.entries(columns).map(
    ([key, column]) => sql`${formatValue(column)} as ${sql.identifier(key)}`,
  );
  return sql`(select row_to_json(fields)::text from (select ${sql.join(fields, sql`, `)}) fields)`;
}
