import fastify from 'fastify';
import { describe, expect, it } from 'vitest';
import { readAppLinks } from './readAppLinks.ts';
import { registerAppLinkRoutes } from './routes.ts';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';
const UPLOAD_FINGERPRINT = Array(32).fill('AB').join(':');
const SIGNING_FINGERPRINT = Array(32).fill('0F').join(':');

function requestFile(path: string, environment: NodeJS.ProcessEnv) {
  const app = fastify();
  registerAppLinkRoutes(app, readAppLinks(environment));
  return app.inject(path);
}

describe('the app link files', () => {
  it('give the iOS app only the invite links', async () => {
    const response = await requestFile(APPLE_PATH, { IOS_APP_ID: 'ABCDE12345.app.tallygrove' });

    expect(response.json()).toEqual({
      applinks: {
        details: [{ appIDs: ['ABCDE12345.app.tallygrove'], components: [{ '/': '/join/*' }] }],
      },
    });
  });

  it('list each Android certificate fingerprint in upper case', async () => {
    const response = await requestFile(ANDROID_PATH, {
      ANDROID_PACKAGE_NAME: 'app.tallygrove',
      ANDROID_CERTIFICATE_FINGERPRINTS: `${UPLOAD_FINGERPRINT.toLowerCase()}, ${SIGNING_FINGERPRINT}`,
    });

    expect(response.json()).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'app.tallygrove',
          sha256_cert_fingerprints: [UPLOAD_FINGERPRINT, SIGNING_FINGERPRINT],
        },
      },
    ]);
  });

  it.each([APPLE_PATH, ANDROID_PATH])('return 404 for %s without settings', async (path) => {
    const response = await requestFile(path, {});

    expect(response.statusCode).toBe(404);
  });
});

describe('readAppLinks', () => {
  it.each([
    [{ IOS_APP_ID: 'app.tallygrove' }, 'IOS_APP_ID: must be <team id>.<bundle id>'],
    [{ ANDROID_PACKAGE_NAME: 'app.tallygrove' }, 'ANDROID_CERTIFICATE_FINGERPRINTS: is not set'],
    [
      { ANDROID_PACKAGE_NAME: 'app.tallygrove', ANDROID_CERTIFICATE_FINGERPRINTS: 'AB:CD' },
      'must be 32 colon-separated hexadecimal bytes',
    ],
  ])('rejects %j', (environment, expectedMessage) => {
    expect(() => readAppLinks(environment)).toThrow(expectedMessage);
  });
});
