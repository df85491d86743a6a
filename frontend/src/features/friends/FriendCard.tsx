import { useNavigation } from '@react-navigation/native';
import type { Friend } from '@tallygrove/core/friends/listFriends';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceCard } from '../../components/BalanceCard';
import { BalanceSummary } from '../../components/BalanceSummary';
import { PersonAvatar } from '../../components/PersonAvatar';
import { getSharedGroupTitle } from './SharedGroupRow';

export const FriendCard = memo(function FriendCard({ friend }: { friend: Friend }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { friendId, person, balances, lines } = friend;
  const groupLines = lines.filter(({ group }) => !group.isPrivatePair);
  const namedLine = groupLines.length > 1 ? undefined : (groupLines[0] ?? lines[0]);

  return (
    <BalanceCard
      leading={<PersonAvatar person={person} size={48} />}
      title={person.name}
      subtitle={
        namedLine
          ? getSharedGroupTitle(namedLine.group)
          : t('friends.groupCount', { count: groupLines.length })
      }
      balanceSummary={
        <BalanceSummary balances={balances} owedLabel={t('shared.balance.owesYou')} />
      }
      onPress={() => navigation.navigate('FriendDetail', { friendId })}
    />
  );
});
