import { z } from 'zod';
import { expenseContentSchema, expenseSchema, groupIdSchema } from './expenseSchemas.ts';
import { amountMinorSchema, currencySchema, idSchema } from './primitiveSchemas.ts';

/** The payer is always the caller. */
export const startPaymentRequestSchema = expenseContentSchema
  .pick({ amountMinor: true, currency: true, date: true, notes: true })
  .extend({
    id: idSchema.describe('Id of the new payment. A repeated request returns the same checkout.'),
    groupId: idSchema,
    toPersonId: idSchema,
  });
export type StartPaymentRequest = z.infer<typeof startPaymentRequestSchema>;

export const checkoutSchema = z.object({
  checkoutUrl: z.string().describe("The provider's hosted page."),
  returnUrl: z.string().describe('Where that page redirects afterwards. It confirms nothing.'),
});
export type Checkout = z.infer<typeof checkoutSchema>;

export const cancelPaymentResponseSchema = expenseSchema.pick({ paymentStatus: true });

export const paymentCallbackSchema = groupIdSchema.extend({
  paymentId: idSchema,
  status: z.enum(['succeeded', 'failed', 'cancelled']),
  amountMinor: amountMinorSchema,
  currency: currencySchema,
});
export type PaymentCallback = z.infer<typeof paymentCallbackSchema>;
