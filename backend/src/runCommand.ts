import { ConfigError, readDatabaseUrl } from './config.ts';
import { createLogger } from './createLogger.ts';
import {
  createDatabase,
  type Database,
  DatabaseUnreachableError,
  openPool,
} from './db/database.ts';
import { migrateDatabase } from './db/migrateDatabase.ts';

/** Runs an entry point. An error that the operator can correct is printed without a stack trace. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof ConfigError || error instanceof DatabaseUnreachableError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

/** Runs an operator's command against the migrated database at DATABASE_URL. */
export function runDatabaseCommand(command: (db: Database) => Promise<void>): Promise<void> {
  return runCommand(async () => {
    const pool = await openPool(readDatabaseUrl(process.env), createLogger('warn'));
    await migrateDatabase(pool);
    await command(createDatabase(pool)).finally(() => pool.end());
  });
}
