export interface DeviceToken {
  userId: string;
  /** The session that registered the token. Revoking the session removes the token. */
  sessionId: string;
  token: string;
  platform: 'ios' | 'android';
}

export interface PushEvent {
  /** Stable across retries, so that a gateway can discard duplicates. */
  id: string;
  title: string;
  body: string;
  /** The app path that a tap opens, such as `/expense/<id>`. */
  path: string;
}

export interface PushSender {
  register(deviceToken: DeviceToken): Promise<void>;
  unregister(sessionId: string): Promise<void>;
  send(userId: string, event: PushEvent): Promise<void>;
}
