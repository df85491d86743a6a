import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HeroBalances } from '../../components/HeroBalances';
import { InviteButton } from '../../components/InviteButton';
import { PersonAvatar } from '../../components/PersonAvatar';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import type { FriendView } from './useFriend';

const styles = StyleSheet.create({ balances: { flexGrow: 1, maxWidth: '100%' } });

export function FriendBalanceCard({ friend }: { friend: FriendView }): ReactNode {
  const { t } = useTranslation();
  const { person, balances } = friend;
  const [{ group, friendPersonId }] = friend.lines;
  return (
    <Card variant="hero" gap="md">
      <Row gap="md">
        <PersonAvatar person={person} size={52} />
        <Column grows>
          <AppText role="heading" variant="heading" color="onHero">
            {person.name}
          </AppText>
          {person.userId === null && (
            <AppText variant="caption" color="onHeroSecondary">
              {t('friends.notJoined')}
            </AppText>
          )}
        </Column>
      </Row>
      <Row wraps gap="md">
        <Column style={styles.balances}>
          {balances.length === 0 ? (
            <AppText variant="subheading" color="onHeroSecondary">
              {t('friends.settled')}
            </AppText>
          ) : (
            <HeroBalances
              balances={balances}
              owedLabel={t('friends.owesYou')}
              owingLabel={t('friends.youOwe')}
            />
          )}
        </Column>
        {person.userId === null && <InviteButton groupId={group.id} personId={friendPersonId} />}
      </Row>
    </Card>
  );
}
