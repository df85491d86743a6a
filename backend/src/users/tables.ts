import type { NotificationSettings } from '@tallygrove/core/api/userSchemas';
import { LANGUAGES } from '@tallygrove/core/languages';
import { sql } from 'drizzle-orm';
import { boolean, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp, safeInteger } from '../db/columns.ts';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  passwordHash: text(),
  name: text().notNull().default(''),
  avatarUrl: text(),
  defaultCurrency: text().notNull().default('USD'),
  language: text({ enum: LANGUAGES }).notNull().default('en'),
  paymentDetails: text().notNull().default(''),
  notificationSettings: jsonb()
    .$type<NotificationSettings>()
    .notNull()
    .default({ expenses: true, payments: true, comments: true, groups: true }),
  isPro: boolean().notNull().default(false),
  proExpiresAt: isoTimestamp(),
  storageUsedBytes: safeInteger().notNull().default(0),
  /** Incremented by each change to the profile, Pro status, budgets, invitations or memberships. */
  userSequence: safeInteger().notNull().default(1),
  createdAt: isoTimestamp()
    .notNull()
    .default(sql`now()`),
});

export type UserRow = typeof users.$inferSelect;
