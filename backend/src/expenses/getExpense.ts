import type { Expense } from '@tallygrove/core/api/expenseSchemas';
import { DomainError } from '@tallygrove/core/errors';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { memoizeQuery } from '../db/memoizeQuery.ts';
import { expenseColumns, expenses } from './tables.ts';

const getExpenseQuery = memoizeQuery((db) =>
  db
    .select(expenseColumns)
    .from(expenses)
    .where(
      and(
        eq(expenses.groupId, sql.placeholder('groupId')),
        eq(expenses.id, sql.placeholder('expenseId')),
      ),
    )
    .prepare('get_expense'),
);

/** Returns deleted expenses too. The caller checks membership first. */
export async function getExpense(
  db: Database,
  groupId: string,
  expenseId: string,
): Promise<Expense> {
  const [expense] = await getExpenseQuery(db).execute({ groupId, expenseId });
  if (!expense)
    throw new DomainError('expense_not_found', `expenseId (${expenseId}) is not in this group`);
  return expense;
}
