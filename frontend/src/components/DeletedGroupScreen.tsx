import { useNavigation } from '@react-navigation/native';
import { hasCreatorRights } from '@tallygrove/core/groups/groupRoles';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GroupView } from '../store/appStore';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { getGroupTitle, getPersonName } from './personNames';

/** Shown in place of a screen that belongs to a deleted group. */
export function DeletedGroupScreen({ view }: { view: GroupView }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const message = hasCreatorRights(view.group, view.me.id)
    ? t('groupDetail.deleted.messageForCreator')
    : t('groupDetail.deleted.messageForMember', {
        name: getPersonName(view, view.group.creatorId),
      });
  const openDeletedItems = (): void => navigation.navigate('DeletedItems');

  return (
    <Screen>
      <EmptyState
        icon={Trash}
        title={t('groupDetail.deleted.title', { name: getGroupTitle(view) })}
        message={message}
        action={{ label: t('groupDetail.deleted.action'), onPress: openDeletedItems }}
      />
    </Screen>
  );
}
