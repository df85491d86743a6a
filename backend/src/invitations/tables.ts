import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../db/columns.ts';
import { groupReference } from '../groups/tables.ts';

/** Open invitations by email. A row is deleted when it is accepted, declined or withdrawn. */
export const invitations = pgTable(
  'invitations',
  {
    groupId: groupReference(),
    id: uuid().notNull(),
    personId: uuid().notNull(),
    email: text().notNull(),
    inviterName: text().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.id] }), index().on(table.email)],
);
