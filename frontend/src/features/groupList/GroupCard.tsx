import { useNavigation } from '@react-navigation/native';
import { isActivePerson } from '@tallygrove/core/groups/groupRoles';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceCard } from '../../components/BalanceCard';
import { BalanceSummary, LabelledAmounts } from '../../components/BalanceSummary';
import { GroupThumbnail } from '../../components/GroupThumbnail';
import { SyncBadge } from '../../components/SyncBadge';
import type { GroupView } from '../../store/appStore';
import { getMyBalances } from '../../store/selectors';

export const GroupCard = memo(function GroupCard({ view }: { view: GroupView }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { group, people, syncStates } = view;
  const balances = getMyBalances(view);
  const balanceSummary =
    balances.length > 0 ? (
      <BalanceSummary balances={balances} />
    ) : (
      <LabelledAmounts
        label={t('shared.balance.settled')}
        amounts={[{ currency: group.defaultCurrency, amountMinor: 0 }]}
      />
    );

  return (
    <BalanceCard
      leading={<GroupThumbnail group={group} />}
      title={group.name}
      subtitle={t('groupList.memberCount', { count: people.filter(isActivePerson).length })}
      badge={<SyncBadge syncState={syncStates.get(group.id)} />}
      balanceSummary={balanceSummary}
      onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
    />
  );
});
