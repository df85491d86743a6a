import { useEffect } from 'react';
import { logUnlessOffline } from '../../api/logUnlessOffline';
import { deviceNotifications } from '../../platform/deviceNotifications';
import { useSession } from '../../session/SessionContext';
import { useServerInfo } from '../../session/useServerInfo';
import { useIsOnline } from '../../store/hooks';
import { useNotificationPermission } from './useNotificationPermission';

/**
 * Sends the device token at launch, after each reconnection and when the system replaces it. The
 * server removes it when the session is revoked.
 */
export function useDeviceRegistration(): void {
  const { api } = useSession();
  const { permission } = useNotificationPermission();
  const isOnline = useIsOnline();
  const hasPushNotifications = useServerInfo()?.hasPushNotifications;
  const canRegister = permission === 'granted' && isOnline && hasPushNotifications;

  useEffect(() => {
    if (!canRegister) return;
    return deviceNotifications.subscribeToToken((device) => {
      api.request({ method: 'PUT', url: '/me/device-token', data: device }).catch(logUnlessOffline);
    });
  }, [api, canRegister]);
}
