import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncNotice } from '../../components/SyncNotice';
import { useAsyncAction } from '../../components/useAsyncAction';
import { requestAndSync } from '../../session/requestAndSync';
import { useSession } from '../../session/SessionContext';
import { useAppState } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { PageTitle } from '../../ui/PageTitle';
import { NotificationPrompt } from '../notifications/NotificationPrompt';
import type { ActivityFeed } from './useActivityFeed';

function FeedNotice({ feed }: { feed: ActivityFeed }): ReactNode {
  const { t } = useTranslation();
  const isSessionExpired = useAppState(({ syncStatus }) => syncStatus === 'unauthenticated');
  const isOutdated = feed.items.length > 0 && (feed.isLocal || feed.error !== null);
  if (isSessionExpired || !isOutdated) return <SyncNotice />;
  return (
    <Notice
      tone="warning"
      icon={CloudOff}
      message={t(feed.isLocal ? 'activity.localFeed' : 'activity.staleFeed')}
      onPress={feed.refetch}
    />
  );
}

export function ActivityHeader({ feed }: { feed: ActivityFeed }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const hasUnread = useAppState(({ confirmed }) => confirmed.unreadActivityCount > 0);
  const markAllRead = useAsyncAction(() =>
    requestAndSync(session, { method: 'POST', url: '/activity/read-all', data: {} }),
  );

  return (
    <Column gap="md" style={{ paddingBottom: SPACING.sm }}>
      <PageTitle title={t('navigation.Activity')}>
        {hasUnread && feed.hasNextPage && (
          <IconButton
            icon={CheckCheck}
            label={t('activity.markAllRead')}
            isFilled
            onPress={markAllRead.run}
          />
        )}
      </PageTitle>
      <FeedNotice feed={feed} />
      <NotificationPrompt />
    </Column>
  );
}
