import { listSpending, type SpendingFilter } from '@tallygrove/core/charts/listSpending';
import { parseSpendingFilter } from '@tallygrove/core/charts/parseSpendingFilter';
import { sumBy } from '@tallygrove/core/money/sumBy';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDateRangeLabel } from '../../components/DateRangeChip';
import { ExpenseListScreen } from '../../components/ExpenseListScreen';
import { FirstSyncState } from '../../components/FirstSyncState';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { ScreenProps } from '../../navigation/routes';
import type { GroupView } from '../../store/appStore';
import { SPACING } from '../../theme/tokens';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { StaleDataNotice } from '../totals/StaleDataNotice';
import { TotalCard } from '../totals/TotalCard';
import { useScopedGroups } from './useScopedGroups';
import { useScopeTitle } from './useScopeTitle';

interface SpendingListProps {
  groupId: string | undefined;
  views: GroupView[];
  filter: SpendingFilter;
  onBack: () => void;
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.sm } });

function SpendingList({ groupId, views, filter, onBack }: SpendingListProps): ReactNode {
  const { t } = useTranslation();
  const { currency, categoryId, dateRange, requiresMyShare } = filter;
  const scopeTitle = useScopeTitle(groupId);
  const dateRangeLabel = useDateRangeLabel(dateRange);
  const entries = useMemo(() => listSpending(views, filter), [views, filter]);
  const totalMinor = sumBy(entries, ({ expense, myShareMinor }) =>
    requiresMyShare ? myShareMinor : expense.amountMinor,
  );
  const titleParts = [
    categoryId && t(`shared.categories.${categoryId}`),
    t(requiresMyShare ? 'totals.myShare' : 'totals.totalSpent'),
  ];
  const countText = t('totals.expenseCount', { count: entries.length });

  return (
    <ExpenseListScreen
      entries={entries}
      showsGroup={!groupId}
      header={
        <Column gap="md" style={styles.header}>
          <StaleDataNotice />
          <TotalCard
            label={titleParts.filter(Boolean).join(' · ')}
            amountMinor={totalMinor}
            currency={currency}
            caption={[scopeTitle, dateRangeLabel, countText].join(' · ')}
          />
        </Column>
      }
      emptyState={
        <FirstSyncState>
          <EmptyState
            icon={CalendarRange}
            title={t('totals.emptyRangeTitle')}
            message={t('totals.footnote')}
            action={{ label: t('shared.back'), onPress: onBack }}
          />
        </FirstSyncState>
      }
    />
  );
}

/** The expenses that a figure of a chart or a budget sums. */
export function ChartExpensesScreen({
  navigation,
  route: { params },
}: ScreenProps<'ChartExpenses'>): ReactNode {
  const views = useScopedGroups(params.groupId);
  const filter = useMemo(() => parseSpendingFilter(params), [params]);
  if (!views || !filter) return <UnavailableScreen />;
  return (
    <SpendingList
      groupId={params.groupId}
      views={views}
      filter={filter}
      onBack={() => navigation.goBack()}
    />
  );
}
