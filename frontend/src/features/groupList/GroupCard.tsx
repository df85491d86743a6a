import { useNavigation } from '@react-navigation/native';
import { isActivePerson } from '@tallygrove/core/groups/groupRoles';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BalanceSummary, LabelledAmounts } from '../../components/BalanceSummary';
import { GroupThumbnail } from '../../components/GroupThumbnail';
import { SyncBadge } from '../../components/SyncBadge';
import type { GroupView } from '../../store/appStore';
import { getMyBalances } from '../../store/selectors';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column, Row, SplitRow } from '../../ui/layout';

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center', gap: 12 } });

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
    <Card
      onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
      style={styles.card}
    >
      <GroupThumbnail group={group} />
      <Column grows>
        <SplitRow trailing={balanceSummary}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {group.name}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {t('groupList.memberCount', { count: people.filter(isActivePerson).length })}
          </AppText>
          <Row>
            <SyncBadge syncState={syncStates.get(group.id)} />
          </Row>
        </SplitRow>
      </Column>
    </Card>
  );
});
