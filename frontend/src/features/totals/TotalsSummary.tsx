import { listCategorySlices } from '@tallygrove/core/charts/listCategorySlices';
import type { CurrencyTotals } from '@tallygrove/core/totals/calculateTotals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StatisticTile } from '../../components/StatisticTile';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { CategoryRow } from './CategoryRow';
import { TotalCard } from './TotalCard';

const styles = StyleSheet.create({ categories: { paddingVertical: SPACING.sm } });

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
        <TotalCard
          label={t('totals.totalSpent')}
          amountMinor={totals.spentMinor}
          currency={currency}
          caption={[groupTitle, t('totals.expenseCount', { count: totals.expenseCount })].join(
            ' · ',
          )}
        />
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
        <Card gap="xs" style={styles.categories}>
          {listCategorySlices(totals.categories).map((slice) => (
            <CategoryRow key={slice.categoryId} slice={slice} currency={currency} />
          ))}
        </Card>
        <AppText variant="caption" color="secondaryText">
          {t('totals.footnote')}
        </AppText>
      </Section>
    </>
  );
}
