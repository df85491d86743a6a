import { getTableColumns } from 'drizzle-orm';
import { foreignKey, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp, safeInteger } from '../db/columns.ts';
import { expenses } from '../expenses/tables.ts';

export const comments = pgTable(
  'comments',
  {
    groupId: uuid().notNull(),
    id: uuid().notNull(),
    expenseId: uuid().notNull(),
    authorId: uuid().notNull(),
    text: text().notNull(),
    changeSequence: safeInteger().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.id] }),
    index().on(table.groupId, table.changeSequence),
    index().on(table.groupId, table.expenseId),
    foreignKey({
      name: 'comments_expense_fk',
      columns: [table.groupId, table.expenseId],
      foreignColumns: [expenses.groupId, expenses.id],
    }).onDelete('cascade'),
  ],
);

const { changeSequence, ...contentColumns } = getTableColumns(comments);

/** A comment never changes, so its only changeSequence is its creationSequence. */
export const commentColumns = { ...contentColumns, creationSequence: changeSequence };
