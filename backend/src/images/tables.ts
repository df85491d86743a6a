import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp, safeInteger } from '../db/columns.ts';

/** Has no foreign keys: a row outlives its owner, group or expense until its file is deleted. */
export const images = pgTable(
  'images',
  {
    id: uuid().primaryKey(),
    purpose: text({ enum: ['avatar', 'cover', 'receipt'] }).notNull(),
    /** The user who uploaded the image. */
    ownerId: uuid().notNull(),
    groupId: uuid(),
    /** Set with `groupId` when a receipt is attached. */
    expenseId: uuid(),
    byteCount: safeInteger().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);

export type ImageRow = typeof images.$inferSelect;
