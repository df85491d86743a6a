import type { Backup } from '@tallygrove/core/api/backupSchemas';
import { getTableColumns, inArray } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { activityEvents } from '../activity/tables.ts';
import { listBudgets } from '../budgets/listBudgets.ts';
import { type ColumnMap, fetchDriverRows } from '../bulk/readInBatches.ts';
import { commentColumns, comments } from '../comments/tables.ts';
import type { Database } from '../db/database.ts';
import { formatRowAsJson } from '../db/formatRowAsJson.ts';
import { expenseColumns, expenseRevisions, expenses } from '../expenses/tables.ts';
import { listMemberships } from '../groups/memberships.ts';
import { people, personColumns, toGroup } from '../groups/tables.ts';
import { listInvitations } from '../invitations/listInvitations.ts';
import { recurringSeries, seriesColumns } from '../recurring/tables.ts';
import { getUserRow, toUser } from '../users/userQueries.ts';

const BATCH_ROW_COUNT = 100;

interface Collection {
  table: PgTable & { groupId: PgColumn; id: PgColumn };
  columns: ColumnMap;
}

const { changeSequence, ...activityEventColumns } = getTableColumns(activityEvents);

/** The arrays that can be too large for memory. */
const STREAMED_COLLECTIONS = {
  people: { table: people, columns: personColumns },
  series: { table: recurringSeries, columns: seriesColumns },
  expenses: { table: expenses, columns: expenseColumns },
  revisions: { table: expenseRevisions, columns: getTableColumns(expenseRevisions) },
  comments: { table: comments, columns: commentColumns },
  activityEvents: { table: activityEvents, columns: activityEventColumns },
} satisfies Partial<Record<keyof Backup, Collection>>;

type BackupHeader = Omit<Backup, keyof typeof STREAMED_COLLECTIONS>;

async function readHeader(snapshot: Database, userId: string): Promise<BackupHeader> {
  const user = await getUserRow(snapshot, userId);
  const memberships = await listMemberships(snapshot, userId);
  return {
    format: 'tallygrove-backup',
    formatVersion: 1,
    createdAt: new Date().toISOString(),
    user: toUser(user),
    budgets: await listBudgets(snapshot, userId),
    invitations: await listInvitations(snapshot, user.email),
    groups: memberships.map(({ group }) => toGroup(group)),
  };
}

/** Yields the items of a JSON array, one on each line. */
async function* generateArrayItems(
  snapshot: Database,
  { table, columns }: Collection,
  groupIds: string[],
): AsyncGenerator<string> {
  const query = snapshot
    .select({ json: formatRowAsJson(columns).as('json') })
    .from(table)
    .where(inArray(table.groupId, groupIds))
    .orderBy(table.groupId, table.id);
  let separator = '\n';
  for await (const rows of fetchDriverRows(snapshot, query, BATCH_ROW_COUNT)) {
    yield separator + rows.map(({ json }) => json).join(',\n');
    separator = ',\n';
  }
}

/** Yields the JSON text of a `Backup`. `snapshot` must stay open until the last chunk. */
export async function* generateBackupChunks(
  snapshot: Database,
  userId: string,
): AsyncGenerator<string> {
  const header = await readHeader(snapshot, userId);
  const groupIds = header.groups.map(({ id }) => id);

  // The closing brace follows the streamed arrays.
  yield JSON.stringify(header).slice(0, -1);
  for (const [key, collection] of Object.entries(STREAMED_COLLECTIONS)) {
    yield `,\n"${key}":[`;
    yield* generateArrayItems(snapshot, collection, groupIds);
    yield ']';
  }
  yield '}\n';
}
