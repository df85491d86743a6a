import type { Expense } from '@tallygrove/core/api/expenseSchemas';
import { DomainError } from '@tallygrove/core/errors';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { expenseColumns, expenses } from './tables.ts';

/** Returns deleted expenses too. The caller checks membership first. */
export async function getExpense(
  db: Database,
  groupId: string,
  expenseId: string,
): Promise<Expense> {
  const [expense] = await db
    .select(expenseColumns)
    .from(expenses)
    .where(and(eq(expenses.groupId, groupId), eq(expenses.id, expenseId)));
  if (!expense)
    throw new DomainError('expense_not_found', `expenseId (${expenseId}) is not in this group`);
  return expense;
}
