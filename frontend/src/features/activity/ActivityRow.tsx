import { useLinkTo } from '@react-navigation/native';
import { getActivityPath } from '@tallygrove/core/activity/getActivityPath';
import type { ActivityItem } from '@tallygrove/core/api/activitySchemas';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useGroup } from '../../store/hooks';
import { createThemedStyles } from '../../theme/ThemeContext';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { ActivityAvatar } from './ActivityAvatar';
import { describeEffect, describeEvent, describeGroup } from './describeActivity';

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    padding: 12,
    marginBottom: SPACING.sm,
  },
  lines: { gap: 2 },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));

/** One event with its effect on the user. A tap opens its subject. */
export const ActivityRow = memo(function ActivityRow({
  item,
  isUnread,
}: {
  item: ActivityItem;
  isUnread: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openPath = useLinkTo();
  const formatters = useFormatters();
  const view = useGroup(item.groupId);
  if (!view) return null;

  const effect = describeEffect(view, item, formatters);
  return (
    <Card style={styles.card} onPress={() => openPath(getActivityPath(item, view.me.id, view))}>
      <ActivityAvatar actor={view.peopleById.get(item.actorId)} type={item.type} />
      <Column grows style={styles.lines}>
        <AppText variant="strong">{describeEvent(view, item)}</AppText>
        {effect && (
          <AppText variant="chip" color={effect.color}>
            {effect.text}
          </AppText>
        )}
        {item.commentText !== null && (
          <AppText variant="caption" numberOfLines={2}>
            {item.commentText}
          </AppText>
        )}
        <AppText variant="caption" color="secondaryText">
          {[describeGroup(view), formatters.formatTime(item.createdAt)].join(' · ')}
        </AppText>
      </Column>
      {isUnread && <View role="img" aria-label={t('activity.unread')} style={styles.unreadDot} />}
    </Card>
  );
});
