import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FirstSyncState } from '../../components/FirstSyncState';
import { SyncNotice } from '../../components/SyncNotice';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import { useAppState } from '../../store/hooks';
import { selectFriends } from '../../store/selectors';
import { SPACING } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FloatingButton } from '../../ui/FloatingButton';
import { Column } from '../../ui/layout';
import { ListGap, ListScreen } from '../../ui/ListScreen';
import { PageTitle } from '../../ui/PageTitle';
import { InvitationList } from '../invitations/InvitationList';
import { FriendCard } from './FriendCard';

export function FriendsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshControl = useSyncRefreshControl();
  const friends = useAppState(selectFriends);
  const unsettledFriends = friends.filter(({ balances }) => balances.length > 0);
  const settledFriends = friends.filter(({ balances }) => balances.length === 0);

  const header = (
    <Column gap="md" style={{ paddingBottom: SPACING.md }}>
      <PageTitle title={t('navigation.Friends')} />
      <SyncNotice />
      <InvitationList />
      <Button
        variant={friends.length > 0 ? 'bordered' : 'primary'}
        icon={UserRoundPlus}
        label={t('friends.addFriend')}
        onPress={() => navigation.navigate('AddFriend')}
      />
    </Column>
  );

  return (
    <ListScreen
      frame="tab"
      data={[...unsettledFriends, ...settledFriends]}
      keyExtractor={({ friendId }) => friendId}
      renderItem={({ item }) => <FriendCard friend={item} />}
      ItemSeparatorComponent={ListGap}
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <FirstSyncState>
          <EmptyState
            icon={UsersRound}
            title={t('friends.emptyTitle')}
            message={t('friends.emptyMessage')}
          />
        </FirstSyncState>
      }
      floatingButton={
        <FloatingButton
          icon={HandCoins}
          label={t('friends.addIou')}
          onPress={() => navigation.navigate('IouForm')}
        />
      }
    />
  );
}
