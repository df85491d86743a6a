import type { Recurrence } from '../expenses/expenseEnums.ts';
import { getOccurrenceDate } from './getOccurrenceDate.ts';

/** Counts the occurrences after `startDate` that fall on or before `endDate`. */
export function countDueCopies(startDate: string, recurrence: Recurrence, endDate: string): number {
  if (recurrence === 'none') return 0;
  let copyCount = 0;
  while (getOccurrenceDate(startDate, recurrence, copyCount + 1) <= endDate) copyCount += 1;
  return copyCount;
}
