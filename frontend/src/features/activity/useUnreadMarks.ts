import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import { listReadPositions } from '@tallygrove/core/activity/listReadPositions';
import type { ActivityItem } from '@tallygrove/core/api/activitySchemas';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { logUnlessOffline } from '../../api/logUnlessOffline';
import { requestAndSync } from '../../session/requestAndSync';
import { useSession } from '../../session/SessionContext';
import { useIsOnline } from '../../store/hooks';

const NO_IDS: ReadonlySet<string> = new Set();

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function useIsVisible(): boolean {
  const isFocused = useIsFocused();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  return isFocused && !isInBackground;
}

/**
 * Marks `items` as read while the user can see them. Returns the ids of those that were unread,
 * which keep their dot until the user selects another tab.
 */
export function useUnreadMarks(items: ActivityItem[]): ReadonlySet<string> {
  const session = useSession();
  const route = useRoute();
  const isVisible = useIsVisible();
  const isOnline = useIsOnline();
  const isTabSelected = useNavigationState(({ routes, index }) => routes[index]?.key === route.key);
  const [highlightedIds, setHighlightedIds] = useState(NO_IDS);
  const reportedIdsRef = useRef(new Set<string>());

  useEffect(() => {
    const reportedIds = reportedIdsRef.current;
    const unreadItems = items.filter(({ id, isUnread }) => isUnread && !reportedIds.has(id));
    if (!isVisible || !isOnline || unreadItems.length === 0) return;

    const unreadIds = unreadItems.map(({ id }) => id);
    for (const id of unreadIds) reportedIds.add(id);
    setHighlightedIds((previousIds) => new Set([...previousIds, ...unreadIds]));

    const data = { positions: listReadPositions(unreadItems) };
    requestAndSync(session, { method: 'POST', url: '/activity/read', data }).catch(
      (error: unknown) => {
        for (const id of unreadIds) reportedIds.delete(id);
        logUnlessOffline(error);
      },
    );
  }, [session, items, isVisible, isOnline]);

  useEffect(() => {
    if (!isTabSelected) setHighlightedIds(NO_IDS);
  }, [isTabSelected]);

  return highlightedIds;
}
