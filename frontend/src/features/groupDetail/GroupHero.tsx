import type { Person } from '@tallygrove/core/api/groupSchemas';
import { isActivePerson } from '@tallygrove/core/groups/groupRoles';
import { calculateTotals } from '@tallygrove/core/totals/calculateTotals';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InviteButton } from '../../components/InviteButton';
import { MoneyText } from '../../components/MoneyText';
import { PersonAvatar } from '../../components/PersonAvatar';
import { SyncBadge } from '../../components/SyncBadge';
import type { GroupView } from '../../store/appStore';
import { createThemedStyles } from '../../theme/ThemeContext';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';
import { GroupCover } from '../photos/GroupCover';

const MAX_AVATAR_COUNT = 4;
const MAX_NARROW_AVATAR_COUNT = 3;
/** A longer name needs a second line in the `title` style. */
const MAX_LARGE_NAME_LENGTH = 18;

const useStyles = createThemedStyles((colors) => ({
  card: { paddingHorizontal: 20, paddingVertical: SPACING.md },
  avatars: { flexDirection: 'row', alignItems: 'center' },
  avatarRing: {
    marginRight: -6,
    borderWidth: 2,
    borderColor: colors.hero,
    borderRadius: RADII.pill,
  },
  overflowCount: { marginLeft: 12 },
  totals: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 12,
  },
}));

function MemberAvatars({ members }: { members: Person[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const avatarCount = useIsNarrowScreen() ? MAX_NARROW_AVATAR_COUNT : MAX_AVATAR_COUNT;
  const overflowCount = members.length - avatarCount;
  return (
    <View
      accessible
      role="img"
      aria-label={t('groupList.memberCount', { count: members.length })}
      style={styles.avatars}
    >
      {members.slice(0, avatarCount).map((person) => (
        <View key={person.id} style={styles.avatarRing}>
          <PersonAvatar person={person} size={30} />
        </View>
      ))}
      {overflowCount > 0 && (
        <AppText variant="chip" color="onHero" style={styles.overflowCount}>
          +{overflowCount}
        </AppText>
      )}
    </View>
  );
}

/** The cover card: members, name and the total spent in each currency. */
export function GroupHero({ view }: { view: GroupView }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { group } = view;
  const hasLargeName = !useIsNarrowScreen() && group.name.length <= MAX_LARGE_NAME_LENGTH;
  const totals = useMemo(() => calculateTotals([view]), [view]);
  const shownTotals =
    totals.length > 0 ? totals : [{ currency: group.defaultCurrency, spentMinor: 0 }];

  return (
    <Card variant="hero" gap="xs" style={styles.card}>
      <GroupCover group={group} />
      <Row wraps justify="space-between">
        <MemberAvatars members={view.people.filter(isActivePerson)} />
        <InviteButton groupId={group.id} />
      </Row>
      <Row wraps>
        <AppText role="heading" variant={hasLargeName ? 'title' : 'heading'} color="onHero">
          {group.name}
        </AppText>
        <SyncBadge syncState={view.syncStates.get(group.id)} />
      </Row>
      <View accessible style={styles.totals}>
        <AppText variant="label" color="onHeroSecondary">
          {t('groupDetail.totalSpent')}
        </AppText>
        <View style={styles.totals}>
          {shownTotals.map(({ currency, spentMinor }) => (
            <MoneyText
              key={currency}
              variant={shownTotals.length > 1 ? 'rowTitle' : 'subheading'}
              color="onHero"
              currency={currency}
              amountMinor={spentMinor}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}
