import type { DefaultSplit, Group } from '@tallygrove/core/api/groupSchemas';
import { GROUP_TYPES } from '@tallygrove/core/groups/groupTypes';
import { getTableColumns, sql } from 'drizzle-orm';
import {
  boolean,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  index,
} from 'drizzle-orm/pg-core';
import { isoTimestamp, safeInteger } from '../db/columns.ts';
import { users } from '../users/tables.ts';

export const groups = pgTable('groups', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  type: text({ enum: GROUP_TYPES }).notNull(),
  defaultCurrency: text().notNull(),
  coverUrl: text(),
  creatorId: uuid().notNull(),
  isPrivatePair: boolean().notNull(),
  defaultSplit: jsonb().$type<DefaultSplit>(),
  createdAt: isoTimestamp().notNull(),
  updatedAt: isoTimestamp().notNull(),
  deletedAt: isoTimestamp(),
  /** Incremented first by every write, which serializes the group's writes on this row's lock. */
  changeSequence: safeInteger().notNull().default(0),
  /** Incremented when synced rows are deleted for good, which makes devices take a new snapshot. */
  purgeCount: integer().notNull().default(0),
  /** Sum of the absolute amounts of non-deleted entries. It bounds every balance and total. */
  absoluteTotalMinor: safeInteger().notNull().default(0),
});

export type GroupRow = typeof groups.$inferSelect;

export function toGroup(row: GroupRow): Group {
  const { changeSequence, purgeCount, absoluteTotalMinor, ...group } = row;
  return group;
}

/** The `group_id` column of a table whose rows are deleted with their group. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from the builder.
export const groupReference = () =>
  uuid()
    .notNull()
    .references(() => groups.id, { onDelete: 'cascade' });

export const people = pgTable(
  'people',
  {
    groupId: groupReference(),
    id: uuid().notNull(),
    userId: uuid().references(() => users.id),
    contactId: uuid().notNull(),
    name: text().notNull(),
    email: text(),
    avatarUrl: text(),
    paymentDetails: text().notNull(),
    hasHadAccount: boolean().notNull(),
    removedAt: isoTimestamp(),
    changeSequence: safeInteger().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.id] }),
    uniqueIndex().on(table.userId, table.groupId),
    index()
      .on(table.email)
      .where(sql`email is not null`),
  ],
);

const { changeSequence, ...personColumns } = getTableColumns(people);
export { personColumns };

/** One row for each group that a user can see: their person exists and is not removed. */
export const memberships = pgTable(
  'memberships',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    groupId: groupReference(),
    personId: uuid().notNull(),
    /** Keys the group in the user's sync cursor. A user never gets the same number twice. */
    membershipNumber: safeInteger().notNull(),
    /** Activity events up to this changeSequence are read. */
    lastReadSequence: safeInteger().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.groupId] }), index().on(table.groupId)],
);

/** Users who left a group by their own choice and have not come back. */
export const departures = pgTable(
  'departures',
  {
    groupId: groupReference(),
    personId: uuid().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.personId] }), index().on(table.userId)],
);
