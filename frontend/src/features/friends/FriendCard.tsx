import { useNavigation } from '@react-navigation/native';
import type { Friend } from '@tallygrove/core/friends/listFriends';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BalanceSummary } from '../../components/BalanceSummary';
import { PersonAvatar } from '../../components/PersonAvatar';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column, SplitRow } from '../../ui/layout';
import { getSharedGroupTitle } from './SharedGroupRow';

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center', gap: 12 } });

export const FriendCard = memo(function FriendCard({ friend }: { friend: Friend }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { friendId, person, balances, lines } = friend;
  const groupLines = lines.filter(({ group }) => !group.isPrivatePair);
  const namedLine = groupLines.length > 1 ? undefined : (groupLines[0] ?? lines[0]);

  return (
    <Card onPress={() => navigation.navigate('FriendDetail', { friendId })} style={styles.card}>
      <PersonAvatar person={person} size={48} />
      <Column grows>
        <SplitRow
          trailing={<BalanceSummary balances={balances} owedLabel={t('shared.balance.owesYou')} />}
        >
          <AppText variant="rowTitle" numberOfLines={2}>
            {person.name}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={2}>
            {namedLine
              ? getSharedGroupTitle(namedLine.group)
              : t('friends.groupCount', { count: groupLines.length })}
          </AppText>
        </SplitRow>
      </Column>
    </Card>
  );
});
