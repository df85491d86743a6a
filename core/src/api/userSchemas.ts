import { z } from 'zod';
import { CATEGORY_IDS } from '../expenses/expenseEnums.ts';
import { LIMITS } from '../limits.ts';
import {
  amountMinorSchema,
  createTextSchema,
  currencySchema,
  idSchema,
  languageSchema,
  nameSchema,
  timestampSchema,
} from './primitiveSchemas.ts';

const notificationSettingsSchema = z.object({
  expenses: z.boolean(),
  payments: z.boolean(),
  comments: z.boolean(),
  groups: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

const profileSchema = z.object({
  name: nameSchema,
  defaultCurrency: currencySchema,
  language: languageSchema,
  paymentDetails: createTextSchema(0, LIMITS.paymentDetailsLength),
  notificationSettings: notificationSettingsSchema,
});

export const updateProfileRequestSchema = profileSchema.partial();
export type UpdateProfileRequest = z.infer<typeof updateProfileRequestSchema>;

export const userSchema = profileSchema.extend({
  id: idSchema,
  email: z.string(),
  name: z.string().describe('Empty until the user completes profile setup.'),
  avatarUrl: z.string().nullable(),
  hasPassword: z.boolean(),
  isPro: z.boolean(),
  proExpiresAt: timestampSchema.nullable(),
  storageUsedBytes: z.int(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const budgetSchema = z.object({
  id: idSchema,
  categoryId: z.enum(CATEGORY_IDS),
  monthlyLimitMinor: amountMinorSchema.positive(),
  currency: currencySchema,
});
export type Budget = z.infer<typeof budgetSchema>;

/** An open invitation addressed to the signed-in user's email address. */
export const invitationSchema = z.object({
  id: idSchema,
  groupName: z.string(),
  inviterName: z.string(),
  isPrivatePair: z.boolean(),
  createdAt: timestampSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;
