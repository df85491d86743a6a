import type { Expense, ExpenseContent, RecurringSeries } from '../api/expenseSchemas.ts';
import { countDueCopies } from './countDueCopies.ts';
import { getNextDueDate } from './getNextDueDate.ts';
import { rescheduleSeries } from './rescheduleSeries.ts';

export interface SchedulePreview {
  /** The copies that the server creates at once. */
  pastCopyCount: number;
  nextDueDate: string;
}

/** Returns the schedule after saving, or null when the entry does not repeat. */
export function previewSchedule(
  schedule: Pick<ExpenseContent, 'date' | 'recurrence'>,
  today: string,
  edited?: Pick<Expense, 'date' | 'recurrence' | 'seriesId'>,
  groupSeries: readonly RecurringSeries[] = [],
): SchedulePreview | null {
  const { date, recurrence } = schedule;
  if (recurrence === 'none') return null;

  const series = groupSeries.find(({ id }) => id === edited?.seriesId);
  if (edited && series) {
    const { nextDueDate } = rescheduleSeries(series, edited.date, schedule, today);
    if (nextDueDate > today || date === edited.date) return { pastCopyCount: 0, nextDueDate };
    const createdCopyCount = countDueCopies(date, recurrence, nextDueDate) - 1;
    return {
      pastCopyCount: countDueCopies(date, recurrence, today) - createdCopyCount,
      nextDueDate: getNextDueDate(schedule, today),
    };
  }

  const startsSeries = !edited || (edited.seriesId === null && edited.recurrence === 'none');
  return {
    pastCopyCount: startsSeries ? countDueCopies(date, recurrence, today) : 0,
    nextDueDate: getNextDueDate(schedule, today),
  };
}
