import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../i18n/i18n';
import type { DeviceNotifications, NotificationPermission } from './deviceNotificationTypes';
import { logError } from './logError';

/** Equals `defaultChannel` in app.json. */
const ANDROID_CHANNEL_ID = 'activity';

const platform = Platform.OS === 'android' ? 'android' : 'ios';

// Without a handler, a notification that arrives while the app is open is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

async function createAndroidChannel(): Promise<void> {
  if (platform !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('notifications.channelName'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const deviceNotifications: DeviceNotifications = {
  async getPermission() {
    // The token functions throw in Expo Go on Android.
    if (platform === 'android' && isRunningInExpoGo()) return 'unsupported';
    return toPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    // Android 13 shows its dialog only once the app has a channel.
    await createAndroidChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  subscribeToToken(listener) {
    let isSubscribed = true;
    let lastToken: string | undefined;

    // Requesting the token also emits it to the token listeners.
    function reportToken({ data: token }: Notifications.DevicePushToken): void {
      if (!isSubscribed || token === lastToken) return;
      lastToken = token;
      listener({ token, platform });
    }

    const subscription = Notifications.addPushTokenListener(reportToken);
    createAndroidChannel()
      .then(Notifications.getDevicePushTokenAsync)
      .then(reportToken)
      .catch(logError);
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },

  subscribeToTaps(listener) {
    let lastIdentifier: string | undefined;

    // The tap that launches the app can arrive both as the last response and as an event.
    function reportTap({ notification }: Notifications.NotificationResponse): void {
      const { identifier, content } = notification.request;
      Notifications.clearLastNotificationResponse();
      if (identifier === lastIdentifier) return;
      lastIdentifier = identifier;
      const path = content.data?.path;
      if (typeof path === 'string') listener(path);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    return () => subscription.remove();
  },

  dismissAll: Notifications.dismissAllNotificationsAsync,
};
