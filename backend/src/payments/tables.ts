import { foreignKey, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { expenses } from '../expenses/tables.ts';

/** Separate from `expenses`, which every member syncs, because only the payer may open the URL. */
export const checkouts = pgTable(
  'checkouts',
  {
    groupId: uuid().notNull(),
    paymentId: uuid().notNull(),
    checkoutUrl: text().notNull(),
    returnUrl: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.paymentId] }),
    foreignKey({
      name: 'checkouts_payment_fk',
      columns: [table.groupId, table.paymentId],
      foreignColumns: [expenses.groupId, expenses.id],
    }).onDelete('cascade'),
  ],
);
