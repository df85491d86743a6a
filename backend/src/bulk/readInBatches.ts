import { type InferModelFromColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database.ts';
import { pauseBetweenBatches } from './batching.ts';

export type ColumnMap = Record<string, PgColumn>;

interface BatchQuery<Columns extends ColumnMap> {
  table: PgTable;
  columns: Columns;
  where: SQL | undefined;
  orderBy: PgColumn[];
  batchRowCount: number;
}

function decodeRow<Columns extends ColumnMap>(
  columns: Columns,
  driverRow: Record<string, unknown>,
): InferModelFromColumns<Columns> {
  const row: Record<string, unknown> = {};
  for (const [key, column] of Object.entries(columns)) {
    const value = driverRow[key];
    row[key] = value === null ? null : column.mapFromDriverValue(value);
  }
  // Drizzle has no cursor API, so it cannot infer the type of a fetched row.
  return row as InferModelFromColumns<Columns>;
}

/** Yields non-empty batches from a cursor. `snapshot` is a transaction with no other open cursor. */
export async function* fetchDriverRows(
  snapshot: Database,
  query: SQLWrapper,
  batchRowCount: number,
): AsyncGenerator<Record<string, unknown>[]> {
  await snapshot.execute(sql`declare batch_cursor no scroll cursor for ${query}`);
  const fetchStatement = sql.raw(`fetch ${batchRowCount} from batch_cursor`);
  while (true) {
    const { rows } = await snapshot.execute(fetchStatement);
    if (rows.length === 0) break;
    yield rows;
    await pauseBetweenBatches();
  }
  await snapshot.execute(sql`close batch_cursor`);
}

/** Like `fetchDriverRows`, for the decoded columns of one table. */
export async function* readInBatches<Columns extends ColumnMap>(
  snapshot: Database,
  { table, columns, where, orderBy, batchRowCount }: BatchQuery<Columns>,
): AsyncGenerator<InferModelFromColumns<Columns>[]> {
  const aliasedColumns = Object.fromEntries(
    Object.entries(columns).map(([key, column]) => [key, sql`${column}`.as(key)]),
  );
  const query = snapshot
    .select(aliasedColumns)
    .from(table)
    .where(where)
    .orderBy(...orderBy);
  for await (const rows of fetchDriverRows(snapshot, query, batchRowCount)) {
    yield rows.map((row) => decodeRow(columns, row));
  }
}
