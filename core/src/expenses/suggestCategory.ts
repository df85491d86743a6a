import type { Expense } from '../api/expenseSchemas.ts';
import type { CategoryId } from './expenseEnums.ts';
import { isSpending } from './expenseStatus.ts';

type CategoryIndex = Map<string, CategoryId>;

function normalizeDescription(description: string): string {
  return description.trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Maps each description to its latest category. `expenses` must be in creation order. */
export function indexCategories(expenses: readonly Expense[]): CategoryIndex {
  const index: CategoryIndex = new Map();
  for (const expense of expenses) {
    if (isSpending(expense) && expense.categoryId !== 'other')
      index.set(normalizeDescription(expense.description), expense.categoryId);
  }
  return index;
}

/** Returns the category from the first index that has `description`, ignoring case and spacing. */
export function suggestCategory(
  description: string,
  indexes: readonly CategoryIndex[],
): CategoryId {
  const key = normalizeDescription(description);
  return indexes.find((index) => index.has(key))?.get(key) ?? 'other';
}
