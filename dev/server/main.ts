import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createLogger } from '@tallygrove/backend/createLogger';
import { runCommand } from '@tallygrove/backend/runCommand';
import { findUserByEmail } from '@tallygrove/backend/users/userQueries';
import { DEV_API_PORT, DEV_EXPO_PORT } from '../ports.ts';
import { seedSampleData } from '../seed/seedSampleData.ts';
import { TEST_LOGINS } from '../seed/testLogins.ts';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './localDatabase.ts';
import { startDevServer } from './startDevServer.ts';

const DEV_DIRECTORY = path.join(import.meta.dirname, '..');
const WEB_APP_URL = `http://localhost:${DEV_EXPO_PORT}`;

/** Runs Expo in this terminal, so that its QR code and key commands work, until it exits. */
async function runExpo(): Promise<void> {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [expoCliPath, 'start', '--port', String(DEV_EXPO_PORT)], {
    cwd: DEV_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  [process.exitCode] = await once(expo, 'exit');
}

await runCommand(async () => {
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const server = await startDevServer({
    // A phone on the same network must reach the API.
    host: process.env.HOST ?? '0.0.0.0',
    port: DEV_API_PORT,
    databaseUrl,
    fileDirectory: path.join(DEV_DIRECTORY, '.data/files'),
    logger: createLogger('warn'),
    printMail: console.log,
    settings: { publicUrl: WEB_APP_URL },
  });
  if (!(await findUserByEmail(server.dependencies.db, TEST_LOGINS.pro.email)))
    await seedSampleData(server, TEST_LOGINS);

  console.log(`
Tallygrove
  Web app     ${WEB_APP_URL}
  API         http://localhost:${DEV_API_PORT}
  Pro login   ${TEST_LOGINS.pro.email} / ${TEST_LOGINS.pro.password}
  Free login  ${TEST_LOGINS.free.email} / ${TEST_LOGINS.free.password}
Sign-in codes and other emails are printed here.
`);
  await runExpo();
  await server.close();
});
