import type { CategoryId } from '@tallygrove/core/expenses/expenseEnums';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../ui/Chip';
import { IconCircle } from '../../ui/IconCircle';
import { OptionSheet } from '../../ui/OptionSheet';
import { useSheetState } from '../../ui/useSheetState';
import { useCategoryOptions } from '../charts/useCategoryOptions';

interface CategoryFilterChipProps {
  value: CategoryId | null;
  onChange: (categoryId: CategoryId | null) => void;
}

export function CategoryFilterChip({ value, onChange }: CategoryFilterChipProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheetState();
  const title = t('search.category');
  const valueText = value ? t(`shared.categories.${value}`) : t('search.anyCategory');
  const categoryOptions = useCategoryOptions();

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
        options={[
          {
            value: null,
            label: t('search.anyCategory'),
            leading: <IconCircle icon={LayoutGrid} size={32} />,
          },
          ...categoryOptions,
        ]}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
