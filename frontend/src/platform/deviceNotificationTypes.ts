import type { RegisterDeviceRequest } from '@tallygrove/core/api/pushSchemas';

/** `requestable` can show the system's dialog. `blocked` changes only in the system's settings. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked' | 'unsupported';

/** Each `subscribe` method returns the function that unsubscribes. */
export interface DeviceNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Reports the current token and each replacement. Requires the `granted` permission. */
  subscribeToToken(listener: (device: RegisterDeviceRequest) => void): () => void;
  /** Reports the app path of each tapped notification once, also of the one that launched the app. */
  subscribeToTaps(listener: (path: string) => void): () => void;
  dismissAll(): Promise<void>;
}
