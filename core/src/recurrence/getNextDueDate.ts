import type { ExpenseContent } from '../api/expenseSchemas.ts';
import { countDueCopies } from './countDueCopies.ts';
import { getOccurrenceDate } from './getOccurrenceDate.ts';

/** Returns the date of the first copy that falls after `afterDate`. */
export function getNextDueDate(
  { date, recurrence }: Pick<ExpenseContent, 'date' | 'recurrence'>,
  afterDate: string,
): string {
  return getOccurrenceDate(date, recurrence, countDueCopies(date, recurrence, afterDate) + 1);
}
