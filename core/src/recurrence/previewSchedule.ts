import type { Expense, ExpenseContent, RecurringSeries } from '../api/expenseSchemas.ts';
import { countDueCopies } from './countDueCopies.ts';
import { getNextDueDate } from './getNextDueDate.ts';

export interface SchedulePreview {
  /** The copies that the server creates at once. Only a new series gets any. */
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
  if (series?.nextDueDate && series.template.recurrence === recurrence && edited?.date === date)
    return { pastCopyCount: 0, nextDueDate: series.nextDueDate };

  const startsSeries = !edited || (edited.seriesId === null && edited.recurrence === 'none');
  return {
    pastCopyCount: startsSeries ? countDueCopies(date, recurrence, today) : 0,
    nextDueDate: getNextDueDate(schedule, today),
  };
}
