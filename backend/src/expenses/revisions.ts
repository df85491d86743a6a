import type { Expense, ExpenseRevision } from '@tallygrove/core/api/expenseSchemas';
import { getExpenseContent } from '@tallygrove/core/expenses/expenseContent';
import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import { uuidv7 } from 'uuidv7';
import type { Database } from '../db/database.ts';
import type { GroupWrite } from '../groups/lockGroup.ts';
import { expenseRevisions } from './tables.ts';

const MAX_LISTED_REVISION_COUNT = 100;

export function buildRevisionRow(
  write: GroupWrite,
  expense: Expense,
  action: ExpenseRevision['action'],
): typeof expenseRevisions.$inferSelect {
  return {
    groupId: expense.groupId,
    expenseId: expense.id,
    id: uuidv7(),
    version: expense.version,
    action,
    isApplied: true,
    editorId: write.actor.id,
    changedAt: write.now,
    snapshot: getExpenseContent(expense),
  };
}

/** Lists an expense's latest revisions, oldest first. */
export async function listRevisions(db: Database, expense: Expense): Promise<ExpenseRevision[]> {
  const { groupId, ...revisionColumns } = getTableColumns(expenseRevisions);
  const revisions = await db
    .select(revisionColumns)
    .from(expenseRevisions)
    .where(and(eq(groupId, expense.groupId), eq(expenseRevisions.expenseId, expense.id)))
    .orderBy(desc(expenseRevisions.version), desc(expenseRevisions.id))
    .limit(MAX_LISTED_REVISION_COUNT);
  return revisions.reverse();
}
