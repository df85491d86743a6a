import { useNavigation } from '@react-navigation/native';
import {
  calculateMonthlyAverage,
  calculateMonthlyTotals,
} from '@tallygrove/core/charts/monthlyTotals';
import { type DateRange, UNBOUNDED_DATE_RANGE } from '@tallygrove/core/dates/calendarDate';
import { isSpending } from '@tallygrove/core/expenses/expenseStatus';
import type { CurrencyTotals } from '@tallygrove/core/totals/calculateTotals';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyRangeState } from '../../components/EmptyRangeState';
import { FirstSyncState } from '../../components/FirstSyncState';
import { StatisticTile } from '../../components/StatisticTile';
import { TotalsFilterChips } from '../../components/TotalsFilterChips';
import type { FilteredTotals } from '../../components/useFilteredTotals';
import type { GroupView } from '../../store/appStore';
import { AppText } from '../../ui/AppText';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/layout';
import { CategorySection } from './CategorySection';
import { MonthlySection } from './MonthlySection';
import { useOpenExpenses } from './useOpenExpenses';
import { useScopeTitle } from './useScopeTitle';

const MIN_MONTH_COUNT = 3;

interface Scope {
  groupId: string | undefined;
  views: GroupView[];
}

function SpendingCharts({
  groupId,
  views,
  totals,
  dateRange,
}: Scope & { totals: CurrencyTotals; dateRange: DateRange }): ReactNode {
  const { t } = useTranslation();
  const openExpenses = useOpenExpenses(groupId);
  const { currency } = totals;
  const months = useMemo(
    () => calculateMonthlyTotals(views, { currency, dateRange }, MIN_MONTH_COUNT),
    [views, currency, dateRange],
  );

  return (
    <>
      <Row wraps align="stretch">
        <StatisticTile
          label={t('totals.myShare')}
          amountMinor={totals.myShareMinor}
          currency={currency}
        />
        <StatisticTile
          label={t('charts.monthlyAverage')}
          amountMinor={calculateMonthlyAverage(months)}
          currency={currency}
        />
      </Row>
      <CategorySection
        totals={totals}
        onOpenExpenses={(categoryId) => openExpenses({ currency, dateRange, categoryId })}
      />
      {/* The key resets the page and the selected month when a filter changes. */}
      <MonthlySection
        key={[currency, dateRange.from, dateRange.to].join()}
        months={months}
        currency={currency}
        onOpenExpenses={(month) => openExpenses({ currency, dateRange: month.dateRange })}
      />
      <AppText variant="caption" color="secondaryText">
        {t('totals.footnote')}
      </AppText>
    </>
  );
}

export function SpendingPanel({
  groupId,
  views,
  totals,
  filters,
}: Scope & FilteredTotals): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = useScopeTitle(groupId);

  if (!views.some(({ expenses }) => expenses.some(isSpending))) {
    const openExpenseForm = (): void => navigation.navigate('ExpenseForm', { groupId });
    return (
      <FirstSyncState>
        <EmptyState
          icon={ChartPie}
          title={t('totals.emptyTitle')}
          message={t('charts.emptyMessage')}
          action={{ label: t('groupDetail.addExpense'), onPress: openExpenseForm }}
        />
      </FirstSyncState>
    );
  }

  return (
    <>
      <Column gap="xs">
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
        <TotalsFilterChips {...filters} />
      </Column>
      {totals ? (
        <SpendingCharts
          groupId={groupId}
          views={views}
          totals={totals}
          dateRange={filters.dateRange}
        />
      ) : (
        <EmptyRangeState onShowAllTime={() => filters.onChangeDateRange(UNBOUNDED_DATE_RANGE)} />
      )}
    </>
  );
}
