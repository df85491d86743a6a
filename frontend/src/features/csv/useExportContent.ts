import type { Expense } from '@tallygrove/core/api/expenseSchemas';
import { type CsvScope, selectCsvExpenses, selectCsvGroups } from '@tallygrove/core/csv/csvScope';
import type { CsvSeparator } from '@tallygrove/core/csv/formatCsv';
import type { DateRange } from '@tallygrove/core/dates/calendarDate';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { GroupView } from '../../store/appStore';
import { useAppState } from '../../store/hooks';

export interface ExportOptions {
  scope: CsvScope;
  dateRange: DateRange;
  separator: CsvSeparator;
}

interface ExportContent {
  groups: GroupView[];
  /** One for each row, in file order. */
  expenses: Expense[];
}

/** The views include queued changes, so an export needs no connection. */
export function useExportContent({ scope, dateRange }: ExportOptions): ExportContent {
  const groups = useAppState(
    useShallow((state) => selectCsvGroups([...state.groups.values()], scope)),
  );
  const expenses = useMemo(() => selectCsvExpenses(groups, dateRange), [groups, dateRange]);
  return { groups, expenses };
}
