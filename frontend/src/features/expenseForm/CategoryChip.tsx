import { CATEGORY_IDS, type CategoryId } from '@tallygrove/core/expenses/expenseEnums';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryTile } from '../../components/CategoryTile';
import { createThemedStyles } from '../../theme/ThemeContext';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Chip } from '../../ui/Chip';
import { Row, useIsLargeText } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Touchable } from '../../ui/Touchable';
import { useSheetState } from '../../ui/useSheetState';

interface CategorySelection {
  value: CategoryId;
  onChange: (categoryId: CategoryId) => void;
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  fullWidth: { flexBasis: '100%' },
  selected: { borderColor: colors.primary, backgroundColor: colors.muted },
}));

function CategoryGrid({ value, onChange }: CategorySelection): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Row wraps align="stretch" role="radiogroup">
      {CATEGORY_IDS.map((categoryId) => (
        <Touchable
          key={categoryId}
          role="radio"
          aria-checked={categoryId === value}
          onPress={() => onChange(categoryId)}
          style={[
            styles.cell,
            isLargeText && styles.fullWidth,
            categoryId === value && styles.selected,
          ]}
        >
          <CategoryTile categoryId={categoryId} size={44} />
          <AppText variant="badge" align="center">
            {t(`shared.categories.${categoryId}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

export function CategoryChip({ value, onChange }: CategorySelection): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheetState();
  const name = t(`shared.categories.${value}`);

  function selectCategory(categoryId: CategoryId): void {
    sheet.close();
    onChange(categoryId);
  }

  return (
    <>
      <Chip
        label={name}
        leading={<CategoryTile categoryId={value} size={22} />}
        accessibilityLabel={`${t('expenseForm.category')}: ${name}`}
        onPress={sheet.open}
      />
      <Sheet title={t('expenseForm.category')} isOpen={sheet.isOpen} onClose={sheet.close}>
        <CategoryGrid value={value} onChange={selectCategory} />
      </Sheet>
    </>
  );
}
