import { z } from 'zod';
import { expenseContentSchema } from './expenseSchemas.ts';
import { currencySchema } from './primitiveSchemas.ts';

const imageUrlSchema = expenseContentSchema.shape.receiptUrl.unwrap();

export const imageQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });

export const avatarResponseSchema = z.object({ avatarUrl: imageUrlSchema });

export const coverResponseSchema = z.object({ coverUrl: imageUrlSchema });

export const storedReceiptSchema = z.object({
  receiptUrl: imageUrlSchema,
  receiptBytes: z.int().describe("The stored size, which counts towards the uploader's quota."),
});
export type StoredReceipt = z.infer<typeof storedReceiptSchema>;

export const scanReceiptRequestSchema = z.object({
  receiptUrl: imageUrlSchema,
  currency: currencySchema.describe('Amounts are returned in minor units of this currency.'),
});
export type ScanReceiptRequest = z.infer<typeof scanReceiptRequestSchema>;
