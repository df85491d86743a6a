import type { Friend } from '@tallygrove/core/friends/listFriends';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonAvatar } from '../../components/PersonAvatar';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { BalanceColumn } from '../groupList/OverallBalanceCard';

export function FriendBalanceCard({ friend: { person, balances } }: { friend: Friend }): ReactNode {
  const { t } = useTranslation();
  const isLarge = balances.length === 1;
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
      {balances.length === 0 ? (
        <AppText variant="subheading" color="onHeroSecondary">
          {t('friends.settled')}
        </AppText>
      ) : (
        <Row wraps gap="md" align="flex-start">
          <BalanceColumn
            label={t('friends.owesYou')}
            amounts={balances.filter(({ amountMinor }) => amountMinor > 0)}
            isLarge={isLarge}
          />
          <BalanceColumn
            label={t('friends.youOwe')}
            amounts={balances.filter(({ amountMinor }) => amountMinor < 0)}
            isLarge={isLarge}
          />
        </Row>
      )}
    </Card>
  );
}
