import { type CategorySlice, listCategorySlices } from '@tallygrove/core/charts/listCategorySlices';
import type { CategoryId } from '@tallygrove/core/expenses/expenseEnums';
import type { CurrencyTotals } from '@tallygrove/core/totals/calculateTotals';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CategoryTile } from '../../components/CategoryTile';
import { MoneyText } from '../../components/MoneyText';
import { useFormatters } from '../../i18n/useFormatters';
import { CATEGORY_COLORS, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Section } from '../../ui/Section';
import { Touchable } from '../../ui/Touchable';
import { CategoryDonut } from './CategoryDonut';

interface LegendRowProps {
  slice: CategorySlice;
  currency: string;
  onPress: () => void;
}

interface CategorySectionProps {
  totals: CurrencyTotals;
  /** `categoryId` is undefined for the total. */
  onOpenExpenses: (categoryId?: CategoryId) => void;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: SPACING.sm },
  figures: { rowGap: 0 },
});

function LegendRow({ slice, currency, onPress }: LegendRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();
  const { categoryId, spentMinor, myShareMinor, fraction } = slice;
  const name = t(`shared.categories.${categoryId}`);
  const percentText = fraction > 0 ? formatPercent(fraction) : undefined;
  const shareText = t('totals.categoryShare', { amount: formatMoney(myShareMinor, currency) });
  const label = [name, formatMoney(spentMinor, currency), percentText, shareText]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      <CategoryTile categoryId={categoryId} />
      <Column grows gap="xs">
        <Row wraps justify="space-between" style={styles.figures}>
          <AppText variant="strong">{name}</AppText>
          <MoneyText amountMinor={spentMinor} currency={currency} />
        </Row>
        <View aria-hidden>
          <ProgressBar label={name} fraction={fraction} fillColor={CATEGORY_COLORS[categoryId]} />
        </View>
        <Row justify="space-between">
          <AppText variant="caption" color="secondaryText">
            {shareText}
          </AppText>
          <Column>
            <AppText variant="caption" color="secondaryText">
              {percentText}
            </AppText>
          </Column>
        </Row>
      </Column>
      <Icon icon={ChevronRight} color="secondaryText" />
    </Touchable>
  );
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
            <LegendRow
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
