import { useNavigation } from '@react-navigation/native';
import type { Person } from '@tallygrove/core/api/groupSchemas';
import { isActivePerson } from '@tallygrove/core/groups/groupRoles';
import { calculateTotals } from '@tallygrove/core/totals/calculateTotals';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoneyText } from '../../components/MoneyText';
import { PersonAvatar } from '../../components/PersonAvatar';
import { SyncBadge } from '../../components/SyncBadge';
import type { GroupView } from '../../store/appStore';
import { createThemedStyles } from '../../theme/ThemeContext';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Touchable } from '../../ui/Touchable';
import { GroupCover } from '../photos/GroupCover';

const MAX_AVATAR_COUNT = 4;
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
  invite: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.heroFill,
  },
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
  const overflowCount = members.length - MAX_AVATAR_COUNT;
  return (
    <View
      accessible
      role="img"
      aria-label={t('groupList.memberCount', { count: members.length })}
      style={styles.avatars}
    >
      {members.slice(0, MAX_AVATAR_COUNT).map((person) => (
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
  const navigation = useNavigation();
  const styles = useStyles();
  const { group } = view;
  const totals = useMemo(() => calculateTotals([view]), [view]);
  const shownTotals =
    totals.length > 0 ? totals : [{ currency: group.defaultCurrency, spentMinor: 0 }];

  return (
    <Card variant="hero" gap="xs" style={styles.card}>
      <GroupCover group={group} />
      <Row wraps justify="space-between">
        <MemberAvatars members={view.people.filter(isActivePerson)} />
        <Touchable
          style={styles.invite}
          onPress={() => navigation.navigate('Invite', { groupId: group.id })}
        >
          <Icon icon={UserRoundPlus} size={18} color="onHero" />
          <AppText variant="chip" color="onHero">
            {t('groupDetail.invite')}
          </AppText>
        </Touchable>
      </Row>
      <Row wraps>
        <AppText
          role="heading"
          variant={group.name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'}
          color="onHero"
        >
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
