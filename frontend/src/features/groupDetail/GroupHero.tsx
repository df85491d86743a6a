import { calculateTotals } from '@tallygrove/core/totals/calculateTotals';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InviteButton } from '../../components/InviteButton';
import { MoneyText } from '../../components/MoneyText';
import { SyncBadge } from '../../components/SyncBadge';
import type { GroupView } from '../../store/appStore';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';
import { GroupCover } from '../photos/GroupCover';
import { MembersButton } from './MembersButton';

/** A longer name needs a second line in the `title` style. */
const MAX_LARGE_NAME_LENGTH = 18;

const styles = StyleSheet.create({
  card: { paddingHorizontal: 20, paddingVertical: SPACING.md },
  totals: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 12,
  },
});

/** The cover card: members, name and the total spent in each currency. */
export function GroupHero({ view }: { view: GroupView }): ReactNode {
  const { t } = useTranslation();
  const { group } = view;
  const hasLargeName = !useIsNarrowScreen() && group.name.length <= MAX_LARGE_NAME_LENGTH;
  const totals = useMemo(() => calculateTotals([view]), [view]);
  const shownTotals =
    totals.length > 0 ? totals : [{ currency: group.defaultCurrency, spentMinor: 0 }];

  return (
    <Card variant="hero" gap="xs" style={styles.card}>
      <GroupCover group={group} />
      <Row wraps justify="space-between">
        <MembersButton view={view} />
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
