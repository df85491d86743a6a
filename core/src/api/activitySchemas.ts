import { z } from 'zod';
import { ACTIVITY_TYPES } from '../activity/activityTypes.ts';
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
export type ActivityEvent = z.infer<typeof activityEventSchema>;
