import { useDeviceRegistration } from './useDeviceRegistration';
import { useNotificationTaps } from './useNotificationTaps';

export function usePushNotifications(): void {
  useDeviceRegistration();
  useNotificationTaps();
}
