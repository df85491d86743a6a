import { getFreePort } from '@tallygrove/dev/testing/getFreePort';
import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import { afterAll, expect, it, vi } from 'vitest';
import { readConfig } from '../config.ts';
import { createLogger } from '../createLogger.ts';
import { openPool } from '../db/database.ts';

const server = await startTestServer({
  settings: {
    metricsToken: 'metrics-secret',
    authRequestsPerMinute: 2,
    trustedProxies: '127.0.0.1',
  },
});
afterAll(server.close);

async function listSignInStatuses(requests) {
  const statuses = [];
  for (const { remoteAddress, forwardedFor } of requests) {
    const payload = { email: 'ana@example.com', code: '000000' };
    const response = await server.app.inject({
      method: 'POST',
      url: '/auth/verify',
      payload,
      remoteAddress,
      headers: { 'x-forwarded-for': forwardedFor },
    });
    statuses.push(response.statusCode);
  }
  return statuses;
}

it('names every missing setting', () => {
  expect(() => readConfig({ DATABASE_URL: 'postgres://localhost/app', SMTP_URL: '' })).toThrow(
    /PUBLIC_URL: is not set\n {2}SMTP_URL: is not set/,
  );
});

it('reports an unreachable database without its password', async () => {
  const port = await getFreePort();
  await expect(
    openPool(`postgres://app:secret@127.0.0.1:${port}/app`, createLogger('silent')),
  ).rejects.toThrow(
    `Cannot connect to PostgreSQL at 127.0.0.1:${port}/app (Error: connect ECONNREFUSED 127.0.0.1:${port}). Start PostgreSQL or correct DATABASE_URL.`,
  );
});

it.each(['/health', '/ready'])('answers %s without a session', async (url) => {
  expect((await server.app.inject(url)).statusCode).toBe(200);
});

it('answers /ready with 503 when the database fails', async () => {
  const querySpy = vi
    .spyOn(server.dependencies.pool, 'query')
    .mockRejectedValue(new Error('connection lost'));
  const { statusCode } = await server.app.inject('/ready');
  querySpy.mockRestore();
  expect(statusCode).toBe(503);
});

it('refuses /metrics without its token', async () => {
  expect((await (await server.createUser()).http.get('/metrics')).status).toBe(401);
});

it('reports request durations by route pattern', async () => {
  await server.app.inject('/sync?since=cursor');
  const { body } = await server.app.inject({
    url: '/metrics',
    headers: { authorization: 'Bearer metrics-secret' },
  });
  expect(body).toContain(
    'http_request_duration_seconds_count{method="GET",route="/sync",status="401"} 1',
  );
});

it('sends security headers', async () => {
  expect((await server.app.inject('/health')).headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringContaining("script-src 'self'"),
  });
});

it('describes a request body in OpenAPI', async () => {
  const { paths } = (await server.app.inject('/openapi.json')).json();
  expect(paths['/comments'].post.requestBody.content['application/json'].schema.required).toEqual([
    'id',
    'groupId',
    'expenseId',
    'text',
  ]);
});

it('limits sign-in requests per client behind a trusted proxy', async () => {
  const requests = ['127.0.1.1', '127.0.1.1', '127.0.1.1', '127.0.1.2'].map((forwardedFor) => ({
    remoteAddress: '127.0.0.1',
    forwardedFor,
  }));
  expect(await listSignInStatuses(requests)).toEqual([401, 401, 429, 401]);
});

it('ignores X-Forwarded-For from an untrusted address', async () => {
  const requests = ['127.0.2.1', '127.0.2.2', '127.0.2.3'].map((forwardedFor) => ({
    remoteAddress: '127.0.0.9',
    forwardedFor,
  }));
  expect(await listSignInStatuses(requests)).toEqual([401, 401, 429]);
});
