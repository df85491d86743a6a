import { z } from 'zod';
import { activityEventSchema } from './activitySchemas.ts';
import {
  commentSchema,
  expenseSchema,
  recurringSeriesSchema,
  revisionListSchema,
} from './expenseSchemas.ts';
import { groupSchema, personSchema } from './groupSchemas.ts';
import { idSchema, timestampSchema } from './primitiveSchemas.ts';
import { budgetSchema, invitationSchema, userSchema } from './userSchemas.ts';

export const backupSchema = z.object({
  format: z.literal('tallygrove-backup'),
  formatVersion: z.literal(1).describe('Increases when a field is removed or changes its meaning.'),
  createdAt: timestampSchema,
  user: userSchema,
  budgets: z.array(budgetSchema),
  invitations: z.array(invitationSchema),
  groups: z.array(groupSchema),
  people: z.array(personSchema),
  series: z.array(recurringSeriesSchema),
  expenses: z.array(expenseSchema),
  revisions: z.array(revisionListSchema.shape.revisions.element.extend({ groupId: idSchema })),
  comments: z.array(commentSchema),
  activityEvents: z.array(activityEventSchema),
});
export type Backup = z.infer<typeof backupSchema>;
