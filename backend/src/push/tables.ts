import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from '../auth/tables.ts';
import type { DeviceToken } from './pushSender.ts';

export const deviceTokens = pgTable(
  'device_tokens',
  {
    /** The key, so that a device belongs only to the latest account that registered it. */
    token: text().primaryKey(),
    userId: uuid().notNull(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    platform: text().$type<DeviceToken['platform']>().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.sessionId)],
);
