import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Download from 'lucide-react-native/icons/download';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Column, Row } from '../../ui/layout';
import { useSheetState } from '../../ui/useSheetState';
import { ExportSheet } from '../csv/ExportSheet';
import type { FriendView } from './useFriend';

export function FriendActions({ friend }: { friend: FriendView }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exportSheet = useSheetState();
  const { friendId, person } = friend;
  // The private pair is first, when there is one.
  const [{ group, friendPersonId }] = friend.lines;

  return (
    <Column gap="sm">
      <Button
        icon={Plus}
        label={t('friends.addExpense')}
        onPress={() => navigation.navigate('ExpenseForm', { friendId })}
      />
      <Row wraps>
        <Button
          grows
          variant="bordered"
          icon={HandCoins}
          label={t('friends.addIou')}
          onPress={() => navigation.navigate('IouForm', { friendId })}
        />
        <Button
          grows
          variant="bordered"
          icon={ArrowLeftRight}
          label={t('friends.settleUp')}
          onPress={() => navigation.navigate('FriendSettleUp', { friendId })}
        />
      </Row>
      <Row wraps style={{ rowGap: 0 }}>
        {person.userId === null && (
          <Chip
            icon={UserRoundPlus}
            label={t('friends.invite')}
            onPress={() =>
              navigation.navigate('Invite', { groupId: group.id, personId: friendPersonId })
            }
          />
        )}
        <Chip icon={Download} label={t('friends.export')} onPress={exportSheet.open} />
        {group.isPrivatePair && (
          <Chip
            icon={Settings}
            label={t('friends.settings')}
            onPress={() => navigation.navigate('GroupSettings', { groupId: group.id })}
          />
        )}
      </Row>
      <ExportSheet
        scope={{ type: 'friend', friendId }}
        isOpen={exportSheet.isOpen}
        onClose={exportSheet.close}
      />
    </Column>
  );
}
