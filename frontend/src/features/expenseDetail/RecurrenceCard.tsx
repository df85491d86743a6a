import { getNextDueDate } from '@tallygrove/core/recurrence/getNextDueDate';
import type { ReactNode } from 'react';
import type { GroupExpense } from '../../store/selectors';
import { Card } from '../../ui/Card';
import { SeriesActions } from './SeriesActions';
import { SeriesSchedule } from './SeriesSchedule';

export function RecurrenceCard({ view, expense }: GroupExpense): ReactNode {
  const series = view.series.find(({ id }) => id === expense.seriesId);
  if (series) {
    return (
      <Card gap="md">
        <SeriesSchedule template={series.template} nextDueDate={series.nextDueDate} />
        {series.nextDueDate && <SeriesActions view={view} series={series} />}
      </Card>
    );
  }
  if (expense.recurrence === 'none') return null;

  // The server creates the series, so an unsent bill has none yet.
  return (
    <Card>
      <SeriesSchedule template={expense} nextDueDate={getNextDueDate(expense, expense.date)} />
    </Card>
  );
}
