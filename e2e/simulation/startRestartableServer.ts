import { dropDatabase } from '@tallygrove/dev/server/localDatabase';
import { getFreePort } from '@tallygrove/dev/testing/getFreePort';
import {
  createTestDatabase,
  startTestServer,
  type TestServer,
} from '@tallygrove/dev/testing/startTestServer';

export interface RestartableServer {
  current: TestServer;
  /** Starts a new instance on the same port and database. */
  restart(): Promise<void>;
  close(): Promise<void>;
}

export async function startRestartableServer(): Promise<RestartableServer> {
  const options = {
    databaseUrl: await createTestDatabase(),
    port: await getFreePort(),
    services: { pushSender: null },
  };
  const server: RestartableServer = {
    current: await startTestServer(options),
    async restart() {
      await server.current.close();
      server.current = await startTestServer(options);
    },
    async close() {
      await server.current.close();
      await dropDatabase(options.databaseUrl);
    },
  };
  return server;
}
