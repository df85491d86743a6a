import { UNBOUNDED_DATE_RANGE } from '@tallygrove/core/dates/calendarDate';
import { isSpending } from '@tallygrove/core/expenses/expenseStatus';
import { calculateTotals } from '@tallygrove/core/totals/calculateTotals';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Sigma from 'lucide-react-native/icons/sigma';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateRangeChip } from '../../components/DateRangeChip';
import { getGroupTitle } from '../../components/personNames';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { ScreenProps } from '../../navigation/routes';
import type { GroupView } from '../../store/appStore';
import { useGroup } from '../../store/hooks';
import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { DeletedGroupScreen } from '../groupDetail/DeletedGroupScreen';
import { TotalsSummary } from './TotalsSummary';

function GroupTotals({ view }: { view: GroupView }): ReactNode {
  const { t } = useTranslation();
  const [dateRange, setDateRange] = useState(UNBOUNDED_DATE_RANGE);
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  const allTotals = useMemo(() => calculateTotals([view], dateRange), [view, dateRange]);
  const totals = allTotals.find(({ currency }) => currency === selectedCurrency) ?? allTotals[0];

  return (
    <Screen gap="md">
      <Row wraps style={{ rowGap: 0 }}>
        <DateRangeChip value={dateRange} onChange={setDateRange} />
        {allTotals.length > 1 &&
          allTotals.map(({ currency }) => (
            <Chip
              key={currency}
              role="radio"
              label={currency}
              isSelected={currency === totals?.currency}
              onPress={() => setSelectedCurrency(currency)}
            />
          ))}
      </Row>
      {totals ? (
        <TotalsSummary groupTitle={getGroupTitle(view)} totals={totals} />
      ) : (
        <EmptyState
          icon={CalendarRange}
          title={t('totals.emptyRangeTitle')}
          message={t('totals.emptyRangeMessage')}
          action={{
            label: t('totals.showAllTime'),
            onPress: () => setDateRange(UNBOUNDED_DATE_RANGE),
          }}
        />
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
