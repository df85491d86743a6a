import type { ExpenseContent, RecurringSeries } from '../api/expenseSchemas.ts';
import { getNextDueDate } from './getNextDueDate.ts';

type Schedule = Pick<RecurringSeries, 'template' | 'nextDueDate'>;

/**
 * Makes `content` the template of the copies that `series` has yet to create. The series keeps its
 * first date, and a stopped series stays stopped.
 */
export function applyTemplateEdit(
  series: Schedule,
  content: ExpenseContent,
  today: string,
): Schedule {
  if (content.recurrence === 'none') return { template: series.template, nextDueDate: null };

  const template = { ...content, date: series.template.date };
  const keepsSchedule =
    series.nextDueDate === null || content.recurrence === series.template.recurrence;
  return {
    template,
    nextDueDate: keepsSchedule ? series.nextDueDate : getNextDueDate(template, today),
  };
}
