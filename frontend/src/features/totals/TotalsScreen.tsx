import { UNBOUNDED_DATE_RANGE } from '@tallygrove/core/dates/calendarDate';
import { isSpending } from '@tallygrove/core/expenses/expenseStatus';
import { calculateTotals } from '@tallygrove/core/totals/calculateTotals';
import Sigma from 'lucide-react-native/icons/sigma';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyRangeState } from '../../components/EmptyRangeState';
import { getGroupTitle } from '../../components/personNames';
import { TotalsFilterChips } from '../../components/TotalsFilterChips';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { ScreenProps } from '../../navigation/routes';
import type { GroupView } from '../../store/appStore';
import { useGroup } from '../../store/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { DeletedGroupScreen } from '../groupDetail/DeletedGroupScreen';
import { TotalsSummary } from './TotalsSummary';

function GroupTotals({ view }: { view: GroupView }): ReactNode {
  const [dateRange, setDateRange] = useState(UNBOUNDED_DATE_RANGE);
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  const allTotals = useMemo(() => calculateTotals([view], dateRange), [view, dateRange]);
  const totals = allTotals.find(({ currency }) => currency === selectedCurrency) ?? allTotals[0];

  return (
    <Screen gap="md">
      <TotalsFilterChips
        dateRange={dateRange}
        onChangeDateRange={setDateRange}
        currencies={allTotals.map(({ currency }) => currency)}
        currency={totals?.currency}
        onChangeCurrency={setSelectedCurrency}
      />
      {totals ? (
        <TotalsSummary groupTitle={getGroupTitle(view)} totals={totals} />
      ) : (
        <EmptyRangeState onShowAllTime={() => setDateRange(UNBOUNDED_DATE_RANGE)} />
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
