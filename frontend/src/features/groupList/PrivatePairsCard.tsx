import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceCard } from '../../components/BalanceCard';
import { BalanceSummary } from '../../components/BalanceSummary';
import type { GroupView } from '../../store/appStore';
import { IconCircle } from '../../ui/IconCircle';
import { ListGap } from '../../ui/ListScreen';
import { sumMyBalances } from './sumMyBalances';

/** The private pairs' part of the overall balance, so that the list adds up to it. */
export function PrivatePairsCard({ views }: { views: GroupView[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const balances = sumMyBalances(views.filter(({ group }) => group.isPrivatePair));
  if (balances.length === 0) return null;

  return (
    <>
      <ListGap />
      <BalanceCard
        leading={<IconCircle icon={Handshake} size={52} />}
        title={t('groupList.privateTitle')}
        subtitle={t('groupList.privateHint')}
        balanceSummary={<BalanceSummary balances={balances} />}
        onPress={() => navigation.navigate('Tabs', { screen: 'Friends' })}
      />
    </>
  );
}
