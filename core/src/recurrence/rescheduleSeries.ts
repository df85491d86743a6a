import type { ExpenseContent, RecurringSeries } from '../api/expenseSchemas.ts';
import { countDueCopies } from './countDueCopies.ts';
import { getNextDueDate } from './getNextDueDate.ts';
import { getOccurrenceDate } from './getOccurrenceDate.ts';

/**
 * Returns a series' dates once its bill on `previousDate`, and the future ones, get `schedule`.
 * `nextDueDate` can be `today` or earlier, when this period's bill moves to a day that has passed.
 */
export function rescheduleSeries(
  { template, nextDueDate }: Pick<RecurringSeries, 'template' | 'nextDueDate'>,
  previousDate: string,
  schedule: Pick<ExpenseContent, 'date' | 'recurrence'>,
  today: string,
): { startDate: string; nextDueDate: string } {
  const { date, recurrence } = schedule;
  const keepsPeriods =
    nextDueDate !== null &&
    recurrence === template.recurrence &&
    date > getOccurrenceDate(previousDate, recurrence, -1) &&
    date < getOccurrenceDate(previousDate, recurrence, 1);
  if (!keepsPeriods) return { startDate: date, nextDueDate: getNextDueDate(schedule, today) };
  if (date === previousDate) return { startDate: template.date, nextDueDate };

  // The next copy moves with the edited bill, so that no period is skipped or billed twice.
  const periodCount = Math.max(1, countDueCopies(previousDate, recurrence, nextDueDate));
  return { startDate: date, nextDueDate: getOccurrenceDate(date, recurrence, periodCount) };
}
