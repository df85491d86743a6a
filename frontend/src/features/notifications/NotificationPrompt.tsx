import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { logError } from '../../platform/logError';
import { useServices, useSession } from '../../session/SessionContext';
import { useServerInfo } from '../../session/useServerInfo';
import { useAppState } from '../../store/hooks';
import { selectActiveGroups } from '../../store/selectors';
import { getAccountKeyPrefix } from '../../sync/storageKeys';
import { PermissionCard } from './PermissionCard';

const QUERY_KEY = ['isNotificationPromptDismissed'];

/** Offers notifications once the user has a group, until they allow them or dismiss the card. */
export function NotificationPrompt(): ReactNode {
  const queryClient = useQueryClient();
  const { keyValueStore } = useServices();
  const serverInfo = useServerInfo();
  const hasGroup = useAppState((state) => selectActiveGroups(state).length > 0);
  const storageKey = `${getAccountKeyPrefix(useSession().userId)}notificationPromptDismissed`;
  const { data: isDismissed = true } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await keyValueStore.readMany([storageKey]))[0] === 'true',
    staleTime: Infinity,
  });

  function dismissPrompt(): void {
    queryClient.setQueryData(QUERY_KEY, true);
    keyValueStore.writeMany([[storageKey, 'true']]).catch(logError);
  }

  if (isDismissed || !hasGroup || !serverInfo?.hasPushNotifications) return null;
  return <PermissionCard onDismiss={dismissPrompt} />;
}
