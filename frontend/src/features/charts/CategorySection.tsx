import { listCategorySlices } from '@tallygrove/core/charts/listCategorySlices';
import type { CategoryId } from '@tallygrove/core/expenses/expenseEnums';
import type { CurrencyTotals } from '@tallygrove/core/totals/calculateTotals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { CategoryRow } from '../totals/CategoryRow';
import { CategoryDonut } from './CategoryDonut';

interface CategorySectionProps {
  totals: CurrencyTotals;
  /** `categoryId` is undefined for the total. */
  onOpenExpenses: (categoryId?: CategoryId) => void;
}

export function CategorySection({ totals, onOpenExpenses }: CategorySectionProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = totals;
  const slices = listCategorySlices(totals.categories);
  return (
    <Section title={t('totals.byCategory')}>
      <Card gap="md">
        <CategoryDonut
          slices={slices}
          total={{ amountMinor: totals.spentMinor, currency }}
          onPressTotal={() => onOpenExpenses()}
          onPressCategory={onOpenExpenses}
        />
        <Column>
          {slices.map((slice) => (
            <CategoryRow
              key={slice.categoryId}
              slice={slice}
              currency={currency}
              onPress={() => onOpenExpenses(slice.categoryId)}
            />
          ))}
        </Column>
        {slices.some(({ spentMinor }) => spentMinor < 0) && (
          <AppText variant="caption" color="secondaryText">
            {t('charts.refundNote')}
          </AppText>
        )}
      </Card>
    </Section>
  );
}
