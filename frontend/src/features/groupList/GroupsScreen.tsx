import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Trees from 'lucide-react-native/icons/trees';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FirstSyncState } from '../../components/FirstSyncState';
import { SyncNotice } from '../../components/SyncNotice';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import { useAppState } from '../../store/hooks';
import { selectActiveGroups } from '../../store/selectors';
import { SPACING } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FloatingButton } from '../../ui/FloatingButton';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { ListGap, ListScreen } from '../../ui/ListScreen';
import { PageTitle } from '../../ui/PageTitle';
import { NotificationPrompt } from '../notifications/NotificationPrompt';
import { GroupCard } from './GroupCard';
import { OverallBalanceCard } from './OverallBalanceCard';
import { PrivatePairsCard } from './PrivatePairsCard';

export function GroupsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshControl = useSyncRefreshControl();
  const views = useAppState(selectActiveGroups);
  const groupViews = views.filter(({ group }) => !group.isPrivatePair);

  const header = (
    <Column gap="md" style={{ paddingBottom: SPACING.md }}>
      <PageTitle title={t('navigation.Groups')}>
        <IconButton
          icon={Search}
          label={t('groupList.search')}
          isFilled
          onPress={() => navigation.navigate('Search')}
        />
      </PageTitle>
      <SyncNotice />
      {views.length > 0 && <OverallBalanceCard views={views} />}
      <Row wraps>
        <Button
          grows
          variant={groupViews.length > 0 ? 'bordered' : 'primary'}
          icon={UsersRound}
          label={t('groupList.newGroup')}
          onPress={() => navigation.navigate('GroupCreate')}
        />
        <Button
          grows
          variant="bordered"
          icon={KeyRound}
          label={t('groupList.join')}
          onPress={() => navigation.navigate('Join')}
        />
      </Row>
      <NotificationPrompt />
    </Column>
  );

  return (
    <ListScreen
      frame="tab"
      data={groupViews}
      keyExtractor={({ group }) => group.id}
      renderItem={({ item }) => <GroupCard view={item} />}
      ItemSeparatorComponent={ListGap}
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      ListFooterComponent={<PrivatePairsCard views={views} />}
      ListEmptyComponent={
        <FirstSyncState>
          <EmptyState
            icon={Trees}
            title={t('groupList.emptyTitle')}
            message={t('groupList.emptyMessage')}
          />
        </FirstSyncState>
      }
      floatingButton={
        <FloatingButton
          icon={Plus}
          label={t('groupList.addExpense')}
          onPress={() => navigation.navigate('ExpenseForm')}
        />
      }
    />
  );
}
