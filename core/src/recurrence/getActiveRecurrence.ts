import type { Expense, RecurringSeries } from '../api/expenseSchemas.ts';
import type { Recurrence } from '../expenses/expenseEnums.ts';

/**
 * Returns how an expense's series repeats now, which differs from `expense.recurrence` once the
 * series has changed or stopped. An unsent recurring bill has no `seriesId` yet.
 */
export function getActiveRecurrence(
  { seriesId, recurrence }: Pick<Expense, 'seriesId' | 'recurrence'>,
  groupSeries: readonly RecurringSeries[],
): Recurrence {
  if (seriesId === null) return recurrence;
  const series = groupSeries.find(({ id }) => id === seriesId);
  return series?.nextDueDate ? series.template.recurrence : 'none';
}
