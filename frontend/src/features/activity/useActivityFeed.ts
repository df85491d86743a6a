import { useIsFocused } from '@react-navigation/native';
import { deriveLocalActivity } from '@tallygrove/core/activity/deriveLocalActivity';
import type { ActivityItem, ActivityPage } from '@tallygrove/core/api/activitySchemas';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useSession } from '../../session/SessionContext';
import type { AppState } from '../../store/appStore';
import { useAppState } from '../../store/hooks';
import { selectActiveGroups } from '../../store/selectors';

const QUERY_KEY = ['activity'];

export interface ActivityFeed {
  /** Only events of the groups that the store has, because a row needs their names. */
  items: ActivityItem[];
  /** True when no page could be fetched, and `items` is derived from the stored expenses. */
  isLocal: boolean;
  isLoading: boolean;
  error: Error | null;
  hasNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
  refetch: () => Promise<unknown>;
}

function hasFeedChanged(state: AppState, previous: AppState): boolean {
  return (
    state.confirmed.cursor !== previous.confirmed.cursor ||
    state.confirmed.unreadActivityCount !== previous.confirmed.unreadActivityCount ||
    state.syncStatus !== previous.syncStatus
  );
}

/** Fetches the feed while its tab is focused, and again whenever a sync brings a change. */
export function useActivityFeed(): ActivityFeed {
  const { api, engine } = useSession();
  const queryClient = useQueryClient();
  const groups = useAppState((state) => state.groups);
  const activeGroups = useAppState(selectActiveGroups);
  const query = useInfiniteQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ pageParam, signal }) =>
      api.request<ActivityPage>({ url: '/activity', params: { before: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }: ActivityPage) => nextCursor,
    enabled: useIsFocused(),
  });
  const { data, error, isFetched, isRefetching, hasNextPage, refetch } = query;

  useEffect(
    () =>
      engine.store.subscribe(async (state, previous) => {
        if (!hasFeedChanged(state, previous)) return;
        // Invalidation alone would keep a running first request, which can predate the change.
        await queryClient.cancelQueries({ queryKey: QUERY_KEY });
        await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
      }),
    [engine, queryClient],
  );

  async function fetchNextPage(): Promise<void> {
    // A query runs one fetch at a time, so a running refetch is awaited rather than cancelled.
    if (isRefetching) await refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  const isLocal = isFetched && !data;
  const items = useMemo(() => {
    if (isLocal) return deriveLocalActivity(activeGroups);
    const fetchedItems = data?.pages.flatMap((page) => page.items) ?? [];
    return fetchedItems.filter(({ groupId }) => groups.has(groupId));
  }, [isLocal, activeGroups, data, groups]);

  return { items, isLocal, isLoading: query.isPending, error, hasNextPage, fetchNextPage, refetch };
}
