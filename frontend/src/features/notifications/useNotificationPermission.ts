import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { deviceNotifications } from '../../platform/deviceNotifications';
import type { NotificationPermission } from '../../platform/deviceNotificationTypes';

const QUERY_KEY = ['notificationPermission'];

interface PermissionState {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<void>;
}

/** Reads the permission again on foreground, because the user can change it in Settings. */
export function useNotificationPermission(): PermissionState {
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: deviceNotifications.getPermission,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(QUERY_KEY, await deviceNotifications.requestPermission());
  }

  return { permission, requestPermission };
}
