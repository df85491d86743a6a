import type { ConfigContext } from 'expo/config';

type AppConfig = ConfigContext['config'];

/** Makes `https://<host>/join/<code>` open the app. The backend's `/.well-known` routes confirm it. */
function withInviteLinks(config: AppConfig, host: string): AppConfig {
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host, pathPrefix: '/join/' }],
        },
      ],
    },
  };
}

/** Both systems verify a host only over HTTPS on port 443. */
function getVerifiableHost(apiUrl: string): string | null {
  const { protocol, hostname, port } = new URL(apiUrl);
  return protocol === 'https:' && port === '' ? hostname : null;
}

/** Adds the operator's settings to `app.json`. */
export default function buildAppConfig({ config }: ConfigContext): AppConfig {
  const { EXPO_PUBLIC_API_URL: apiUrl, GOOGLE_SERVICES_FILE: googleServicesFile } = process.env;
  const operatorConfig = { ...config, android: { ...config.android, googleServicesFile } };
  const host = apiUrl && getVerifiableHost(apiUrl);
  return host ? withInviteLinks(operatorConfig, host) : operatorConfig;
}
