import { addMonths } from 'date-fns/addMonths';
import { compareStrings } from '../compareStrings.ts';
import { type DateRange, getMonthKey, toCalendarDate, toLocalDate } from '../dates/calendarDate.ts';
import { getMonthRange } from '../dates/dateRangePresets.ts';
import { negateAmount } from '../money/negateAmount.ts';
import { sumBy } from '../money/sumBy.ts';
import type { TotalsGroup } from '../totals/calculateTotals.ts';
import { listSpending, type SpendingFilter } from './listSpending.ts';

export interface MonthTotal {
  monthKey: string;
  /** The days of the month that the filter includes. */
  dateRange: DateRange;
  expenseCount: number;
  spentMinor: number;
  myShareMinor: number;
}

function shiftMonthKey(monthKey: string, monthOffset: number): string {
  return getMonthKey(toCalendarDate(addMonths(toLocalDate(`${monthKey}-01`), monthOffset)));
}

function createEmptyMonth(monthKey: string, { from, to }: DateRange): MonthTotal {
  const monthRange = getMonthRange(monthKey);
  const dateRange = {
    from: from?.startsWith(monthKey) ? from : monthRange.from,
    to: to?.startsWith(monthKey) ? to : monthRange.to,
  };
  return { monthKey, dateRange, expenseCount: 0, spentMinor: 0, myShareMinor: 0 };
}

function sumByMonth(
  groups: readonly TotalsGroup[],
  filter: SpendingFilter,
): Map<string, MonthTotal> {
  const monthsByKey = new Map<string, MonthTotal>();
  for (const { expense, myShareMinor } of listSpending(groups, filter)) {
    const monthKey = getMonthKey(expense.date);
    const month = monthsByKey.get(monthKey) ?? createEmptyMonth(monthKey, filter.dateRange);
    month.expenseCount += 1;
    month.spentMinor += expense.amountMinor;
    month.myShareMinor += myShareMinor;
    monthsByKey.set(monthKey, month);
  }
  return monthsByKey;
}

/**
 * Returns every month from the first matching expense to the last, oldest first. Earlier months
 * within the filter's range pad the result to `minMonthCount`.
 */
export function calculateMonthlyTotals(
  groups: readonly TotalsGroup[],
  filter: SpendingFilter,
  minMonthCount = 1,
): MonthTotal[] {
  const { dateRange } = filter;
  const monthsByKey = sumByMonth(groups, filter);
  const monthKeys = [...monthsByKey.keys()].sort(compareStrings);
  const firstMonthKey = monthKeys[0];
  let monthKey = monthKeys.at(-1);
  if (!firstMonthKey || !monthKey) return [];

  const months: MonthTotal[] = [];
  while (monthKey >= firstMonthKey || months.length < minMonthCount) {
    months.push(monthsByKey.get(monthKey) ?? createEmptyMonth(monthKey, dateRange));
    if (dateRange.from?.startsWith(monthKey)) break;
    monthKey = shiftMonthKey(monthKey, -1);
  }
  return months.reverse();
}

/** Averages `spentMinor` from the first month that has an expense. Later empty months count. */
export function calculateMonthlyAverage(months: readonly MonthTotal[]): number {
  const firstIndex = months.findIndex(({ expenseCount }) => expenseCount > 0);
  if (firstIndex === -1) return 0;
  const totalMinor = sumBy(months, ({ spentMinor }) => spentMinor);
  const absoluteMinor = Math.round(Math.abs(totalMinor) / (months.length - firstIndex));
  return totalMinor < 0 ? negateAmount(absoluteMinor) : absoluteMinor;
}
