import { registerDeviceRequestSchema } from '@tallygrove/core/api/pushSchemas';
import { DomainError } from '@tallygrove/core/errors';
import type { Dependencies } from '../dependencies.ts';
import type { App } from '../http/appTypes.ts';
import { EMPTY_RESPONSE } from '../http/routeSchemas.ts';

export function registerPushRoutes(app: App, { pushSender }: Dependencies): void {
  app.put(
    '/me/device-token',
    {
      schema: {
        summary: "Register this session's device for notifications",
        body: registerDeviceRequestSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({ session, body }) => {
      if (!pushSender)
        throw new DomainError('service_unavailable', 'no push gateway is configured');
      await pushSender.register({ ...body, userId: session.userId, sessionId: session.id });
      return {};
    },
  );

  app.delete(
    '/me/device-token',
    { schema: { summary: "Unregister this session's device", response: EMPTY_RESPONSE } },
    async ({ session }) => {
      await pushSender?.unregister(session.id);
      return {};
    },
  );
}
