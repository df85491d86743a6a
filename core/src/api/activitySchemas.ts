import { z } from 'zod';
import { ACTIVITY_TYPES } from '../activity/activityTypes.ts';
import { LIMITS } from '../limits.ts';
import { expenseContentSchema } from './expenseSchemas.ts';
import { idSchema, timestampSchema } from './primitiveSchemas.ts';

export const activityEventSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  actorId: idSchema.describe('Person id.'),
  type: z.enum(ACTIVITY_TYPES),
  targetId: idSchema.describe(
    'Id of the expense, comment, series, person or group, according to `type`.',
  ),
  targetVersion: z
    .int()
    .nullable()
    .describe('For an expense, the version that the event produced.'),
  createdAt: timestampSchema,
});

const activityEntrySchema = expenseContentSchema
  .pick({ kind: true, description: true, amountMinor: true, currency: true })
  .extend({
    id: idSchema.describe(
      'Id of the expense, or of the series for `series_edited` and `series_stopped`.',
    ),
    netMinor: z.int().describe('What the caller paid minus what the caller owes.'),
    payment: z
      .object({ fromPersonId: idSchema, toPersonId: idSchema })
      .nullable()
      .describe('Set when `kind` is payment.'),
  });
export type ActivityEntry = z.infer<typeof activityEntrySchema>;

const activityItemSchema = activityEventSchema.extend({
  changeSequence: z.int(),
  isUnread: z.boolean(),
  entry: activityEntrySchema
    .nullable()
    .describe('The expense, IOU, payment or series as it was at the event. Null once purged.'),
  commentText: z.string().nullable(),
});
export type ActivityItem = z.infer<typeof activityItemSchema>;

export const activityQuerySchema = z.object({
  before: idSchema.optional().describe('`nextCursor` of the previous page.'),
});

export const activityPageSchema = z.object({
  items: z.array(activityItemSchema).describe('Newest first.'),
  nextCursor: idSchema.nullable(),
});
export type ActivityPage = z.infer<typeof activityPageSchema>;

const readPositionSchema = z.object({
  groupId: idSchema,
  changeSequence: z.int().min(0).describe('Of the newest event of this group that was shown.'),
});
export type ReadPosition = z.infer<typeof readPositionSchema>;

export const markReadRequestSchema = z.object({
  positions: z.array(readPositionSchema).min(1).max(LIMITS.userGroupCount),
});
