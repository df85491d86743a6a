import { createHash, timingSafeEqual } from 'node:crypto';
import { DomainError } from '@tallygrove/core/errors';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Dependencies } from '../dependencies.ts';
import type { App } from '../http/appTypes.ts';
import { EMPTY_RESPONSE } from '../http/routeSchemas.ts';

function isSameSecret(left: string, right: string): boolean {
  const hashSecret = (secret: string): Buffer => createHash('sha256').update(secret).digest();
  return timingSafeEqual(hashSecret(left), hashSecret(right));
}

function registerMetrics(app: App, { pool }: Dependencies, metricsToken: string): void {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const waitingQueries = new Gauge({
    name: 'database_waiting_queries',
    help: 'Queries waiting for a pooled connection.',
    registers: [registry],
  });
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Duration of HTTP requests.',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });

  app.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
    requestDuration.observe(
      { method, route: routeOptions.url ?? 'unmatched', status: statusCode },
      elapsedTime / 1000,
    );
  });

  app.get(
    '/metrics',
    { schema: { summary: 'Get Prometheus metrics' } },
    async ({ headers }, reply) => {
      if (!isSameSecret(headers.authorization ?? '', `Bearer ${metricsToken}`)) {
        throw new DomainError('unauthenticated', 'METRICS_TOKEN is required as the bearer token');
      }
      waitingQueries.set(pool.waitingCount);
      return reply.type(registry.contentType).send(await registry.metrics());
    },
  );
}

/** Registers the probes, and the metrics when a token protects them. Call it before the API routes. */
export function registerOperationRoutes(app: App, dependencies: Dependencies): void {
  const { pool, settings } = dependencies;
  if (settings.metricsToken) registerMetrics(app, dependencies, settings.metricsToken);

  app.get(
    '/health',
    {
      logLevel: 'warn',
      schema: { summary: 'Check that the process is running', response: EMPTY_RESPONSE },
    },
    () => ({}),
  );

  app.get(
    '/ready',
    {
      logLevel: 'warn',
      schema: { summary: 'Check that the database answers', response: EMPTY_RESPONSE },
    },
    async ({ log }) => {
      try {
        await pool.query('select 1');
      } catch (error) {
        log.warn({ err: error }, 'readiness check failed');
        throw new DomainError('service_unavailable', 'the database is unreachable');
      }
      return {};
    },
  );
}
