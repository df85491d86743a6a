import { listCategorySlices } from '@tallygrove/core/charts/listCategorySlices';
import type { DateRange } from '@tallygrove/core/dates/calendarDate';
import type { CurrencyTotals } from '@tallygrove/core/totals/calculateTotals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getGroupTitle } from '../../components/personNames';
import { StatisticTile } from '../../components/StatisticTile';
import type { GroupView } from '../../store/appStore';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { CategoryRow } from './CategoryRow';
import { PersonTotalsSection } from './PersonTotalsSection';
import { TotalCard } from './TotalCard';

const styles = StyleSheet.create({ categories: { paddingVertical: SPACING.sm } });

interface TotalsSummaryProps {
  view: GroupView;
  totals: CurrencyTotals;
  dateRange: DateRange;
}

export function TotalsSummary({ view, totals, dateRange }: TotalsSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = totals;
  const countText = t('totals.expenseCount', { count: totals.expenseCount });
  return (
    <>
      <Column gap="sm">
        <TotalCard
          label={t('totals.totalSpent')}
          amountMinor={totals.spentMinor}
          currency={currency}
          caption={`${getGroupTitle(view)} · ${countText}`}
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
      </Section>
      <PersonTotalsSection view={view} currency={currency} dateRange={dateRange} />
      <AppText variant="caption" color="secondaryText">
        {t('totals.footnote')}
      </AppText>
    </>
  );
}
