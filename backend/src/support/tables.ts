import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../db/columns.ts';
import { users } from '../users/tables.ts';

export const supportRequests = pgTable(
  'support_requests',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    message: text().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.userId)],
);
