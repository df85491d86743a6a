import { UNBOUNDED_DATE_RANGE } from '@tallygrove/core/dates/calendarDate';
import { isSpending } from '@tallygrove/core/expenses/expenseStatus';
import Sigma from 'lucide-react-native/icons/sigma';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletedGroupScreen } from '../../components/DeletedGroupScreen';
import { EmptyRangeState } from '../../components/EmptyRangeState';
import { TotalsFilterChips } from '../../components/TotalsFilterChips';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useFilteredTotals } from '../../components/useFilteredTotals';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import type { ScreenProps } from '../../navigation/routes';
import type { GroupView } from '../../store/appStore';
import { useGroup } from '../../store/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { StaleDataNotice } from './StaleDataNotice';
import { TotalsSummary } from './TotalsSummary';

function GroupTotals({ view }: { view: GroupView }): ReactNode {
  const refreshControl = useSyncRefreshControl();
  const views = useMemo(() => [view], [view]);
  const { totals, filters } = useFilteredTotals(views);

  return (
    <Screen gap="md" refreshControl={refreshControl}>
      <StaleDataNotice />
      <TotalsFilterChips {...filters} />
      {totals ? (
        <TotalsSummary view={view} totals={totals} dateRange={filters.dateRange} />
      ) : (
        <EmptyRangeState onShowAllTime={() => filters.onChangeDateRange(UNBOUNDED_DATE_RANGE)} />
      )}
    </Screen>
  );
}

export function TotalsScreen({ navigation, route }: ScreenProps<'Totals'>): ReactNode {
  const { t } = useTranslation();
  const { groupId } = route.params;
  const view = useGroup(groupId);
  if (!view) return <UnavailableScreen />;
  if (view.group.deletedAt) return <DeletedGroupScreen view={view} />;
  if (view.expenses.some(isSpending)) return <GroupTotals view={view} />;

  const openExpenseForm = (): void => navigation.navigate('ExpenseForm', { groupId });
  return (
    <Screen>
      <EmptyState
        icon={Sigma}
        title={t('totals.emptyTitle')}
        message={t('totals.emptyMessage')}
        action={{ label: t('groupDetail.addExpense'), onPress: openExpenseForm }}
      />
    </Screen>
  );
}
