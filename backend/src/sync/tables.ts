import type { MutationOutcome } from '@tallygrove/core/sync/mutations';
import { sql } from 'drizzle-orm';
import { jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../db/columns.ts';

/** Has no foreign key to `users`: it would share-lock the user's row in every write. */
export const mutationOutcomes = pgTable(
  'mutation_outcomes',
  {
    userId: uuid().notNull(),
    mutationId: uuid().notNull(),
    outcome: jsonb().$type<MutationOutcome>().notNull(),
    createdAt: isoTimestamp()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [primaryKey({ columns: [table.userId, table.mutationId] })],
);

/** Holds one row. A new epoch invalidates every cursor. */
export const syncEpoch = pgTable('sync_epoch', { epoch: uuid().primaryKey().defaultRandom() });
