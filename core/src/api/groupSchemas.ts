import { z } from 'zod';
import { GROUP_TYPES } from '../groups/groupTypes.ts';
import { LIMITS } from '../limits.ts';
import { shareInputSchema } from './expenseSchemas.ts';
import {
  currencySchema,
  emailSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from './primitiveSchemas.ts';

const defaultSplitSchema = z.object({
  splitMode: z.enum(['equal', 'percent', 'shares']),
  shares: z.array(shareInputSchema).min(1).max(LIMITS.groupMemberCount),
});
export type DefaultSplit = z.infer<typeof defaultSplitSchema>;

export const groupSettingsSchema = z.object({
  name: nameSchema,
  type: z.enum(GROUP_TYPES),
  defaultCurrency: currencySchema,
});
export type GroupSettings = z.infer<typeof groupSettingsSchema>;

export const groupSchema = groupSettingsSchema.extend({
  id: idSchema,
  coverUrl: z.string().nullable(),
  creatorId: idSchema.describe('Person id of the member who has the creator role.'),
  isPrivatePair: z.boolean(),
  defaultSplit: defaultSplitSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema.describe(
    'Time of the latest write to the group or to anything in it.',
  ),
  deletedAt: timestampSchema.nullable(),
});
export type Group = z.infer<typeof groupSchema>;

export const personSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  userId: idSchema.nullable().describe('Null for a placeholder.'),
  contactId: idSchema.describe('Identifies one placeholder across groups.'),
  name: nameSchema,
  email: z.string().nullable().describe('The address that a placeholder was invited at.'),
  avatarUrl: z.string().nullable(),
  paymentDetails: z.string(),
  hasHadAccount: z
    .boolean()
    .describe('True once a user has been this person, also after that account is deleted.'),
  removedAt: timestampSchema.nullable(),
});
export type Person = z.infer<typeof personSchema>;

export const newPersonSchema = z.object({
  id: idSchema,
  name: nameSchema,
  contactId: idSchema,
  userId: idSchema
    .nullable()
    .default(null)
    .describe('Adds a friend directly. Any other user becomes a placeholder.'),
  email: emailSchema
    .nullable()
    .default(null)
    .describe('Invites this address to become the placeholder.'),
});
export type NewPerson = z.infer<typeof newPersonSchema>;

export const createGroupRequestSchema = groupSettingsSchema.extend({
  id: idSchema,
  creatorId: idSchema.describe("Id for the caller's own person."),
  isPrivatePair: z.boolean().default(false),
  people: z.array(newPersonSchema).max(LIMITS.groupMemberCount).describe('The other members.'),
});
export type CreateGroupRequest = z.infer<typeof createGroupRequestSchema>;

export const setDefaultSplitRequestSchema = z.object({
  defaultSplit: defaultSplitSchema.nullable(),
});

export const personParamsSchema = z.object({ id: idSchema, personId: idSchema });

export const renamePersonRequestSchema = z.object({ name: nameSchema });
