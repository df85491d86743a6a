import { generateKeyPairSync } from 'node:crypto';
import fastify from 'fastify';
import { jwtVerify } from 'jose';
import type { GooglePlaySubscription } from '../createGooglePlayClient.ts';

const CLIENT_EMAIL = 'billing@example.com';
const ACCESS_TOKEN = 'test-access-token';

export interface TestGooglePlay {
  url: string;
  /** The contents of a service account's key file. Its `token_uri` is this server. */
  serviceAccountJson: string;
  /** By purchase token. A number is the error status to answer with. */
  subscriptions: Map<string, GooglePlaySubscription | number>;
  acknowledgedTokens: string[];
  close(): Promise<void>;
}

/** Serves Google's token endpoint and two Google Play Developer API methods on loopback. */
export async function startTestGooglePlay(packageName: string): Promise<TestGooglePlay> {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const subscriptions: TestGooglePlay['subscriptions'] = new Map();
  const acknowledgedTokens: string[] = [];
  const purchasesPath = `/androidpublisher/v3/applications/${packageName}/purchases`;
  const app = fastify();

  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, new URLSearchParams(body.toString())),
  );
  app.addHook('onRequest', async ({ url, headers }, reply) => {
    if (url !== '/token' && headers.authorization !== `Bearer ${ACCESS_TOKEN}`)
      await reply.status(401).send();
  });

  app.post<{ Body: URLSearchParams }>('/token', async ({ body }, reply) => {
    const { payload } = await jwtVerify(body.get('assertion') ?? '', publicKey, {
      issuer: CLIENT_EMAIL,
      audience: `${app.listeningOrigin}/token`,
      requiredClaims: ['iat', 'exp'],
    });
    const isValid =
      body.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    return isValid ? { access_token: ACCESS_TOKEN, expires_in: 3600 } : reply.status(400).send();
  });
  app.get<{ Params: { token: string } }>(
    `${purchasesPath}/subscriptionsv2/tokens/:token`,
    async ({ params }, reply) => {
      const subscription = subscriptions.get(params.token) ?? 400;
      return typeof subscription === 'number' ? reply.status(subscription).send() : subscription;
    },
  );
  app.post<{ Params: { target: string } }>(
    `${purchasesPath}/subscriptions/:productId/tokens/:target`,
    async ({ params }, reply) => {
      const [token = '', method] = params.target.split(':');
      if (method !== 'acknowledge') return reply.status(404).send();
      acknowledgedTokens.push(token);
      return reply.status(204).send();
    },
  );

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const serviceAccountJson = JSON.stringify({
    client_email: CLIENT_EMAIL,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${url}/token`,
  });
  return { url, serviceAccountJson, subscriptions, acknowledgedTokens, close: () => app.close() };
}
