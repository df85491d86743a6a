import type { DeviceToken, PushEvent, PushSender } from '@tallygrove/backend/push/pushSender';

export interface RecordingPushSender extends PushSender {
  tokensBySessionId: Map<string, DeviceToken>;
  messages: { userId: string; event: PushEvent }[];
}

export function createRecordingPushSender(): RecordingPushSender {
  const tokensBySessionId = new Map<string, DeviceToken>();
  const messages: RecordingPushSender['messages'] = [];
  return {
    tokensBySessionId,
    messages,
    async register(deviceToken) {
      tokensBySessionId.set(deviceToken.sessionId, deviceToken);
    },
    async unregister(sessionId) {
      tokensBySessionId.delete(sessionId);
    },
    async send(userId, event) {
      messages.push({ userId, event });
    },
  };
}
