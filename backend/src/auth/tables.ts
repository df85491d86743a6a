import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../db/columns.ts';
import { users } from '../users/tables.ts';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** At most one code per address: requesting another replaces it. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: isoTimestamp().notNull(),
});

/** Fixed-window counters, kept in PostgreSQL so that limits hold across instances. */
export const attemptCounters = pgTable('attempt_counters', {
  key: text().primaryKey(),
  attemptCount: integer().notNull(),
  expiresAt: isoTimestamp().notNull(),
});
