import { z } from 'zod';
import { createTextSchema } from './primitiveSchemas.ts';
import { userSchema } from './userSchemas.ts';

const MAX_RECEIPT_LENGTH = 20_000;

const storeSchema = z.enum(['app_store', 'google_play']);
export type Store = z.infer<typeof storeSchema>;

export const storeReceiptSchema = z.object({
  store: storeSchema,
  receipt: createTextSchema(1, MAX_RECEIPT_LENGTH).describe(
    'The signed transaction (JWS) from the App Store, or the purchase token from Google Play.',
  ),
});
export type StoreReceipt = z.infer<typeof storeReceiptSchema>;

export const proStatusSchema = userSchema.pick({ isPro: true, proExpiresAt: true });
export type ProStatus = z.infer<typeof proStatusSchema>;

export const billingStatusSchema = z.object({
  canVerifyPurchases: z.boolean().describe('False when the server has no store configured.'),
  activeStore: storeSchema
    .nullable()
    .describe("The store of the caller's unexpired subscription. Null for a support grant."),
});
export type BillingStatus = z.infer<typeof billingStatusSchema>;
