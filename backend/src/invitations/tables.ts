import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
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
    /** A person id. */
    inviterId: uuid().notNull(),
    inviterName: text().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.id] }), index().on(table.email)],
);

export type InvitationRow = typeof invitations.$inferSelect;

/** Used and reset codes are kept, so that their error differs from that of an unknown code. */
export const inviteCodes = pgTable(
  'invite_codes',
  {
    code: text().primaryKey(),
    groupId: groupReference(),
    /** The placeholder of a one-time code. Null for the group's reusable code. */
    personId: uuid(),
    /** Set on the code in an invitation email, which no member can read. */
    invitationId: uuid(),
    status: text({ enum: ['active', 'used', 'reset'] })
      .notNull()
      .default('active'),
  },
  (table) => [index().on(table.groupId)],
);

export type InviteCodeRow = typeof inviteCodes.$inferSelect;

/** The fields that a placeholder had before a user claimed it, for undoing the claim. */
export const claims = pgTable(
  'claims',
  {
    groupId: groupReference(),
    personId: uuid().notNull(),
    name: text().notNull(),
    hasHadAccount: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.personId] })],
);
