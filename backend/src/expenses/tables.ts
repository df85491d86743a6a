import type {
  ConversionSource,
  ExpenseContent,
  ExpenseRevision,
  Payer,
  ReceiptItem,
  Share,
} from '@tallygrove/core/api/expenseSchemas';
import {
  CATEGORY_IDS,
  EXPENSE_KINDS,
  PAYMENT_METHODS,
  PAYMENT_STATUSES,
  RECURRENCES,
  SPLIT_MODES,
} from '@tallygrove/core/expenses/expenseEnums';
import { getTableColumns, sql } from 'drizzle-orm';
import {
  boolean,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { calendarDate, isoTimestamp, safeInteger } from '../db/columns.ts';
import { groupReference } from '../groups/tables.ts';

/** Expenses, IOUs and payments. */
export const expenses = pgTable(
  'expenses',
  {
    groupId: groupReference(),
    id: uuid().notNull(),
    kind: text({ enum: EXPENSE_KINDS }).notNull(),
    description: text().notNull(),
    amountMinor: safeInteger().notNull(),
    currency: text().notNull(),
    date: calendarDate().notNull(),
    categoryId: text({ enum: CATEGORY_IDS }).notNull(),
    payers: jsonb().$type<Payer[]>().notNull(),
    splitMode: text({ enum: SPLIT_MODES }).notNull(),
    shares: jsonb().$type<Share[]>().notNull(),
    recurrence: text({ enum: RECURRENCES }).notNull(),
    notes: text().notNull(),
    receiptUrl: text(),
    items: jsonb().$type<ReceiptItem[]>().notNull(),
    convertedFrom: jsonb().$type<ConversionSource>(),
    paymentMethod: text({ enum: PAYMENT_METHODS }),
    paymentStatus: text({ enum: PAYMENT_STATUSES }),
    seriesId: uuid(),
    /** Set on the copies that the recurring job creates. */
    occurrenceIndex: integer(),
    createdBy: uuid().notNull(),
    version: integer().notNull(),
    creationSequence: safeInteger().notNull(),
    changeSequence: safeInteger().notNull(),
    createdAt: isoTimestamp().notNull(),
    updatedAt: isoTimestamp().notNull(),
    deletedAt: isoTimestamp(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.id] }),
    // Every row satisfies this predicate. It keeps a lookup by id on the primary key: without
    // statistics the planner could choose this index instead, and scan the whole group.
    uniqueIndex()
      .on(table.groupId, table.changeSequence)
      .where(sql`change_sequence is not null`),
    uniqueIndex()
      .on(table.groupId, table.seriesId, table.occurrenceIndex)
      .where(sql`occurrence_index is not null`),
    index()
      .on(table.deletedAt)
      .where(sql`deleted_at is not null`),
    index()
      .on(table.createdAt)
      .where(sql`payment_status = 'pending'`),
  ],
);

const { changeSequence, occurrenceIndex, ...expenseColumns } = getTableColumns(expenses);
export { expenseColumns };

export const expenseRevisions = pgTable(
  'expense_revisions',
  {
    groupId: uuid().notNull(),
    expenseId: uuid().notNull(),
    id: uuid().notNull(),
    version: integer().notNull(),
    action: text().$type<ExpenseRevision['action']>().notNull(),
    isApplied: boolean().notNull(),
    editorId: uuid().notNull(),
    changedAt: isoTimestamp().notNull(),
    snapshot: jsonb().$type<ExpenseContent>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.expenseId, table.id] }),
    foreignKey({
      name: 'expense_revisions_expense_fk',
      columns: [table.groupId, table.expenseId],
      foreignColumns: [expenses.groupId, expenses.id],
    }).onDelete('cascade'),
  ],
);
