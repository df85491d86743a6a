import type { ExpenseContent } from '../api/expenseSchemas.ts';
import { getExpenseContent } from './expenseContent.ts';

/** A receipt, a conversion and a series belong to the original, so the duplicate has none. */
export function duplicateContent(original: ExpenseContent, date: string): ExpenseContent {
  return {
    ...getExpenseContent(original),
    date,
    recurrence: 'none',
    receiptUrl: null,
    items: [],
    convertedFrom: null,
  };
}
