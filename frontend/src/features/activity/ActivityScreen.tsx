import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FirstSyncState } from '../../components/FirstSyncState';
import { LoadErrorState } from '../../components/LoadErrorState';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { useFormatDay } from '../../i18n/useFormatDay';
import { SPACING } from '../../theme/tokens';
import { EmptyState } from '../../ui/EmptyState';
import { ListScreen } from '../../ui/ListScreen';
import { SectionLabel } from '../../ui/Section';
import { SkeletonRows } from '../../ui/SkeletonRows';
import { ActivityHeader } from './ActivityHeader';
import { ActivityRow } from './ActivityRow';
import { insertDayHeadings } from './insertDayHeadings';
import { type ActivityFeed, useActivityFeed } from './useActivityFeed';
import { useUnreadMarks } from './useUnreadMarks';

const styles = StyleSheet.create({ spaced: { paddingVertical: SPACING.sm } });

function EmptyFeed({ feed }: { feed: ActivityFeed }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (feed.error)
    return <LoadErrorState message={getErrorMessage(feed.error)} onRetry={feed.refetch} />;
  if (feed.isLoading) return <SkeletonRows rowCount={5} />;
  return (
    <FirstSyncState>
      <EmptyState
        icon={Bell}
        title={t('activity.emptyTitle')}
        message={t('activity.emptyMessage')}
        action={{
          label: t('groupDetail.addExpense'),
          onPress: () => navigation.navigate('ExpenseForm'),
        }}
      />
    </FirstSyncState>
  );
}

function NextPageState({ feed }: { feed: ActivityFeed }): ReactNode {
  if (!feed.hasNextPage || feed.items.length === 0) return null;
  if (!feed.error) return <SkeletonRows rowCount={1} />;
  return <LoadErrorState message={getErrorMessage(feed.error)} onRetry={feed.fetchNextPage} />;
}

export function ActivityScreen(): ReactNode {
  const formatDay = useFormatDay();
  const refreshControl = useSyncRefreshControl();
  const feed = useActivityFeed();
  const highlightedIds = useUnreadMarks(feed.items);
  const rows = useMemo(() => insertDayHeadings(feed.items), [feed.items]);

  return (
    <ListScreen
      frame="tab"
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <View style={styles.spaced}>
            <SectionLabel title={formatDay(item)} />
          </View>
        ) : (
          <ActivityRow item={item} isUnread={item.isUnread || highlightedIds.has(item.id)} />
        )
      }
      onEndReached={feed.hasNextPage ? feed.fetchNextPage : undefined}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      ListHeaderComponent={<ActivityHeader feed={feed} />}
      ListEmptyComponent={
        <View style={styles.spaced}>
          <EmptyFeed feed={feed} />
        </View>
      }
      ListFooterComponent={<NextPageState feed={feed} />}
    />
  );
}
