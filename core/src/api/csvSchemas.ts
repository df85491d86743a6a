import { z } from 'zod';
import { CSV_SEPARATORS } from '../csv/formatCsv.ts';
import { LIMITS } from '../limits.ts';
import { expenseContentSchema } from './expenseSchemas.ts';
import { groupSettingsSchema } from './groupSchemas.ts';
import { amountMinorSchema, calendarDateSchema, idSchema, nameSchema } from './primitiveSchemas.ts';

export const csvExportQuerySchema = z
  .object({
    groupId: idSchema.optional().describe('Exports one group, also when it is deleted.'),
    friendId: idSchema
      .optional()
      .describe(
        "Exports the groups shared with this userId, or with this placeholder's contactId.",
      ),
    from: calendarDateSchema.optional(),
    to: calendarDateSchema.optional(),
    separator: z.enum(CSV_SEPARATORS).default('comma'),
  })
  .refine(({ groupId, friendId }) => !groupId || !friendId, 'groupId and friendId are exclusive')
  .refine(({ from, to }) => !from || !to || from <= to, 'from must not be after to');
export type CsvExportQuery = z.infer<typeof csvExportQuerySchema>;

/** The first line of an import request. */
export const importHeaderSchema = groupSettingsSchema
  .extend({
    groupId: idSchema,
    memberNames: z.array(nameSchema).min(1).max(LIMITS.groupMemberCount),
    importerIndex: z.int().min(0),
  })
  .refine(
    ({ importerIndex, memberNames }) => importerIndex < memberNames.length,
    'importerIndex must be an index into memberNames',
  );
export type ImportHeader = z.infer<typeof importHeaderSchema>;

/** Each further line of an import request. */
export const importRowSchema = expenseContentSchema
  .pick({
    kind: true,
    date: true,
    description: true,
    notes: true,
    categoryId: true,
    amountMinor: true,
    currency: true,
  })
  .extend({ netAmountsMinor: z.array(amountMinorSchema).max(LIMITS.groupMemberCount) });
