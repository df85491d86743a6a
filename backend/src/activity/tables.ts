import { ACTIVITY_TYPES } from '@tallygrove/core/activity/activityTypes';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp, safeInteger } from '../db/columns.ts';
import { groupReference } from '../groups/tables.ts';

export const activityEvents = pgTable(
  'activity_events',
  {
    groupId: groupReference(),
    /** A server-generated UUIDv7, so id order is time order. */
    id: uuid().notNull(),
    actorId: uuid().notNull(),
    type: text({ enum: ACTIVITY_TYPES }).notNull(),
    targetId: uuid().notNull(),
    targetVersion: integer(),
    changeSequence: safeInteger().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.id] }),
    index().on(table.groupId, table.changeSequence),
  ],
);

export type ActivityEventRow = typeof activityEvents.$inferSelect;
