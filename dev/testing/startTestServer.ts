import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createLogger } from '@tallygrove/backend/createLogger';
import { uuidv7 } from 'uuidv7';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '../server/localDatabase.ts';
import { type DevServer, type DevServerOptions, startDevServer } from '../server/startDevServer.ts';
import { createTestControl } from './createTestControl.ts';
import { getFreePort } from './getFreePort.ts';
import type { TestAccountOptions, TestControl } from './testControl.ts';
import { createTestUser, type TestUser } from './testUser.ts';

export interface TestServer extends DevServer {
  control: TestControl;
  createUser(options?: TestAccountOptions): Promise<TestUser>;
}

/** Creates an empty database on the server at DATABASE_URL, and returns its URL. */
export async function createTestDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    getDevDatabaseUrl(),
    `tallygrove_test_${uuidv7().slice(-12)}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

/** Starts the backend on loopback. Without `databaseUrl` it creates a database and drops it on close. */
export async function startTestServer(
  options: Partial<DevServerOptions> = {},
): Promise<TestServer> {
  const fileDirectory = await mkdtemp(path.join(tmpdir(), 'tallygrove-files-'));
  const server = await startDevServer({
    host: '127.0.0.1',
    fileDirectory,
    logger: createLogger('error'),
    ...options,
    databaseUrl: options.databaseUrl ?? (await createTestDatabase()),
    port: options.port ?? (await getFreePort()),
  });
  const control = createTestControl(server);

  async function close(): Promise<void> {
    await server.close();
    await rm(fileDirectory, { recursive: true });
    if (!options.databaseUrl) await dropDatabase(server.databaseUrl);
  }

  return {
    ...server,
    control,
    createUser: (accountOptions) => createTestUser(control, accountOptions),
    close,
  };
}
