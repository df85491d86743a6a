import type { z } from 'zod';
import { budgetSchema } from './userSchemas.ts';

/** A user has at most one budget for each key. */
export const budgetKeySchema = budgetSchema.pick({ currency: true, categoryId: true });
export type BudgetKey = z.infer<typeof budgetKeySchema>;

export const saveBudgetRequestSchema = budgetSchema.pick({ monthlyLimitMinor: true });
export type SaveBudgetRequest = z.infer<typeof saveBudgetRequestSchema>;
