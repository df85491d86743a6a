import { serverInfoSchema } from '@tallygrove/core/api/serverInfoSchema';
import type { Dependencies } from '../dependencies.ts';
import type { App } from './appTypes.ts';

export function registerServerInfoRoutes(
  app: App,
  { settings, paymentProvider, pushSender }: Dependencies,
): void {
  app.get(
    '/server-info',
    {
      config: { isPublic: true },
      schema: { summary: 'Get public settings', response: { 200: serverInfoSchema } },
    },
    () => ({
      publicUrl: settings.publicUrl,
      privacyUrl: settings.privacyUrl ?? null,
      termsUrl: settings.termsUrl ?? null,
      hasOnlinePayments: paymentProvider !== null,
      hasPushNotifications: pushSender !== null,
    }),
  );

  app.get('/openapi.json', { config: { isPublic: true }, schema: { hide: true } }, () =>
    app.swagger(),
  );
}
