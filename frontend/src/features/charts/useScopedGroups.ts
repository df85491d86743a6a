import { useMemo } from 'react';
import type { GroupView } from '../../store/appStore';
import { useAppState } from '../../store/hooks';
import { selectActiveGroups } from '../../store/selectors';

/** Returns all active groups without `groupId`, and undefined when that group is missing or deleted. */
export function useScopedGroups(groupId: string | undefined): GroupView[] | undefined {
  const views = useAppState(selectActiveGroups);
  return useMemo(() => {
    if (!groupId) return views;
    const view = views.find(({ group }) => group.id === groupId);
    return view && [view];
  }, [views, groupId]);
}
