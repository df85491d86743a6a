import type { Budget } from '@tallygrove/core/api/userSchemas';
import { eq, getTableColumns } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { budgets } from './tables.ts';

export function listBudgets(db: Database, userId: string): Promise<Budget[]> {
  const { userId: userIdColumn, ...budgetColumns } = getTableColumns(budgets);
  return db.select(budgetColumns).from(budgets).where(eq(userIdColumn, userId)).orderBy(budgets.id);
}
