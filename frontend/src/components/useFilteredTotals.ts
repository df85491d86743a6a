import { UNBOUNDED_DATE_RANGE } from '@tallygrove/core/dates/calendarDate';
import { calculateTotals, type CurrencyTotals } from '@tallygrove/core/totals/calculateTotals';
import { useMemo, useState } from 'react';
import type { TotalsFilterChipsProps } from './TotalsFilterChips';
import type { GroupView } from '../store/appStore';

export interface FilteredTotals {
  /** Undefined when the date range has no expense. */
  totals: CurrencyTotals | undefined;
  filters: TotalsFilterChipsProps;
}

export function useFilteredTotals(views: GroupView[]): FilteredTotals {
  const [dateRange, setDateRange] = useState(UNBOUNDED_DATE_RANGE);
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  const allTotals = useMemo(() => calculateTotals(views, dateRange), [views, dateRange]);
  const totals = allTotals.find(({ currency }) => currency === selectedCurrency) ?? allTotals[0];
  return {
    totals,
    filters: {
      dateRange,
      onChangeDateRange: setDateRange,
      currencies: allTotals.map(({ currency }) => currency),
      currency: totals?.currency,
      onChangeCurrency: setSelectedCurrency,
    },
  };
}
