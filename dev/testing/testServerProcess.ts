/** Runs a test server for the app's Jest tests, and exposes its TestControl over HTTP on loopback. */
import fastify from 'fastify';
import { startTestServer } from './startTestServer.ts';
import type { TestControl } from './testControl.ts';

const server = await startTestServer();
const controlApp = fastify();
controlApp.post<{ Params: { method: keyof TestControl }; Body: unknown[] }>(
  '/:method',
  async ({ params, body }) => ({
    result: await Reflect.apply(server.control[params.method], server.control, body),
  }),
);

process.once('disconnect', () => Promise.all([controlApp.close(), server.close()]));
process.send?.({
  apiUrl: server.url,
  controlUrl: await controlApp.listen({ host: '127.0.0.1', port: 0 }),
});
