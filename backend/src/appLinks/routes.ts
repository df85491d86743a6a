import type { App } from '../http/appTypes.ts';
import type { AppLinks } from './readAppLinks.ts';

const ROUTE_OPTIONS = { schema: { hide: true } };

/** Serves the public files that iOS and Android read before they open an invite link in the app. */
export function registerAppLinkRoutes(app: App, { ios, android }: AppLinks = {}): void {
  if (ios) {
    app.get('/.well-known/apple-app-site-association', ROUTE_OPTIONS, () => ({
      applinks: { details: [{ appIDs: [ios.appId], components: [{ '/': '/join/*' }] }] },
    }));
  }
  if (android) {
    app.get('/.well-known/assetlinks.json', ROUTE_OPTIONS, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: android.packageName,
          sha256_cert_fingerprints: android.certificateFingerprints,
        },
      },
    ]);
  }
}
