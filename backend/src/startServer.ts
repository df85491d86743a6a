import type pg from 'pg';
import type { Logger } from 'pino';
import { buildApp } from './app.ts';
import { ConfigError } from './config.ts';
import { createDatabase } from './db/database.ts';
import { migrateDatabase } from './db/migrateDatabase.ts';
import type { Dependencies, Services, Settings } from './dependencies.ts';
import type { App } from './http/appTypes.ts';
import { startWorker } from './jobs/startWorker.ts';
import { createChangeHub } from './live/changeHub.ts';

interface ServerOptions {
  host: string;
  port: number;
  /** Ended when the server closes. */
  pool: pg.Pool;
  logger: Logger;
  settings: Settings;
  services: Services;
}

export interface RunningServer {
  url: string;
  app: App;
  dependencies: Dependencies;
  /** Finishes the running requests and jobs, then releases every resource. */
  close(): Promise<void>;
}

/** Migrates the database, then starts the API and the job worker. */
export async function startServer({
  host,
  port,
  pool,
  logger,
  settings,
  services,
}: ServerOptions): Promise<RunningServer> {
  await migrateDatabase(pool);
  const changeHub = createChangeHub(pool, logger);
  const dependencies = { ...services, settings, logger, pool, db: createDatabase(pool), changeHub };
  const app = await buildApp(dependencies);
  await app.ready();
  const url = await app.listen({ host, port }).catch((error: unknown) => {
    throw new ConfigError(`Cannot listen on ${host}:${port} (${String(error)})`);
  });
  const worker = await startWorker(dependencies);

  return {
    url,
    app,
    dependencies,
    async close() {
      await Promise.all([app.close(), worker.stop()]);
      await Promise.all([changeHub.close(), services.receiptScanner.close()]);
      await pool.end();
    },
  };
}
