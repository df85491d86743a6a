import { CATEGORY_IDS } from '@tallygrove/core/expenses/expenseEnums';
import { pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { safeInteger } from '../db/columns.ts';
import { users } from '../users/tables.ts';

export const budgets = pgTable(
  'budgets',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    categoryId: text({ enum: CATEGORY_IDS }).notNull(),
    currency: text().notNull(),
    monthlyLimitMinor: safeInteger().notNull(),
  },
  (table) => [uniqueIndex().on(table.userId, table.categoryId, table.currency)],
);
