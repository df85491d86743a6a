import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Download from 'lucide-react-native/icons/download';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { useSheetState } from '../../ui/useSheetState';
import { ExportSheet } from '../csv/ExportSheet';
import type { FriendView } from './useFriend';

interface FriendActionsProps extends Pick<ScreenProps<'FriendDetail'>, 'navigation'> {
  friend: FriendView;
}

/** The buttons below the balance card, and Export and Settings in the navigation header. */
export function FriendActions({ friend, navigation }: FriendActionsProps): ReactNode {
  const { t } = useTranslation();
  const { isOpen: isExportOpen, open: openExport, close: closeExport } = useSheetState();
  const { friendId } = friend;
  // The private pair is first, when there is one.
  const { id: groupId, isPrivatePair } = friend.lines[0].group;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <Row gap="xs">
          <IconButton icon={Download} label={t('friends.export')} onPress={openExport} />
          {isPrivatePair && (
            <IconButton
              icon={Settings}
              label={t('friends.settings')}
              onPress={() => navigation.navigate('GroupSettings', { groupId })}
            />
          )}
        </Row>
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, groupId, isPrivatePair, openExport, t]);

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
      <ExportSheet
        scope={{ type: 'friend', friendId }}
        isOpen={isExportOpen}
        onClose={closeExport}
      />
    </Column>
  );
}
