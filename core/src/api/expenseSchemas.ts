import { z } from 'zod';
import {
  CATEGORY_IDS,
  EXPENSE_KINDS,
  PAYMENT_METHODS,
  PAYMENT_STATUSES,
  RECURRENCES,
  SPLIT_MODES,
} from '../expenses/expenseEnums.ts';
import { LIMITS } from '../limits.ts';
import {
  amountMinorSchema,
  calendarDateSchema,
  createTextSchema,
  currencySchema,
  idSchema,
  timestampSchema,
} from './primitiveSchemas.ts';

const versionSchema = z.int32().min(1);

const payerSchema = z.object({ personId: idSchema, amountMinor: amountMinorSchema });
export type Payer = z.infer<typeof payerSchema>;

export const shareInputSchema = z.object({
  personId: idSchema,
  value: z.number().min(0).max(LIMITS.amountMinor),
});
export type ShareInput = z.infer<typeof shareInputSchema>;

const shareSchema = shareInputSchema.extend({ owedMinor: amountMinorSchema });
export type Share = z.infer<typeof shareSchema>;

const receiptItemSchema = z.object({
  name: createTextSchema(0, LIMITS.receiptItemNameLength),
  amountMinor: amountMinorSchema,
  personIds: z
    .array(idSchema)
    .max(LIMITS.groupMemberCount)
    .describe('Who shares the item. Empty means everyone in the split.'),
});
export type ReceiptItem = z.infer<typeof receiptItemSchema>;

const conversionSourceSchema = z.object({
  currency: currencySchema,
  amountMinor: amountMinorSchema,
  rate: z.number().positive(),
  rateDate: calendarDateSchema,
});
export type ConversionSource = z.infer<typeof conversionSourceSchema>;

/** The fields of an expense, IOU or payment that a member can edit. */
export const expenseContentSchema = z.object({
  kind: z.enum(EXPENSE_KINDS),
  description: createTextSchema(0, LIMITS.descriptionLength),
  amountMinor: amountMinorSchema,
  currency: currencySchema,
  date: calendarDateSchema,
  categoryId: z.enum(CATEGORY_IDS),
  payers: z.array(payerSchema).min(1).max(LIMITS.groupMemberCount),
  splitMode: z.enum(SPLIT_MODES),
  shares: z.array(shareSchema).min(1).max(LIMITS.groupMemberCount),
  recurrence: z.enum(RECURRENCES),
  notes: createTextSchema(0, LIMITS.notesLength),
  receiptUrl: z
    .string()
    .regex(/^\/images\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/)
    .nullable(),
  items: z.array(receiptItemSchema).max(LIMITS.receiptItemCount),
  convertedFrom: conversionSourceSchema.nullable(),
  paymentMethod: z.enum(PAYMENT_METHODS).nullable(),
});
export type ExpenseContent = z.infer<typeof expenseContentSchema>;

export const expenseSchema = expenseContentSchema.extend({
  id: idSchema,
  groupId: idSchema,
  paymentStatus: z.enum(PAYMENT_STATUSES).nullable(),
  seriesId: idSchema.nullable(),
  createdBy: idSchema.describe('Person id.'),
  version: versionSchema,
  creationSequence: z
    .int()
    .describe('Unique in the group; ascends in the order that the server created the expenses.'),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});
export type Expense = z.infer<typeof expenseSchema>;

export const recurringSeriesSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  template: expenseContentSchema.describe(
    'Content of each copy. `date` is the first date of the series.',
  ),
  nextDueDate: calendarDateSchema.nullable().describe('Null once the series has stopped.'),
});
export type RecurringSeries = z.infer<typeof recurringSeriesSchema>;

export const commentSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  expenseId: idSchema,
  authorId: idSchema.describe('Person id.'),
  text: createTextSchema(1, LIMITS.commentLength),
  creationSequence: z.int(),
  createdAt: timestampSchema,
});

const expenseRevisionSchema = z.object({
  id: idSchema,
  expenseId: idSchema,
  version: versionSchema.describe(
    'For a revision that was not applied, the version that it conflicted with.',
  ),
  action: z.enum(['created', 'edited', 'deleted', 'restored']),
  isApplied: z.boolean().describe('False for the losing edit of a version conflict.'),
  editorId: idSchema.describe('Person id.'),
  changedAt: timestampSchema,
  snapshot: expenseContentSchema,
});
export type ExpenseRevision = z.infer<typeof expenseRevisionSchema>;

export const revisionListSchema = z.object({ revisions: z.array(expenseRevisionSchema) });
export type RevisionList = z.infer<typeof revisionListSchema>;

const timeZoneSchema = createTextSchema(1, 64).describe(
  'IANA time zone in which a recurring bill becomes due. An unknown one counts as UTC.',
);

const seriesScopeSchema = z
  .enum(['single', 'future'])
  .describe('`future` also applies to the copies that a recurring bill has yet to create.');
export type SeriesScope = z.infer<typeof seriesScopeSchema>;

export const groupIdSchema = z.object({ groupId: idSchema });

export const createExpenseRequestSchema = groupIdSchema.extend({
  id: idSchema,
  content: expenseContentSchema,
  timeZone: timeZoneSchema.default('UTC'),
});
export type CreateExpenseRequest = z.infer<typeof createExpenseRequestSchema>;

export const updateExpenseRequestSchema = groupIdSchema.extend({
  baseVersion: versionSchema,
  content: expenseContentSchema,
  seriesScope: seriesScopeSchema.default('single'),
  timeZone: timeZoneSchema.default('UTC'),
});
export type UpdateExpenseRequest = z.infer<typeof updateExpenseRequestSchema>;

export const deleteExpenseQuerySchema = groupIdSchema.extend({
  baseVersion: z.coerce.number().pipe(versionSchema),
  seriesScope: seriesScopeSchema.default('single'),
});
export type DeleteExpenseRequest = z.infer<typeof deleteExpenseQuerySchema>;

export const restoreExpenseRequestSchema = groupIdSchema.extend({ baseVersion: versionSchema });
export type RestoreExpenseRequest = z.infer<typeof restoreExpenseRequestSchema>;

export const updateSeriesRequestSchema = groupIdSchema.extend({ content: expenseContentSchema });
export type UpdateSeriesRequest = z.infer<typeof updateSeriesRequestSchema>;

export const createSettlementRequestSchema = z.object({
  payments: z
    .array(groupIdSchema.extend({ id: idSchema, content: expenseContentSchema }))
    .min(1)
    .max(LIMITS.userGroupCount),
});
export type CreateSettlementRequest = z.infer<typeof createSettlementRequestSchema>;

export const createCommentRequestSchema = commentSchema.pick({
  id: true,
  groupId: true,
  expenseId: true,
  text: true,
});
export type CreateCommentRequest = z.infer<typeof createCommentRequestSchema>;
