import { CATEGORY_IDS, type CategoryId } from '@tallygrove/core/expenses/expenseEnums';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryTile } from '../../components/CategoryTile';

/** Returns every category as an option of an OptionSheet. */
export function useCategoryOptions(): { value: CategoryId; label: string; leading: ReactNode }[] {
  const { t } = useTranslation();
  return CATEGORY_IDS.map((categoryId) => ({
    value: categoryId,
    label: t(`shared.categories.${categoryId}`),
    leading: <CategoryTile categoryId={categoryId} size={32} />,
  }));
}
