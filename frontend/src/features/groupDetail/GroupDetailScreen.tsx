import { getFriendId } from '@tallygrove/core/groups/groupRoles';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletedGroupScreen } from '../../components/DeletedGroupScreen';
import { findPairFriend } from '../../components/personNames';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { ScreenProps } from '../../navigation/routes';
import { useGroup } from '../../store/hooks';
import { IconButton } from '../../ui/IconButton';
import { GroupExpenseList } from './GroupExpenseList';

export function GroupDetailScreen({ navigation, route }: ScreenProps<'GroupDetail'>): ReactNode {
  const { t } = useTranslation();
  const { groupId } = route.params;
  const view = useGroup(groupId);
  const isActive = view !== undefined && !view.group.deletedAt;
  const friend = isActive ? findPairFriend(view) : undefined;
  const friendId = friend && getFriendId(friend);

  useEffect(() => {
    if (friendId) navigation.replace('FriendDetail', { friendId });
  }, [navigation, friendId]);

  useLayoutEffect(() => {
    navigation.setOptions({
      // For `false`, the native header would still add an empty button.
      headerRight: () =>
        isActive ? (
          <IconButton
            icon={Settings}
            label={t('navigation.GroupSettings')}
            onPress={() => navigation.navigate('GroupSettings', { groupId })}
          />
        ) : null,
    });
  }, [navigation, groupId, isActive, t]);

  if (!view) return <UnavailableScreen />;
  if (!isActive) return <DeletedGroupScreen view={view} />;
  return friendId ? null : <GroupExpenseList key={groupId} view={view} />;
}
