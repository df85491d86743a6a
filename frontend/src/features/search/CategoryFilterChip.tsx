import { CATEGORY_IDS, type CategoryId } from '@tallygrove/core/expenses/expenseEnums';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryTile } from '../../components/CategoryTile';
import { Chip } from '../../ui/Chip';
import { OptionSheet } from '../../ui/OptionSheet';
import { useSheetState } from '../../ui/useSheetState';

interface CategoryFilterChipProps {
  value: CategoryId | null;
  onChange: (categoryId: CategoryId | null) => void;
}

export function CategoryFilterChip({ value, onChange }: CategoryFilterChipProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheetState();
  const title = t('search.category');
  const valueText = value ? t(`shared.categories.${value}`) : t('search.anyCategory');
  const categoryOptions = CATEGORY_IDS.map((categoryId) => ({
    value: categoryId,
    label: t(`shared.categories.${categoryId}`),
    leading: <CategoryTile categoryId={categoryId} size={32} />,
  }));

  return (
    <>
      <Chip
        icon={Tag}
        label={value ? valueText : title}
        accessibilityLabel={`${title}: ${valueText}`}
        isSelected={value !== null}
        onPress={sheet.open}
      />
      <OptionSheet<CategoryId | null>
        title={title}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={[{ value: null, label: t('search.anyCategory') }, ...categoryOptions]}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
