import { compareExpensesByDate } from '@tallygrove/core/expenses/compareExpensesByDate';
import { createExpenseSearch } from '@tallygrove/core/search/createExpenseSearch';
import type { SearchFilters } from '@tallygrove/core/search/searchFilters';
import { useEffect, useMemo, useState } from 'react';
import type { GroupView } from '../../store/appStore';
import type { GroupExpense } from '../../store/selectors';

const DEBOUNCE_MS = 200;

interface SearchResults {
  matches: GroupExpense[];
  /** False when there is nothing to search. */
  hasExpenses: boolean;
  /** Identifies the query and filters that gave `matches`. */
  searchKey: string;
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

/** Uses the list's order, newest first, so that the list sorts each result in linear time. */
function listEntries(views: GroupView[]): GroupExpense[] {
  return views
    .flatMap((view) => view.expenses.map((expense) => ({ view, expense })))
    .filter(({ expense }) => expense.deletedAt === null)
    .sort((left, right) => compareExpensesByDate(right.expense, left.expense));
}

export function useSearchResults(
  views: GroupView[],
  query: string,
  filters: SearchFilters,
): SearchResults {
  const entries = useMemo(() => listEntries(views), [views]);
  const searchExpenses = useMemo(() => createExpenseSearch(entries), [entries]);
  const debouncedQuery = useDebouncedText(query);
  const matches = useMemo(
    () => searchExpenses(debouncedQuery, filters),
    [searchExpenses, debouncedQuery, filters],
  );
  return {
    matches,
    hasExpenses: entries.length > 0,
    searchKey: JSON.stringify([debouncedQuery, filters]),
  };
}
