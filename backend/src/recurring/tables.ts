import type { ExpenseContent } from '@tallygrove/core/api/expenseSchemas';
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { calendarDate, safeInteger } from '../db/columns.ts';
import { groupReference } from '../groups/tables.ts';

export const recurringSeries = pgTable(
  'recurring_series',
  {
    groupId: groupReference(),
    id: uuid().notNull(),
    template: jsonb().$type<ExpenseContent>().notNull(),
    timeZone: text().notNull(),
    /** Null once the series has stopped. */
    nextDueDate: calendarDate(),
    /** Numbers the copies. It keeps ascending when the schedule changes. */
    nextOccurrenceIndex: integer().notNull(),
    /** The expense whose deletion stopped the series. Restoring it resumes the series. */
    stoppedByExpenseId: uuid(),
    createdBy: uuid().notNull(),
    changeSequence: safeInteger().notNull(),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.id] }), index().on(table.nextDueDate)],
);

export type SeriesRow = typeof recurringSeries.$inferSelect;

export const seriesColumns = {
  id: recurringSeries.id,
  groupId: recurringSeries.groupId,
  template: recurringSeries.template,
  nextDueDate: recurringSeries.nextDueDate,
};
