import { CATEGORY_IDS, type CategoryId } from '@tallygrove/core/expenses/expenseEnums';
import { indexCategories, suggestCategory } from '@tallygrove/core/expenses/suggestCategory';
import { i18n } from '../../i18n/i18n';
import type { GroupView } from '../../store/appStore';
import { memoizeByReference } from '../../store/memoizeByReference';

const getCategoryIndex = memoizeByReference(indexCategories);

/** Lets a first "Rent" or "Groceries" select its own category. */
function indexCategoryNames(): Map<string, CategoryId> {
  return new Map(CATEGORY_IDS.map((id) => [i18n.t(`shared.categories.${id}`).toLowerCase(), id]));
}

/** Prefers the entry's own group. Each group is indexed once, so a keystroke reads no expense. */
export function getSuggestedCategory(
  description: string,
  entryView: GroupView | undefined,
  views: GroupView[],
): CategoryId {
  if (description.trim() === '') return 'other';
  const orderedViews = entryView ? [entryView, ...views] : views;
  return suggestCategory(description, [
    ...orderedViews.map(({ expenses }) => getCategoryIndex(expenses)),
    indexCategoryNames(),
  ]);
}
