import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ExpenseListScreen } from '../../components/ExpenseListScreen';
import { SyncNotice } from '../../components/SyncNotice';
import type { GroupView } from '../../store/appStore';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/layout';
import { SwipeableExpenseRow } from '../expenseDetail/SwipeableExpenseRow';
import { EMPTY_FILTER, matchesFilter } from './expenseFilter';
import { ExpenseFilters } from './ExpenseFilters';
import { GroupHero } from './GroupHero';
import { GroupToolbar } from './GroupToolbar';
import { MemberBalances } from './MemberBalances';

const HEADER_GAP = 12;

const styles = StyleSheet.create({
  header: { gap: HEADER_GAP },
  aboveEmptyState: { paddingBottom: HEADER_GAP },
});

export function GroupExpenseList({ view }: { view: GroupView }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const groupId = view.group.id;
  const hasExpenses = view.expenses.some(({ deletedAt }) => !deletedAt);
  const entries = useMemo(
    () =>
      view.expenses
        .filter((expense) => !expense.deletedAt && matchesFilter(expense, filter))
        .map((expense) => ({ view, expense })),
    [view, filter],
  );

  const header = (
    <Column style={[styles.header, entries.length === 0 && styles.aboveEmptyState]}>
      <SyncNotice />
      <GroupHero view={view} />
      <Row wraps>
        <Button
          grows
          icon={Plus}
          label={t('groupDetail.addExpense')}
          onPress={() => navigation.navigate('ExpenseForm', { groupId })}
        />
        <Button
          grows
          variant="bordered"
          icon={ArrowLeftRight}
          label={t('groupDetail.settleUp')}
          onPress={() => navigation.navigate('SettleUp', { groupId })}
        />
      </Row>
      <GroupToolbar view={view} />
      <MemberBalances view={view} />
      {hasExpenses && <ExpenseFilters view={view} filter={filter} onChange={setFilter} />}
    </Column>
  );
  const emptyState = hasExpenses ? (
    <EmptyState
      icon={SearchX}
      title={t('groupDetail.filters.noMatchTitle')}
      message={t('groupDetail.filters.noMatchMessage')}
      action={{ label: t('groupDetail.filters.clear'), onPress: () => setFilter(EMPTY_FILTER) }}
    />
  ) : (
    <EmptyState
      icon={ReceiptText}
      title={t('groupDetail.emptyTitle')}
      message={t('groupDetail.emptyMessage')}
    />
  );

  return (
    <ExpenseListScreen
      entries={entries}
      header={header}
      scrolledTitle={view.group.name}
      emptyState={emptyState}
      rowComponent={SwipeableExpenseRow}
    />
  );
}
