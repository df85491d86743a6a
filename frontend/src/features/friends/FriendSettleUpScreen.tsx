import { listSettlementBalances } from '@tallygrove/core/friends/buildFriendSettlement';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SettlementForm } from './SettlementForm';
import { useFriend } from './useFriend';

export function FriendSettleUpScreen({
  route,
  navigation,
}: ScreenProps<'FriendSettleUp'>): ReactNode {
  const { t } = useTranslation();
  const friend = useFriend(route.params.friendId);
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  if (!friend) return <UnavailableScreen />;

  const balances = listSettlementBalances(friend);
  const balance = balances.find(({ currency }) => currency === selectedCurrency) ?? balances[0];
  if (!balance) {
    const [{ group, friendPersonId }] = friend.lines;
    const openPaymentForm = (): void =>
      navigation.replace('PaymentForm', { groupId: group.id, toPersonId: friendPersonId });
    return (
      <Screen>
        <EmptyState
          icon={CircleCheck}
          title={t('friends.settled')}
          message={t('friends.settlement.settledMessage', { name: friend.person.name })}
          action={{
            label: t('settleUp.recordAnyway'),
            variant: 'bordered',
            onPress: openPaymentForm,
          }}
        />
      </Screen>
    );
  }
  return (
    <SettlementForm
      friend={friend}
      balance={balance}
      currencies={balances.map(({ currency }) => currency)}
      onChangeCurrency={setSelectedCurrency}
      navigation={navigation}
    />
  );
}
