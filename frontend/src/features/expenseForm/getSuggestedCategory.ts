import type { CategoryId } from '@tallygrove/core/expenses/expenseEnums';
import { indexCategories, suggestCategory } from '@tallygrove/core/expenses/suggestCategory';
import type { GroupView } from '../../store/appStore';
import { memoizeByReference } from '../../store/memoizeByReference';
import { findCategoryByKeyword } from './findCategoryByKeyword';

const getCategoryIndex = memoizeByReference(indexCategories);

/**
 * Prefers the entry's own group, then the other groups, then a keyword. Each group is indexed once,
 * so a keystroke reads no expense.
 */
export function getSuggestedCategory(
  description: string,
  entryView: GroupView | undefined,
  views: GroupView[],
): CategoryId {
  if (description.trim() === '') return 'other';
  const orderedViews = entryView ? [entryView, ...views] : views;
  const earlierCategoryId = suggestCategory(
    description,
    orderedViews.map(({ expenses }) => getCategoryIndex(expenses)),
  );
  if (earlierCategoryId !== 'other') return earlierCategoryId;
  return findCategoryByKeyword(description) ?? 'other';
}
