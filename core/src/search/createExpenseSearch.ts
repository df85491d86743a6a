import type { Expense } from '../api/expenseSchemas.ts';
import { createTextIndex, type TextIndex } from './createTextIndex.ts';
import { matchesFilters, type SearchFilters } from './searchFilters.ts';

function getSearchText({ description, notes, items }: Expense): string {
  if (notes === '' && items.length === 0) return description;
  return [description, notes, ...items.map(({ name }) => name)].join(' ');
}

/**
 * Returns a function that selects from `entries`, in their order, by filters and by the words of the
 * description, notes and receipt items. The text index is built by the first query that needs it.
 */
export function createExpenseSearch<Entry extends { expense: Expense }>(
  entries: readonly Entry[],
): (query: string, filters: SearchFilters) => Entry[] {
  let textIndex: TextIndex | undefined;

  return (query, filters) => {
    const filteredEntries = entries.filter(({ expense }) => matchesFilters(expense, filters));
    if (query.trim() === '' || filteredEntries.length === 0) return filteredEntries;

    textIndex ??= createTextIndex(entries.map(({ expense }) => getSearchText(expense)));
    const matchingTexts = textIndex.findTexts(query);
    return filteredEntries.filter(({ expense }) => matchingTexts.has(getSearchText(expense)));
  };
}
