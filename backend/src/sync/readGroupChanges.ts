import type { GroupData } from '@tallygrove/core/api/syncSchemas';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { commentColumns, comments } from '../comments/tables.ts';
import type { Database } from '../db/database.ts';
import { expenseColumns, expenses } from '../expenses/tables.ts';
import { type GroupRow, people, personColumns, toGroup } from '../groups/tables.ts';
import { recurringSeries, seriesColumns } from '../recurring/tables.ts';

interface SyncedTable {
  groupId: PgColumn;
  changeSequence: PgColumn;
}

/** Reads the rows whose changeSequence is above `afterSequence` and at most `throughSequence`. */
export async function readGroupChanges(
  db: Database,
  group: GroupRow,
  afterSequence: number,
  throughSequence: number,
): Promise<GroupData> {
  const isInRange = (table: SyncedTable): SQL | undefined =>
    and(
      eq(table.groupId, group.id),
      gt(table.changeSequence, afterSequence),
      lte(table.changeSequence, throughSequence),
    );

  return {
    group: toGroup(group),
    people: await db.select(personColumns).from(people).where(isInRange(people)),
    expenses: await db.select(expenseColumns).from(expenses).where(isInRange(expenses)),
    comments: await db.select(commentColumns).from(comments).where(isInRange(comments)),
    series: await db.select(seriesColumns).from(recurringSeries).where(isInRange(recurringSeries)),
  };
}
