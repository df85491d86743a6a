import type { BudgetKey, SaveBudgetRequest } from '@tallygrove/core/api/budgetSchemas';
import type { Budget } from '@tallygrove/core/api/userSchemas';
import { and, eq } from 'drizzle-orm';
import { uuidv7 } from 'uuidv7';
import { getOnlyRow } from '../db/getOnlyRow.ts';
import type { Write } from '../sync/runWrite.ts';
import { updateUser } from '../users/userQueries.ts';
import { budgets } from './tables.ts';

export async function saveBudget(
  write: Write,
  userId: string,
  fields: BudgetKey & SaveBudgetRequest,
): Promise<Budget> {
  await updateUser(write, userId);
  const rows = await write.db
    .insert(budgets)
    .values({ ...fields, id: uuidv7(), userId })
    .onConflictDoUpdate({
      target: [budgets.userId, budgets.categoryId, budgets.currency],
      set: { monthlyLimitMinor: fields.monthlyLimitMinor },
    })
    .returning({ id: budgets.id });
  return { ...fields, id: getOnlyRow(rows).id };
}

/** Succeeds when the budget does not exist, so that a retry is safe. */
export async function deleteBudget(
  write: Write,
  userId: string,
  { categoryId, currency }: BudgetKey,
): Promise<void> {
  await updateUser(write, userId);
  await write.db
    .delete(budgets)
    .where(
      and(
        eq(budgets.userId, userId),
        eq(budgets.categoryId, categoryId),
        eq(budgets.currency, currency),
      ),
    );
}
