import { sumBy } from '@tallygrove/core/money/sumBy';
import type { CurrencyTotals } from '@tallygrove/core/totals/calculateTotals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CategoryTile } from '../../components/CategoryTile';
import { MoneyText } from '../../components/MoneyText';
import { StatisticTile } from '../../components/StatisticTile';
import { useFormatters } from '../../i18n/useFormatters';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { LargeMoneyText } from '../expenseDetail/LargeMoneyText';

const styles = StyleSheet.create({
  category: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});

function CategoryRows({ totals: { categories, currency } }: { totals: CurrencyTotals }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  // A category whose refunds exceed its expenses has an empty bar and must not lengthen the others.
  const positiveTotalMinor = sumBy(categories, ({ spentMinor }) => Math.max(0, spentMinor));

  return (
    <RowGroup>
      {categories.map(({ categoryId, spentMinor, myShareMinor }) => (
        <Column key={categoryId} style={styles.category}>
          <Column accessible role="group">
            <ListRow
              leading={<CategoryTile categoryId={categoryId} />}
              title={t(`shared.categories.${categoryId}`)}
              subtitle={t('totals.categoryShare', { amount: formatMoney(myShareMinor, currency) })}
              trailing={<MoneyText amountMinor={spentMinor} currency={currency} />}
            />
          </Column>
          <ProgressBar
            label={t(`shared.categories.${categoryId}`)}
            fraction={spentMinor > 0 ? spentMinor / positiveTotalMinor : 0}
          />
        </Column>
      ))}
    </RowGroup>
  );
}

export function TotalsSummary({
  groupTitle,
  totals,
}: {
  groupTitle: string;
  totals: CurrencyTotals;
}): ReactNode {
  const { t } = useTranslation();
  const { currency } = totals;
  return (
    <>
      <Column gap="sm">
        <Card variant="hero">
          <Column accessible role="group" gap="xs">
            <AppText variant="label" color="onHeroSecondary">
              {t('totals.totalSpent')}
            </AppText>
            <LargeMoneyText color="onHero" amountMinor={totals.spentMinor} currency={currency} />
            <AppText variant="caption" color="onHeroSecondary">
              {[groupTitle, t('totals.expenseCount', { count: totals.expenseCount })].join(' · ')}
            </AppText>
          </Column>
        </Card>
        <Row wraps align="stretch">
          <StatisticTile
            label={t('totals.myShare')}
            amountMinor={totals.myShareMinor}
            currency={currency}
          />
          <StatisticTile
            label={t('totals.myPaid')}
            amountMinor={totals.myPaidMinor}
            currency={currency}
          />
        </Row>
      </Column>
      <Section title={t('totals.byCategory')}>
        <CategoryRows totals={totals} />
        <AppText variant="caption" color="secondaryText">
          {t('totals.footnote')}
        </AppText>
      </Section>
    </>
  );
}
