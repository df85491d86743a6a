import type { DeviceNotifications } from './deviceNotificationTypes';

const subscribeToNothing = (): (() => void) => () => {};

/** A browser receives no push notifications. It has the feed and the tab badge. */
export const deviceNotifications: DeviceNotifications = {
  getPermission: async () => 'unsupported',
  requestPermission: async () => 'unsupported',
  subscribeToToken: subscribeToNothing,
  subscribeToTaps: subscribeToNothing,
  dismissAll: async () => {},
};
