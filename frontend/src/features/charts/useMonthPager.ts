import type { MonthTotal } from '@tallygrove/core/charts/monthlyTotals';
import { useState } from 'react';

interface MonthPager {
  visibleMonths: MonthTotal[];
  /** The latest visible month, unless the user has selected another visible one. */
  selectedMonth: MonthTotal | undefined;
  selectMonth: (monthKey: string) => void;
  hasEarlierPage: boolean;
  hasLaterPage: boolean;
  showEarlierPage: () => void;
  showLaterPage: () => void;
}

/** Starts at the latest months. A page at either end overlaps its neighbour, so that it is full. */
export function useMonthPager(months: MonthTotal[], pageSize: number): MonthPager {
  const [requestedStartIndex, setRequestedStartIndex] = useState(Infinity);
  const [selectedMonthKey, setSelectedMonthKey] = useState<string>();
  const startIndex = Math.max(0, Math.min(requestedStartIndex, months.length - pageSize));
  const endIndex = startIndex + pageSize;
  const visibleMonths = months.slice(startIndex, endIndex);

  return {
    visibleMonths,
    selectedMonth:
      visibleMonths.find(({ monthKey }) => monthKey === selectedMonthKey) ?? visibleMonths.at(-1),
    selectMonth: setSelectedMonthKey,
    hasEarlierPage: startIndex > 0,
    hasLaterPage: endIndex < months.length,
    showEarlierPage: () => setRequestedStartIndex(startIndex - pageSize),
    showLaterPage: () => setRequestedStartIndex(endIndex),
  };
}
