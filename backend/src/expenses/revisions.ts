import type { Expense, ExpenseRevision } from '@tallygrove/core/api/expenseSchemas';
import { getExpenseContent } from '@tallygrove/core/expenses/expenseContent';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { uuidv7 } from 'uuidv7';
import type { Database } from '../db/database.ts';
import type { GroupWrite } from '../groups/lockGroup.ts';
import { expenseRevisions } from './tables.ts';

export function buildRevisionRow(
  write: GroupWrite,
  expense: Expense,
  action: ExpenseRevision['action'],
): typeof expenseRevisions.$inferInsert {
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

/** Lists an expense's revisions, oldest first. */
export function listRevisions(db: Database, expense: Expense): Promise<ExpenseRevision[]> {
  const { groupId, ...revisionColumns } = getTableColumns(expenseRevisions);
  return db
    .select(revisionColumns)
    .from(expenseRevisions)
    .where(and(eq(groupId, expense.groupId), eq(expenseRevisions.expenseId, expense.id)))
    .orderBy(expenseRevisions.version, expenseRevisions.id);
}
