import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { amountMinorSchema, createTextSchema } from './primitiveSchemas.ts';

const scannedItemSchema = z.object({
  name: createTextSchema(0, LIMITS.receiptItemNameLength),
  amountMinor: amountMinorSchema.describe('The line total. A discount is negative.'),
});

export const receiptScanSchema = z.object({
  items: z
    .array(scannedItemSchema)
    .max(LIMITS.receiptItemCount)
    .describe('The purchased items, without tax, tip and service charges.'),
  totalMinor: amountMinorSchema.nullable().describe('Null when no total was recognized.'),
  isConfident: z
    .boolean()
    .describe('False when the amounts do not add up; the app then asks the user to check them.'),
});
export type ReceiptScan = z.infer<typeof receiptScanSchema>;
