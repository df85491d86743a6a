import { useLanguageSync } from '../features/account/useLanguageSync';
import { usePushNotifications } from '../features/notifications/usePushNotifications';
import { useReceiptRefresh } from '../features/pro/useReceiptRefresh';

/** The features' background work. The tabs call it, because they stay mounted while signed in. */
export function useSignedInEffects(): void {
  useLanguageSync();
  usePushNotifications();
  useReceiptRefresh();
}
