import type { Store } from '@tallygrove/core/api/billingSchemas';
import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../db/columns.ts';
import { users } from '../users/tables.ts';

/** The latest verified state of each store subscription. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text().$type<Store>().notNull(),
    subscriptionId: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: isoTimestamp().notNull(),
    effectiveAt: isoTimestamp().notNull(),
    refreshAt: isoTimestamp(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.subscriptionId] }),
    index().on(table.userId),
    index()
      .on(table.refreshAt)
      .where(sql`refresh_at is not null`),
  ],
);

export type SubscriptionRow = typeof subscriptions.$inferSelect;

/** Pro given by support, independent of any subscription. */
export const proGrants = pgTable('pro_grants', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  expiresAt: isoTimestamp().notNull(),
});
