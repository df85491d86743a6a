import { z } from 'zod';
import { commentSchema, expenseSchema, recurringSeriesSchema } from './expenseSchemas.ts';
import { groupSchema, personSchema } from './groupSchemas.ts';
import { idSchema } from './primitiveSchemas.ts';
import { budgetSchema, invitationSchema, userSchema } from './userSchemas.ts';

const MAX_CURSOR_LENGTH = 8192;

/** A group's rows: all of them in the device cache, or the changed ones in a sync page. */
const groupDataSchema = z.object({
  group: groupSchema,
  people: z.array(personSchema),
  expenses: z.array(expenseSchema),
  comments: z.array(commentSchema),
  series: z.array(recurringSeriesSchema),
});
export type GroupData = z.infer<typeof groupDataSchema>;

const groupChangesSchema = groupDataSchema.extend({
  isSnapshot: z
    .boolean()
    .describe('True when the client must discard its cached rows of this group first.'),
});
export type GroupChanges = z.infer<typeof groupChangesSchema>;

const accountDataSchema = z.object({
  user: userSchema,
  budgets: z.array(budgetSchema),
  invitations: z.array(invitationSchema),
});
export type AccountData = z.infer<typeof accountDataSchema>;

export const syncQuerySchema = z.object({ since: z.string().max(MAX_CURSOR_LENGTH).optional() });

export const syncPageSchema = z.object({
  cursor: z.string(),
  epoch: z.string().describe('Changes when the database is restored from a backup.'),
  hasMore: z.boolean(),
  account: accountDataSchema.nullable().describe('Null when unchanged.'),
  groupIds: z
    .array(idSchema)
    .describe('Every current membership. The client evicts all other groups.'),
  changes: z.array(groupChangesSchema),
  unreadActivityCount: z.int(),
});
export type SyncPage = z.infer<typeof syncPageSchema>;

export const mutationHeadersSchema = z.looseObject({
  'idempotency-key': idSchema.describe('The mutationId. A repeated id returns the first outcome.'),
});

export const mutationResponseSchema = z.object({
  mutationId: idSchema,
  version: z.int().optional().describe('Version of the expense after the write.'),
});
export type MutationResponse = z.infer<typeof mutationResponseSchema>;
export type MutationResult = Omit<MutationResponse, 'mutationId'>;
