import fastifyCors from '@fastify/cors';
import fastifyRateLimit from '@fastify/rate-limit';
import { DomainError } from '@tallygrove/core/errors';
import helmet from 'helmet';
import type { Settings } from '../dependencies.ts';
import type { App } from './appTypes.ts';
import { assertValueCount } from './assertValueCount.ts';

export async function registerSecurityPlugins(
  app: App,
  { publicUrl, authRequestsPerMinute }: Settings,
): Promise<void> {
  app.addHook('preValidation', async ({ body }) => assertValueCount(body));

  await app.register(fastifyCors, {
    origin: publicUrl,
    credentials: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });

  // @fastify/helmet would rebuild and validate this policy for every request.
  const setSecurityHeaders = helmet({
    crossOriginResourcePolicy: { policy: 'same-site' },
    contentSecurityPolicy: {
      directives: {
        // A picked photo is a blob: or data: URL until it is uploaded.
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        upgradeInsecureRequests: publicUrl.startsWith('https:') ? [] : null,
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );

  // Limits per account are counted in PostgreSQL. This one stops a client that tries many accounts.
  if (authRequestsPerMinute) {
    await app.register(fastifyRateLimit, {
      max: authRequestsPerMinute,
      allowList: ({ routeOptions }) => !routeOptions.url?.startsWith('/auth/'),
      errorResponseBuilder: () =>
        new DomainError(
          'rate_limited',
          `an IP address is limited to ${authRequestsPerMinute} /auth requests a minute`,
        ),
    });
  }
}
