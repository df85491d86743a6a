import { listSharedExpenses } from '@tallygrove/core/friends/listSharedExpenses';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpenseListScreen } from '../../components/ExpenseListScreen';
import { SyncNotice } from '../../components/SyncNotice';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { ScreenProps } from '../../navigation/routes';
import type { GroupExpense } from '../../store/selectors';
import { SPACING } from '../../theme/tokens';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { SwipeableExpenseRow } from '../expenseDetail/SwipeableExpenseRow';
import { PendingPaymentNotices } from '../settleUp/PendingPaymentNotices';
import { FriendActions } from './FriendActions';
import { FriendBalanceCard } from './FriendBalanceCard';
import { SharedGroupBalances } from './SharedGroupBalances';
import { type SharedGroup, useFriend } from './useFriend';

function listEntries(line: SharedGroup): GroupExpense[] {
  const { view } = line;
  return listSharedExpenses(line, view.expenses).map((expense) => ({ view, expense }));
}

export function FriendDetailScreen({ route, navigation }: ScreenProps<'FriendDetail'>): ReactNode {
  const { t } = useTranslation();
  const friend = useFriend(route.params.friendId);
  const entries = useMemo(() => friend?.lines.flatMap(listEntries) ?? [], [friend]);
  if (!friend) return <UnavailableScreen />;

  const friendPersonIds = new Map(
    friend.lines.map(({ group, friendPersonId }) => [group.id, friendPersonId]),
  );
  const header = (
    <Column gap="md" style={{ paddingBottom: SPACING.md }}>
      <SyncNotice />
      <FriendBalanceCard friend={friend} />
      {friend.lines.map(({ view, group, friendPersonId }) => (
        <PendingPaymentNotices key={group.id} view={view} toPersonId={friendPersonId} />
      ))}
      <FriendActions friend={friend} navigation={navigation} />
      <SharedGroupBalances friend={friend} />
    </Column>
  );

  return (
    <ExpenseListScreen
      entries={entries}
      header={header}
      scrolledTitle={friend.person.name}
      showsGroup={friend.lines.length > 1}
      friendPersonIds={friendPersonIds}
      rowComponent={SwipeableExpenseRow}
      emptyState={
        <EmptyState
          icon={ReceiptText}
          title={t('friends.noExpensesTitle')}
          message={t('friends.noExpensesMessage', { name: friend.person.name })}
        />
      }
    />
  );
}
